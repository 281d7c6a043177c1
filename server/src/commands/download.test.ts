import { execFile } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import initSqlJs from 'sql.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { copySampleSources, createTemporaryDirectory } from '../../test/sampleSources.ts';
import { startSourceServer } from '../../test/startSourceServer.ts';
import { startTestServer } from '../../test/startTestServer.ts';
import { useTestDatabase } from '../../test/useTestDatabase.ts';
import { computeHash } from '../computeHash.ts';
import type { SourceFormat } from '../import/sources/sourceFormats.ts';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const TEST_TIMEOUT_MS = 120_000;

const database = useTestDatabase();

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

/** Fetches and verifies the published catalog as the app does, and reads one grade from it. */
const fetchPublishedGrade = async (api, cis: string) => {
  const { version, checksum } = (await api.get('/catalog/meta')).body;
  const { body } = await api.get(`/catalog/download?version=${version}`).responseType('blob');
  expect(computeHash(body)).toBe(checksum);
  const catalog = new (await initSqlJs()).Database(body);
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
    const { api } = await startTestServer(database.databaseUrl);
    await runDownload();
    await database.runImport({ sourceDirectory });
    expect(await fetchPublishedGrade(api, '90000003')).toEqual({ version: 1, grade: 'B' });

    remote.editFile(fileName, text => text.replace(value, 'Faible'));
    await runDownload();
    await database.runImport({ sourceDirectory });
    expect(await fetchPublishedGrade(api, '90000003')).toEqual({ version: 2, grade: 'C' });
  });

  it('carries a leaflet to the leaflet route', async () => {
    const { runDownload, sourceDirectory } = await setUpCommand('open-data');
    const { api } = await startTestServer(database.databaseUrl);
    await runDownload();
    await database.runImport({ sourceDirectory });
    expect((await api.get('/leaflets/90000001')).body).toMatchObject({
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
