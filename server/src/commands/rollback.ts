import { program } from 'commander';

import { rollBackCatalog } from '../publish/rollBackCatalog.ts';
import { databaseSettingsSchema, parseSettings } from '../settings.ts';
import { createIntegerParser } from './createIntegerParser.ts';
import { runCommand } from './runCommand.ts';

const MAX_VERSION = 2 ** 31 - 1;

const { toVersion } = program
  .name('npm run rollback --')
  .description("Republishes an earlier version's catalog and leaflets under a higher version.")
  .option(
    '--to-version <number>',
    'defaults to the content that was served before',
    createIntegerParser(1, MAX_VERSION),
  )
  .parse()
  .opts<{ toVersion?: number }>();

await runCommand(async () => {
  const { targetVersion, version } = await rollBackCatalog({
    databaseUrl: parseSettings(databaseSettingsSchema, process.env).DATABASE_URL,
    targetVersion: toVersion,
    onProgress: console.log,
  });
  console.log(`Published the content of version ${targetVersion} as version ${version}.`);
});
