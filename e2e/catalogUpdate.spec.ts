import path from 'node:path';

import { expect } from '@playwright/test';

import { SAMPLE_DIRECTORY } from '../dev/serverCommands';
import { startSourceServer } from '../server/test/startSourceServer';
import { copySources, publishingTest, test } from './support/fixtures';

const FORMATS = [
  {
    format: 'bdpm',
    sampleDirectory: SAMPLE_DIRECTORY,
    evaluationFile: 'bdpm/CIS_HAS_SMR_bdpm.txt',
    allerzineValue: /(?<=20230510\t)Modéré/,
  },
  {
    format: 'open-data',
    sampleDirectory: `${SAMPLE_DIRECTORY}-open-data`,
    evaluationFile: 'open-data/smr.csv',
    allerzineValue: /(?<=10\/05\/2023\$;\$\$;\$)Modéré/,
  },
];

for (const { format, sampleDirectory, evaluationFile, allerzineValue } of FORMATS) {
  publishingTest(
    `carries a new grade from the download to the screen (${format})`,
    async ({ app, backend, temporaryDirectory }) => {
      publishingTest.slow();
      const remoteDirectory = path.join(temporaryDirectory, 'remote');
      const outputDirectory = path.join(temporaryDirectory, 'downloaded');
      const editRemoteFile = await copySources(sampleDirectory, remoteDirectory);
      const downloadAndImport = async () => {
        const { environment, stopServer } = await startSourceServer(remoteDirectory);
        const options = ['--format', format, '--requests-per-second', '1000'];
        await backend
          .runScript(['download', '--output-directory', outputDirectory, ...options], environment)
          .finally(stopServer);
        await backend.importSources(outputDirectory);
      };
      await downloadAndImport();
      await app.start();
      await app.search('ALLERZINE');
      await expect(app.rows).toHaveAccessibleName(/Grade B/);
      await app.goBack();

      await editRemoteFile(evaluationFile, allerzineValue, 'Faible');
      await downloadAndImport();
      await app.pressButton('Settings');
      await app.pressButton('Update now');
      await expect(app.getText('The database has been updated.')).toBeVisible();
      await app.goBack();
      await app.search('ALLERZINE');

      await expect(app.rows).toHaveAccessibleName(/Grade C/);
    },
  );
}

test('reports no update in Settings before the user requests one', async ({ app }) => {
  await app.start();
  await app.pressButton('Settings');
  await expect(app.getButton('Update now')).toBeVisible();

  await expect(app.getText('The database has been updated.')).toHaveCount(0);
});

test('installs the catalog when the connection returns', async ({ app }) => {
  await app.launch({ isOffline: true });
  await app.acceptDisclaimer();
  await expect(app.getButton('Retry')).toBeVisible();
  await app.setOffline(false);

  await expect(app.getButton('Scan')).toBeVisible();
});
