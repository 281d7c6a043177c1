import { createHash } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { LEAFLET_SECTION_KEYS } from '../../contract/leafletFormat.ts';
import { createLeafletHtml, createSourceDirectory } from '../../test/createSourceDirectory.ts';
import { startTestServer } from '../../test/startTestServer.ts';
import { useTestDatabase } from '../../test/useTestDatabase.ts';
import { catalogMetaSchema, leafletSchema, problemSchema } from './apiSchemas.ts';

const LEAFLET_PATH = '/leaflets/90000001';

const database = useTestDatabase();

const publishCatalog = (leafletText?: string) => {
  const { sourceDirectory, writeLeaflet } = createSourceDirectory();
  writeLeaflet('90000001', createLeafletHtml(leafletText));
  return database.runImport({ sourceDirectory });
};

const serveCatalog = async () => {
  await publishCatalog();
  return (await startTestServer(database.databaseUrl)).api;
};

const describeFile = (bytes: Buffer) => ({
  sizeBytes: bytes.length,
  checksum: createHash('sha256').update(bytes).digest('hex'),
});

describe('catalog', () => {
  it('returns the documented metadata', async () => {
    const { body } = await (await serveCatalog()).get('/catalog/meta');
    expect(catalogMetaSchema.strict().parse(body).version).toBe(1);
  });

  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0', undefined],
  ])(
    'sends the described file for Accept-Encoding: %s',
    async (acceptEncoding, contentEncoding) => {
      const api = await serveCatalog();
      const { body, headers } = await api
        .get('/catalog/download')
        .set('Accept-Encoding', acceptEncoding)
        .responseType('blob');
      expect(headers['content-encoding']).toBe(contentEncoding);
      expect((await api.get('/catalog/meta')).body).toMatchObject(describeFile(body));
    },
  );

  it('sends a pinned version after a newer one is published', async () => {
    const api = await serveCatalog();
    const { body: meta } = await api.get('/catalog/meta');
    await publishCatalog('Indiqué en cas de fièvre.');
    const { body } = await api.get('/catalog/download?version=1').responseType('blob');
    expect(meta).toMatchObject(describeFile(body));
  });

  it.each(['/catalog/meta', '/catalog/download', LEAFLET_PATH])(
    'answers 404 for %s before the first import',
    async path => {
      const { api } = await startTestServer(database.databaseUrl);
      await api.get(path).expect(404);
    },
  );
});

describe('leaflets', () => {
  it.each(['gzip', 'identity'])('returns six sections for Accept-Encoding: %s', async encoding => {
    const { body } = await (
      await serveCatalog()
    )
      .get(LEAFLET_PATH)
      .set('Accept-Encoding', encoding);
    expect(
      leafletSchema
        .strict()
        .parse(body)
        .sections.map(({ key }) => key),
    ).toEqual(LEAFLET_SECTION_KEYS);
  });

  it('replaces a leaflet that it has in memory after a publication', async () => {
    const api = await serveCatalog();
    await api.get(LEAFLET_PATH).expect(200);
    await publishCatalog('Indiqué en cas de fièvre.');
    await expect
      .poll(async () => (await api.get(LEAFLET_PATH)).text, { timeout: 50_000 })
      .toContain('fièvre');
  });
});

describe('caching', () => {
  it.each(['/catalog/meta', '/catalog/download', LEAFLET_PATH])(
    'answers 304 for the ETag of %s',
    async path => {
      const api = await serveCatalog();
      const { headers } = await api.head(path);
      await api.get(path).set('If-None-Match', headers.etag).expect(304);
    },
  );

  it.each([
    ['/catalog/meta', 'public, no-cache'],
    ['/catalog/download', 'public, no-cache'],
    ['/catalog/download?version=1', 'public, max-age=86400, immutable'],
    ['/catalog/download?version=2', 'no-store'],
    [LEAFLET_PATH, 'public, no-cache'],
    ['/health', 'no-store'],
  ])('sends %s with Cache-Control: %s', async (path, cacheControl) => {
    await (await serveCatalog()).head(path).expect('Cache-Control', cacheControl);
  });

  it('answers 304 to a conditional request that bypasses caches', async () => {
    const api = await serveCatalog();
    const { headers } = await api.head(LEAFLET_PATH);
    await api
      .get(LEAFLET_PATH)
      .set({ 'If-None-Match': headers.etag, 'Cache-Control': 'no-cache' })
      .expect(304);
  });

  it('varies a compressed response by Accept-Encoding', async () => {
    await (await serveCatalog()).get(LEAFLET_PATH).expect('Vary', 'Accept-Encoding');
  });

  it('sends the same bytes from two instances', async () => {
    const apis = [await serveCatalog(), (await startTestServer(database.databaseUrl)).api];
    for (const path of ['/catalog/meta', '/catalog/download', LEAFLET_PATH]) {
      const [first, second] = await Promise.all(
        apis.map(api => api.get(path).responseType('blob').expect(200)),
      );
      expect([describeFile(second.body), second.headers.etag]).toEqual([
        describeFile(first.body),
        first.headers.etag,
      ]);
    }
  });
});

it.each([
  ['/leaflets/123', 400],
  ['/leaflets/9000000a', 400],
  ['/leaflets/%E0%A4', 400],
  ['/leaflets/90000002', 404],
  ['/catalog/download?version=0', 400],
  ['/catalog/download?version=latest', 400],
  ['/catalog/download?version=1&version=2', 400],
  ['/catalog/download?version=99999999999', 400],
  ['/catalog/download?version=2', 404],
  ['/unknown', 404],
])('answers %s with a %i problem', async (path, status) => {
  const { body } = await (
    await serveCatalog()
  )
    .get(path)
    .expect(status)
    .expect('Content-Type', /^application\/problem\+json/);
  expect(problemSchema.strict().parse(body).status).toBe(status);
});
