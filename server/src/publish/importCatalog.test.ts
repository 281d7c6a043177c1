import { describe, expect, it, vi } from 'vitest';

import { createLeafletHtml, createSourceDirectory } from '../../test/createSourceDirectory.ts';
import { lockTable } from '../../test/lockTable.ts';
import { spawnCommand } from '../../test/spawnCommand.ts';
import { startDatabaseProxy } from '../../test/startDatabaseProxy.ts';
import { startTestServer } from '../../test/startTestServer.ts';
import { useTestDatabase } from '../../test/useTestDatabase.ts';
import { RETAINED_VERSION_COUNT } from './publishSnapshot.ts';

const MEDICATIONS_FILE = 'bdpm/CIS_bdpm.txt';
const EVALUATIONS_FILE = 'bdpm/CIS_HAS_SMR_bdpm.txt';

const database = useTestDatabase();
const { runImport } = database;

const publishSource = async () => {
  const source = createSourceDirectory();
  await runImport(source);
  return source;
};

describe('publishing', () => {
  it('publishes no version for unchanged content', async () => {
    const result = await runImport(await publishSource());
    expect(result).toMatchObject({ version: 1, isChanged: false });
    expect(await database.selectVersionNumbers()).toEqual([1]);
  });

  it('publishes the next version for changed content', async () => {
    const source = await publishSource();
    source.renameFirstMedication('CALMOREX FORT');
    await runImport(source);
    expect(await database.selectVersionNumbers()).toEqual([1, 2]);
  });

  it('stores quotes, commas and backslashes as text', async () => {
    const name = 'CALMOREX "FORT", \\N \'); --';
    const source = createSourceDirectory();
    source.renameFirstMedication(name);
    await runImport(source);
    expect(await database.selectRows("SELECT name FROM medication WHERE cis = '90000001'")).toEqual(
      [{ name }],
    );
  });

  it('prunes old versions with their rows and leaflets', async () => {
    const source = createSourceDirectory();
    for (let version = 1; version <= RETAINED_VERSION_COUNT + 1; version++) {
      source.writeLeaflet('90000001', createLeafletHtml(`Version ${version}.`));
      await runImport(source);
    }
    const [counts] = await database.selectRows(`SELECT
      (SELECT count(*) FROM catalog_version)::int AS versions,
      (SELECT count(*) FROM catalog_file)::int AS files,
      (SELECT count(DISTINCT snapshot_id) FROM medication)::int AS snapshots,
      (SELECT count(*) FROM leaflet_document)::int AS documents`);
    expect(Object.values(counts)).toEqual(Array(4).fill(RETAINED_VERSION_COUNT));
  });

  it('prunes the leaflet conversion of a medication that is no longer listed', async () => {
    const source = createSourceDirectory();
    source.writeLeaflet('90000002');
    await runImport(source);
    source.editFile(MEDICATIONS_FILE, text => text.replace('90000002', '90000099'));
    await runImport(source, { isRowDropAllowed: true });
    expect(await database.selectRows('SELECT cis FROM leaflet_conversion')).toEqual([]);
  });
});

describe('faulty source files', () => {
  it.each([
    ['missing', source => source.removePath(MEDICATIONS_FILE)],
    ['empty', source => source.editFile(MEDICATIONS_FILE, () => '')],
    ['truncated', source => source.editFile(MEDICATIONS_FILE, text => text.slice(0, -60))],
    ['HTML', source => source.editFile(MEDICATIONS_FILE, () => '<html>Maintenance</html>')],
    [
      'misencoded',
      source => source.editFile(MEDICATIONS_FILE, text => text.replace(/[^ -~\s]/g, 'Ã©')),
    ],
  ])('names a file that is %s and keeps the published version', async (_fault, corruptSource) => {
    const source = await publishSource();
    corruptSource(source);
    await expect(runImport(source)).rejects.toThrow(source.resolvePath(MEDICATIONS_FILE));
    expect(await database.selectVersionNumbers()).toEqual([1]);
  });
});

describe('dry run', () => {
  const getDiff = async source => (await runImport(source, { isDryRun: true })).diff;

  it('writes nothing', async () => {
    await runImport(createSourceDirectory(), { isDryRun: true });
    expect(await database.selectRows('SELECT FROM snapshot')).toEqual([]);
  });

  it('lists no change for unchanged content', async () => {
    expect(Object.values(await getDiff(await publishSource())).flat()).toEqual([]);
  });

  it('lists added and removed medications', async () => {
    const source = await publishSource();
    source.editFile(MEDICATIONS_FILE, text => text.replace('90000002', '90000099'));
    expect(await getDiff(source)).toMatchObject({
      added: [{ cis: '90000099' }],
      removed: [{ cis: '90000002' }],
    });
  });

  it('lists grade changes', async () => {
    const source = await publishSource();
    source.editFile(EVALUATIONS_FILE, text => text.replace('\tImportant\t', '\tFaible\t'));
    expect((await getDiff(source)).gradeChanges).toMatchObject([
      { cis: '90000001', detail: 'A → C' },
    ]);
  });

  it('lists new alerts', async () => {
    const source = await publishSource();
    source.editFile(MEDICATIONS_FILE, text =>
      text.replace('Autorisation active', 'Autorisation suspendue'),
    );
    expect((await getDiff(source)).newAlerts).toMatchObject([
      { cis: '90000001', detail: 'authorisation suspended' },
    ]);
  });

  it('lists removed alerts', async () => {
    const source = await publishSource();
    source.editFile('content/avoid-list.yaml', text => text.replace('90000004', '90000003'));
    expect((await getDiff(source)).removedAlerts).toMatchObject([
      { cis: '90000004', detail: 'on the avoid list' },
    ]);
  });
});

describe('interruptions', () => {
  it('makes a second import wait for the first', async () => {
    const secondSource = createSourceDirectory();
    secondSource.renameFirstMedication('CALMOREX FORT');
    const lock = await lockTable(database.databaseUrl, 'catalog_file');
    const firstImport = runImport(createSourceDirectory());
    await lock.waitUntilBlocked();

    const onProgress = vi.fn();
    const secondImport = runImport(secondSource, { onProgress });
    await vi.waitUntil(() => onProgress.mock.calls.length > 0, { timeout: 50_000 });
    expect(onProgress.mock.calls).toEqual([['Waiting for another import or rollback to end']]);

    await lock.unlockTable();
    expect(await Promise.all([firstImport, secondImport])).toMatchObject([
      { version: 1 },
      { version: 2 },
    ]);
  });

  // Each table is first written at another stage: leaflet conversion, COPY, and the catalog file.
  it.each(['leaflet_document', 'evaluation', 'catalog_file'])(
    'serves the last version and imports again after a kill while writing %s',
    async tableName => {
      const source = await publishSource();
      source.writeLeaflet('90000001');
      const lock = await lockTable(database.databaseUrl, tableName);
      const { child, result } = spawnCommand(
        'import',
        ['--source-directory', source.sourceDirectory],
        {
          DATABASE_URL: database.databaseUrl,
        },
      );
      await lock.waitUntilBlocked();
      child.kill('SIGKILL');
      await result;
      await lock.unlockTable();

      const { api } = await startTestServer(database.databaseUrl);
      expect((await api.get('/catalog/meta')).body.version).toBe(1);
      await api.get('/leaflets/90000001').expect(404);
      expect(await runImport(source)).toMatchObject({ version: 2, isChanged: true });
    },
  );

  it('reports a connection that is lost during the import', async () => {
    const proxy = await startDatabaseProxy(database.databaseUrl);
    const lock = await lockTable(database.databaseUrl, 'evaluation');
    const failure = runImport(createSourceDirectory(), { databaseUrl: proxy.databaseUrl }).catch(
      error => error,
    );
    await lock.waitUntilBlocked();
    await proxy.stopProxy();
    expect((await failure).message).toMatch(/^Cannot use PostgreSQL/);
  });
});
