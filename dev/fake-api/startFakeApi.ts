import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse, STATUS_CODES } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { CATALOG_FORMAT_VERSION } from '../../server/contract/catalogSchema';
import type { CatalogMeta } from '../../src/features/api/catalogApi';
import type { Leaflet } from '../../src/features/api/leafletApi';

export const FAKE_API_MODES = {
  normal: 'every route answers correctly',
  error: 'every route answers 500',
  hang: 'no route answers',
  'wrong-checksum': 'the catalog file differs from its checksum by one byte',
  'download-error': 'the download answers 500',
  'download-stall': 'the download stops halfway and stays open',
  'download-cut': 'the connection closes halfway through the download',
  'not-sqlite': 'the catalog file is not SQLite, and its checksum matches',
  'newer-format': 'the catalog has a format that the app cannot read',
} as const;

export type FakeApiMode = keyof typeof FAKE_API_MODES;

export const computeChecksum = (bytes: Uint8Array): string =>
  createHash('sha256').update(bytes).digest('hex');

/** Returns the meta that describes `catalogFile`. */
export const createCatalogMeta = (catalogFile: Uint8Array, version: number): CatalogMeta => ({
  version,
  publishedAt: '2026-10-01T10:00:00.000Z',
  sizeBytes: catalogFile.length,
  checksum: computeChecksum(catalogFile),
  formatVersion: CATALOG_FORMAT_VERSION,
});

const sendJson = (response: ServerResponse, body: unknown) =>
  response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));

const sendProblem = (response: ServerResponse, status: number) => {
  const title = STATUS_CODES[status];
  response
    .writeHead(status, { 'Content-Type': 'application/problem+json' })
    .end(JSON.stringify({ type: 'about:blank', title, status, detail: title }));
};

const sendCatalogFile = (response: ServerResponse, catalogFile: Uint8Array, mode: FakeApiMode) => {
  if (mode === 'download-error') {
    sendProblem(response, 500);
    return;
  }
  const body = gzipSync(
    mode === 'wrong-checksum'
      ? catalogFile.map((byte, index) => (index === catalogFile.length - 1 ? 255 - byte : byte))
      : catalogFile,
  );
  response.writeHead(200, { 'Content-Encoding': 'gzip', 'Content-Length': body.length });
  if (mode === 'download-stall') {
    response.write(body.subarray(0, body.length / 2));
  } else if (mode === 'download-cut') {
    response.write(body.subarray(0, body.length / 2), () => response.destroy());
  } else {
    response.end(body);
  }
};

type Options = { catalogFile: Uint8Array; leaflets?: Leaflet[]; port?: number };

/** Serves the catalog API on loopback. Assign to the result's fields to change its answers. */
export const startFakeApi = async ({ catalogFile, leaflets = [], port = 0 }: Options) => {
  const state = {
    mode: 'normal' as FakeApiMode,
    version: 1,
    catalogFile,
    leaflets,
    requestedPaths: [] as string[],
  };

  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
    const { mode } = state;
    const servedFile = mode === 'not-sqlite' ? Buffer.from('<!doctype html>') : state.catalogFile;
    const leaflet = state.leaflets.find(({ cis }) => pathname === `/leaflets/${cis}`);
    state.requestedPaths.push(pathname);
    response.setHeader('Access-Control-Allow-Origin', '*');

    if (mode === 'hang') {
      return;
    }
    if (mode === 'error') {
      sendProblem(response, 500);
    } else if (pathname === '/catalog/meta') {
      const meta = createCatalogMeta(servedFile, state.version);
      const formatVersion = meta.formatVersion + (mode === 'newer-format' ? 1 : 0);
      sendJson(response, { ...meta, formatVersion });
    } else if (pathname === '/catalog/download') {
      sendCatalogFile(response, servedFile, mode);
    } else if (leaflet) {
      sendJson(response, leaflet);
    } else {
      sendProblem(response, 404);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return Object.assign(state, {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  });
};

export type FakeApi = Awaited<ReturnType<typeof startFakeApi>>;
