import { InvalidArgumentError, program } from 'commander';

import { rollBackCatalog } from '../publish/rollBackCatalog.ts';
import { databaseSettingsSchema, parseSettings } from '../settings.ts';
import { runCommand } from './runCommand.ts';

const parseVersion = (text: string) => {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new InvalidArgumentError('Expected a positive integer.');
  }
  return Number(text);
};

const { toVersion } = program
  .name('npm run rollback --')
  .description("Republishes an earlier version's catalog and leaflets under a higher version.")
  .option(
    '--to-version <number>',
    'defaults to the latest version with older content',
    parseVersion,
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
