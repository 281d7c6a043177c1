import { mkdirSync } from 'node:fs';

import initSqlJs from 'sql.js';
import { expect, it } from 'vitest';

import {
  createLeafletHtml,
  createSourceDirectory,
  INCOMPLETE_LEAFLET_HTML,
} from '../../test/createSourceDirectory.ts';
import { startTestServer } from '../../test/startTestServer.ts';
import { useTestDatabase } from '../../test/useTestDatabase.ts';
import { MAX_LEAFLET_BYTES } from '../import/leaflets/convertLeaflet.ts';
import { MAX_TOLERATED_REJECTIONS } from './collectLeaflets.ts';

const CIS = '90000001';
const OTHER_CIS = '90000002';

const database = useTestDatabase();
const { runImport } = database;

const publishLeaflets = async (cisCodes = [CIS, OTHER_CIS]) => {
  const source = createSourceDirectory();
  cisCodes.forEach(cis => source.writeLeaflet(cis));
  await runImport(source);
  return source;
};

const selectPublishedCisCodes = async () => {
  const rows = await database.selectRows(`
    SELECT cis FROM leaflet JOIN catalog_version USING (snapshot_id)
    WHERE version = (SELECT max(version) FROM catalog_version) ORDER BY cis`);
  return rows.map(row => row.cis);
};

it('parses only the files that changed', async () => {
  const source = await publishLeaflets();
  source.writeLeaflet(CIS, createLeafletHtml('Nouveau texte.'));
  expect((await runImport(source)).leafletReport.parsedCount).toBe(1);
});

it('publishes a new version when only a leaflet section changed', async () => {
  const source = await publishLeaflets();
  source.writeLeaflet(CIS, createLeafletHtml().replace('</body>', '<p>Lactose.</p></body>'));
  expect((await runImport(source)).isChanged).toBe(true);
});

it('changes the revision of a leaflet that changed under the same date', async () => {
  const source = await publishLeaflets([CIS]);
  source.writeLeaflet(CIS, createLeafletHtml().replace('</body>', '<p>Lactose.</p></body>'));
  await runImport(source);
  const { api } = await startTestServer(database.databaseUrl);
  const fetchRevision = async (version: number) => {
    const { body } = await api.get(`/catalog/download?version=${version}`).responseType('blob');
    return new (await initSqlJs()).Database(body).exec('SELECT revision FROM leaflet')[0].values;
  };
  expect(await fetchRevision(2)).not.toEqual(await fetchRevision(1));
});

it('publishes no version when a changed file converts to the same leaflet', async () => {
  const source = await publishLeaflets();
  source.writeLeaflet(CIS, `${createLeafletHtml()}<!-- request 42 -->`);
  expect((await runImport(source)).isChanged).toBe(false);
});

it('reports an unchanged rejected file again without parsing it', async () => {
  const source = createSourceDirectory();
  source.writeLeaflet(CIS, INCOMPLETE_LEAFLET_HTML);
  await runImport(source);
  expect((await runImport(source)).leafletReport).toMatchObject({
    parsedCount: 0,
    rejections: [{ cis: CIS, cause: expect.any(String) }],
  });
});

it('unpublishes a leaflet whose newer file is rejected', async () => {
  const source = await publishLeaflets();
  source.writeLeaflet(CIS, INCOMPLETE_LEAFLET_HTML);
  await runImport(source);
  expect(await selectPublishedCisCodes()).toEqual([OTHER_CIS]);
});

it('stops when rejections would unpublish many leaflets', async () => {
  const cisCodes = Array.from({ length: MAX_TOLERATED_REJECTIONS + 5 }, (_, index) =>
    String(Number(CIS) + index),
  );
  const source = await publishLeaflets(cisCodes);
  cisCodes.forEach(cis => source.writeLeaflet(cis, INCOMPLETE_LEAFLET_HTML));
  await expect(runImport(source)).rejects.toThrow(`leaflets dropped from ${cisCodes.length} to 0`);
});

it('stops when leaflet files have disappeared', async () => {
  const source = await publishLeaflets();
  source.removePath(`leaflets/${CIS}.html`);
  await expect(runImport(source)).rejects.toThrow('leaflets dropped from 2 to 1');
});

it('keeps the published leaflets when the source has no leaflets directory', async () => {
  const source = await publishLeaflets();
  source.removePath('leaflets');
  source.renameFirstMedication('CALMOREX FORT');
  await runImport(source);
  expect(await selectPublishedCisCodes()).toEqual([CIS, OTHER_CIS]);
});

it('links a kept leaflet and its illustrations to the new source after a change of format', async () => {
  const source = createSourceDirectory();
  source.writeLeaflet(CIS, createLeafletHtml('Suivez le schéma : <img src="schema.png">'));
  await runImport(source);
  await runImport(createSourceDirectory('open-data'));
  const { api } = await startTestServer(database.databaseUrl);
  const { text } = await api.get(`/leaflets/${CIS}`);
  expect(text.match(/https:[^"\\]+/g)).toEqual(
    Array(7).fill(`https://infomedicament.beta.gouv.fr/medicaments/${CIS}`),
  );
});

it('does not keep the leaflet of a medication that is no longer listed', async () => {
  const source = await publishLeaflets();
  source.removePath('leaflets');
  source.editFile('bdpm/CIS_bdpm.txt', text => text.replace(OTHER_CIS, '90000099'));
  await runImport(source, { isRowDropAllowed: true });
  expect(await selectPublishedCisCodes()).toEqual([CIS]);
});

it('rejects a file above the size limit without parsing it', async () => {
  const source = createSourceDirectory();
  source.writeLeaflet(CIS, Buffer.alloc(MAX_LEAFLET_BYTES + 1));
  expect((await runImport(source)).leafletReport).toMatchObject({
    parsedCount: 0,
    rejections: [{ cis: CIS, cause: expect.stringContaining(`the limit is ${MAX_LEAFLET_BYTES}`) }],
  });
});

it.each([
  ['a NUL character', createLeafletHtml('Indiqué\0 en cas de &#0; douleur.')],
  ['a date that does not exist', createLeafletHtml().replace('05/03/2024', '31/02/2024')],
  ['the year zero', createLeafletHtml().replace('2024', '0000')],
])('continues after a leaflet with %s, which PostgreSQL cannot store', async (_fault, html) => {
  const source = createSourceDirectory();
  source.writeLeaflet(CIS, html);
  source.writeLeaflet(OTHER_CIS);
  await runImport(source);
  expect(await selectPublishedCisCodes()).toContain(OTHER_CIS);
});

it('rejects an unreadable file', async () => {
  const source = createSourceDirectory();
  mkdirSync(source.resolvePath(`leaflets/${CIS}.html`), { recursive: true });
  expect((await runImport(source)).leafletReport.rejections).toEqual([
    { cis: CIS, cause: 'the file is unreadable (EISDIR)' },
  ]);
});

it('counts the files of no listed medication by reason', async () => {
  const source = createSourceDirectory();
  source.writeLeaflet('99999999');
  source.writeLeaflet('index');
  expect((await runImport(source)).leafletReport.skippedCounts).toEqual({
    'CIS not listed': 1,
    'not named <cis>.html': 1,
  });
});
