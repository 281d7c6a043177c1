import { once } from 'node:events';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createSourceDirectory,
  INCOMPLETE_LEAFLET_HTML,
} from '../../test/createSourceDirectory.ts';
import { createTestDatabase } from '../../test/createTestDatabase.ts';
import { spawnCommand } from '../../test/spawnCommand.ts';
import { startDatabaseProxy } from '../../test/startDatabaseProxy.ts';
import { useTestDatabase } from '../../test/useTestDatabase.ts';

const database = useTestDatabase();

const runCommand = (name: string, commandArguments: string[] = [], environment = {}) =>
  spawnCommand(name, commandArguments, { DATABASE_URL: database.databaseUrl, ...environment })
    .result;

const runImportCommand = ({ sourceDirectory }, ...flags: string[]) =>
  runCommand('import', ['--source-directory', sourceDirectory, ...flags]);

describe('import', () => {
  it("resolves a relative path from the caller's directory", async () => {
    const { dir, base } = path.parse(createSourceDirectory().sourceDirectory);
    const { output } = await runCommand('import', ['--source-directory', `../${base}`], {
      INIT_CWD: path.join(dir, 'caller'),
    });
    expect(output).toMatch(/Published version 1\.\n$/);
  });

  it('reports what each avoid rule matched', async () => {
    const { output } = await runImportCommand(createSourceDirectory());
    expect(output).toMatch(/oxomémazine.*: 1\n {4}TUSSIVAL/);
  });

  it('reports the rows read, imported and skipped, by reason', async () => {
    const source = createSourceDirectory();
    source.editFile('bdpm/CIS_HAS_SMR_bdpm.txt', text => text.replace('90000001', '99999999'));
    const { output } = await runImportCommand(source);
    expect(output).toContain('evaluations: 40 read, 39 imported, 1 skipped\n  CIS not listed: 1');
  });

  it('reports each rejected leaflet', async () => {
    const source = createSourceDirectory();
    source.writeLeaflet('90000002', INCOMPLETE_LEAFLET_HTML);
    const { output } = await runImportCommand(source);
    expect(output).toMatch(/Rejected leaflets: 1\n {2}90000002: \S/);
  });

  it('prints the changes of a dry run', async () => {
    const source = createSourceDirectory();
    await database.runImport(source);
    source.editFile('bdpm/CIS_HAS_SMR_bdpm.txt', text =>
      text.replace('\tImportant\t', '\tFaible\t'),
    );
    const { output } = await runImportCommand(source, '--dry-run');
    expect(output).toMatch(/Grade changes: 1\n {2}90000001 CALMOREX.*: A → C/);
  });

  it('ends with the faulty file and no stack trace', async () => {
    const source = createSourceDirectory();
    source.removePath('bdpm/CIS_CIP_bdpm.txt');
    expect(await runImportCommand(source)).toEqual({
      exitCode: 1,
      output: expect.stringMatching(/^(?!.*\n +at ).*CIS_CIP_bdpm\.txt: the file is missing/s),
    });
  });

  it('refuses a date that does not exist', async () => {
    const result = await runImportCommand(createSourceDirectory(), '--source-date', '2026-02-30');
    expect(result).toEqual({ exitCode: 1, output: expect.stringContaining('YYYY-MM-DD') });
  });
});

it('rolls back to the given version', async () => {
  const source = createSourceDirectory();
  await database.runImport(source);
  source.renameFirstMedication('CALMOREX FORT');
  await database.runImport(source);
  expect(await runCommand('rollback', ['--to-version', '1'])).toEqual({
    exitCode: 0,
    output: 'Published the content of version 1 as version 3.\n',
  });
});

it('migrates nothing in a migrated database', async () => {
  expect(await runCommand('migrate')).toEqual({ exitCode: 0, output: 'No pending migration.\n' });
});

it('asks for the migrations before serving', async () => {
  const { databaseUrl, dropDatabase } = await createTestDatabase({ isMigrated: false });
  onTestFinished(dropDatabase);
  expect(await runCommand('serve', [], { DATABASE_URL: databaseUrl })).toEqual({
    exitCode: 1,
    output: expect.stringContaining('run migrate'),
  });
});

it('stops serving with exit code 0 on SIGTERM', async () => {
  const { child, result } = spawnCommand('serve', [], {
    DATABASE_URL: database.databaseUrl,
    PORT: '0',
  });
  await once(child.stdout, 'data');
  child.kill('SIGTERM');
  expect(await result).toEqual({ exitCode: 0, output: expect.stringContaining('Stopped') });
});

it.each([
  ['migrate', []],
  ['import', ['--source-directory', '.']],
  ['serve', []],
])('%s says in three lines that PostgreSQL is unreachable', async (name, commandArguments) => {
  const proxy = await startDatabaseProxy(database.databaseUrl);
  await proxy.stopProxy();
  expect(await runCommand(name, commandArguments, { DATABASE_URL: proxy.databaseUrl })).toEqual({
    exitCode: 1,
    output: expect.stringMatching(
      /^Cannot use PostgreSQL.*\n.*\n {2}DATABASE_URL=postgres:\/\/USER.*\n$/,
    ),
  });
});
