import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { pino } from 'pino';
import initSqlJs from 'sql.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../test/createTestDatabase.ts';
import { copySampleSources, createTemporaryDirectory } from '../../test/sampleSources.ts';
import { startSourceServer } from '../../test/startSourceServer.ts';
import { startServer } from '../http/startServer.ts';
import type { SourceFormat } from '../import/sources/sourceFormats.ts';
import { importCatalog } from '../publish/importCatalog.ts';
import { parseSettings, serverSettingsSchema } from '../settings.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const TEST_TIMEOUT_MS = 120_000;

const setUpCommand = async (format: SourceFormat) => {
  const remote = copySampleSources(format);
  const sourceServer = await startSourceServer(remote.sourceDirectory);
  onTestFinished(sourceServer.stopServer);
  const callerDirectory = createTemporaryDirectory();
  const runDownload = (...extraArguments: string[]) =>
    promisify(execFile)(
      'npm',
      [
        ...['--prefix', SERVER_DIRECTORY, 'run', 'download', '--', '--format', format],
        ...['--output-directory', 'sources', '--requests-per-second', '1000', ...extraArguments],
      ],
      { cwd: callerDirectory, env: { ...process.env, ...sourceServer.environment } },
    );
  return {
    remote,
    sourceServer,
    runDownload,
    sourceDirectory: path.join(callerDirectory, 'sources'),
  };
};

const startCatalogServer = async () => {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const settings = parseSettings(serverSettingsSchema, { DATABASE_URL: databaseUrl, PORT: '0' });
  const { port, stopServer } = await startServer(settings, pino({ level: 'silent' }));
  onTestFinished(async () => {
    await stopServer();
    await dropDatabase();
  });
  return { databaseUrl, baseUrl: `http://127.0.0.1:${port}` };
};

/** Fetches and verifies the published catalog as the app does, and reads one grade from it. */
const fetchPublishedGrade = async (baseUrl: string, cis: string) => {
  const { version, checksum } = await (await fetch(`${baseUrl}/catalog/meta`)).json();
  const response = await fetch(`${baseUrl}/catalog/download?version=${version}`);
  const bytes = new Uint8Array(await response.arrayBuffer());
  expect(createHash('sha256').update(bytes).digest('hex')).toBe(checksum);
  const catalog = new (await initSqlJs()).Database(bytes);
  const [result] = catalog.exec('SELECT best_grade FROM medication WHERE cis = ?', [cis]);
  catalog.close();
  return { version, grade: result.values[0][0] };
};

describe('npm run download', { timeout: TEST_TIMEOUT_MS }, () => {
  it.each([
    ['bdpm', 'bdpm/CIS_HAS_SMR_bdpm.txt', /(?<=20230510\t)Modéré/],
    ['open-data', 'open-data/smr.csv', /(?<=10\/05\/2023\$;\$\$;\$)Modéré/],
  ] as const)('carries a new %s grade to the served catalog', async (format, fileName, value) => {
    const { remote, runDownload, sourceDirectory } = await setUpCommand(format);
    const { databaseUrl, baseUrl } = await startCatalogServer();
    await runDownload();
    await importCatalog({ databaseUrl, sourceDirectory });
    expect(await fetchPublishedGrade(baseUrl, '90000003')).toEqual({ version: 1, grade: 'B' });

    remote.editFile(fileName, text => text.replace(value, 'Faible'));
    await runDownload();
    await importCatalog({ databaseUrl, sourceDirectory });
    expect(await fetchPublishedGrade(baseUrl, '90000003')).toEqual({ version: 2, grade: 'C' });
  });

  it('carries a leaflet to the leaflet route', async () => {
    const { runDownload, sourceDirectory } = await setUpCommand('open-data');
    const { databaseUrl, baseUrl } = await startCatalogServer();
    await runDownload();
    await importCatalog({ databaseUrl, sourceDirectory });
    expect(await (await fetch(`${baseUrl}/leaflets/90000001`)).json()).toMatchObject({
      sourceUrl: 'https://infomedicament.beta.gouv.fr/medicaments/90000001',
    });
  });

  it('exits with status 1 and names the file that failed', async () => {
    const { sourceServer, runDownload } = await setUpCommand('bdpm');
    sourceServer.injectFault('bdpm/CIS_CPD_bdpm.txt', response => response.end());
    await expect(runDownload('--retry-count', '0', '--skip-leaflets')).rejects.toMatchObject({
      code: 1,
      stdout: expect.stringContaining('/download/file/CIS_CPD_bdpm.txt: the file is empty'),
    });
  });
});
