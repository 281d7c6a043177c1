import { InvalidArgumentError, program } from 'commander';
import { z } from 'zod';

import { formatImportResult } from '../publish/formatImportResult.ts';
import { importCatalog } from '../publish/importCatalog.ts';
import { MAX_ROW_DROP_PERCENT } from '../rowDrop.ts';
import { databaseSettingsSchema, parseSettings } from '../settings.ts';
import { resolveCallerPath } from './resolveCallerPath.ts';
import { runCommand } from './runCommand.ts';

const parseDate = (text: string) => {
  if (!z.iso.date().safeParse(text).success) {
    throw new InvalidArgumentError('Expected a calendar date as YYYY-MM-DD.');
  }
  return text;
};

const options = program
  .name('npm run import --')
  .description('Imports a source directory and publishes it as a new catalog version.')
  .requiredOption('--source-directory <path>', 'the downloaded files', resolveCallerPath)
  .option('--source-date <YYYY-MM-DD>', 'the date of files that manifest.json omits', parseDate)
  .option('--dry-run', 'print what would change and publish nothing')
  .option(
    '--allow-row-drop',
    `accept a dataset that lost over ${MAX_ROW_DROP_PERCENT}% of its rows`,
  )
  .option('--allow-older-sources', 'accept a file dated earlier than the published one')
  .option('--verbose', 'print every medication of each list in the report')
  .parse()
  .opts<{
    sourceDirectory: string;
    sourceDate?: string;
    dryRun?: boolean;
    allowRowDrop?: boolean;
    allowOlderSources?: boolean;
    verbose?: boolean;
  }>();

await runCommand(async () => {
  const result = await importCatalog({
    databaseUrl: parseSettings(databaseSettingsSchema, process.env).DATABASE_URL,
    sourceDirectory: options.sourceDirectory,
    sourceDate: options.sourceDate,
    isDryRun: options.dryRun,
    isRowDropAllowed: options.allowRowDrop,
    isOlderSourceAllowed: options.allowOlderSources,
    onProgress: console.log,
  });
  console.log(`\n${formatImportResult(result, { isVerbose: options.verbose })}`);
  if (result.regressions.length > 0) {
    process.exitCode = 1;
  }
});
