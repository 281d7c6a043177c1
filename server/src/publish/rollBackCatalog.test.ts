import { expect, it } from 'vitest';

import { createLeafletHtml, createSourceDirectory } from '../../test/createSourceDirectory.ts';
import { startTestServer } from '../../test/startTestServer.ts';
import { useTestDatabase } from '../../test/useTestDatabase.ts';
import { rollBackCatalog } from './rollBackCatalog.ts';

const database = useTestDatabase();

const publishLeafletText = (text: string) => {
  const source = createSourceDirectory();
  source.writeLeaflet('90000001', createLeafletHtml(`Indiqué dans la ${text}.`));
  return database.runImport(source);
};

const publishVersions = async (versionCount: number) => {
  for (let version = 1; version <= versionCount; version++) {
    await publishLeafletText(`version ${version}`);
  }
};

const rollBack = (targetVersion?: number) =>
  rollBackCatalog({ databaseUrl: database.databaseUrl, targetVersion });

it('serves the previous catalog file under a higher version', async () => {
  await publishVersions(2);
  await rollBack();
  const { api } = await startTestServer(database.databaseUrl);
  const { headers } = await api.head('/catalog/download?version=1');
  const { body: meta } = await api.get('/catalog/meta');
  expect(meta.version).toBe(3);
  expect(headers.etag).toContain(meta.checksum);
});

it("serves the target version's leaflets", async () => {
  await publishVersions(3);
  await rollBack(1);
  const { api } = await startTestServer(database.databaseUrl);
  expect((await api.get('/leaflets/90000001')).text).toContain('version 1.');
});

it('goes further back when repeated', async () => {
  await publishVersions(3);
  await rollBack();
  expect(await rollBack()).toEqual({ targetVersion: 1, version: 5 });
});

it('undoes an import that repeated earlier content', async () => {
  await publishVersions(3);
  await publishLeafletText('version 2');
  expect(await rollBack()).toEqual({ targetVersion: 3, version: 5 });
});

it('does not return to content that an earlier rollback undid', async () => {
  await publishVersions(3);
  await rollBack();
  await publishLeafletText('correction');
  await rollBack();
  expect(await rollBack()).toEqual({ targetVersion: 1, version: 7 });
});

it('lists the retained versions when the target does not exist', async () => {
  await publishVersions(2);
  await expect(rollBack(7)).rejects.toThrow(
    /Version 7 does not exist.*\n {2}2, published.*\n {2}1, published/,
  );
});

it('refuses when no version has older content', async () => {
  await publishVersions(1);
  await expect(rollBack()).rejects.toThrow('No version has older content');
});

it('refuses the content that is already served', async () => {
  await publishVersions(1);
  await expect(rollBack(1)).rejects.toThrow('already served');
});

it('refuses before the first import', async () => {
  await expect(rollBack()).rejects.toThrow('No catalog is published');
});
