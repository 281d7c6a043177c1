import { Option, program } from 'commander';
import { z } from 'zod';

import { formatDownloadReport } from '../download/downloadReport.ts';
import { downloadSources } from '../download/downloadSources.ts';
import { BDPM_BASE_URL } from '../import/sources/bdpm/bdpmFiles.ts';
import { DATA_GOUV_BASE_URL } from '../import/sources/openData/openDataFiles.ts';
import { SOURCE_FORMATS, type SourceFormat } from '../import/sources/sourceFormats.ts';
import { MAX_ROW_DROP_PERCENT } from '../rowDrop.ts';
import { parseSettings } from '../settings.ts';
import { createIntegerParser } from './createIntegerParser.ts';
import { resolveCallerPath } from './resolveCallerPath.ts';
import { runCommand } from './runCommand.ts';

const RETRY_DELAY_MS = 1000;

const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http or https address' })
  .transform(url => url.replace(/\/+$/, ''));

const settingsSchema = z.object({
  BDPM_BASE_URL: baseUrlSchema.default(BDPM_BASE_URL),
  DATA_GOUV_BASE_URL: baseUrlSchema.default(DATA_GOUV_BASE_URL),
});

const options = program
  .name('npm run download --')
  .description('Downloads the source files and leaflets into a directory that the import reads.')
  .requiredOption('--output-directory <path>', 'created if missing', resolveCallerPath)
  .addOption(
    new Option(
      '--format <name>',
      "the directory's present format by default, or else bdpm",
    ).choices(SOURCE_FORMATS),
  )
  .option('--skip-leaflets', 'download the source files only')
  .option('--allow-row-drop', `accept a file that lost over ${MAX_ROW_DROP_PERCENT}% of its rows`)
  .option('--requests-per-second <count>', 'the rate limit', createIntegerParser(1, 1000), 4)
  .option('--retry-count <count>', 'retries of each request', createIntegerParser(0, 10), 4)
  .option('--timeout-seconds <count>', 'for one response', createIntegerParser(1, 3600), 120)
  .parse()
  .opts<{
    outputDirectory: string;
    format?: SourceFormat;
    skipLeaflets?: boolean;
    allowRowDrop?: boolean;
    requestsPerSecond: number;
    retryCount: number;
    timeoutSeconds: number;
  }>();

await runCommand(async () => {
  const settings = parseSettings(settingsSchema, process.env);
  const { sourceFiles, leaflets } = await downloadSources({
    outputDirectory: options.outputDirectory,
    format: options.format,
    bdpmBaseUrl: settings.BDPM_BASE_URL,
    dataGouvBaseUrl: settings.DATA_GOUV_BASE_URL,
    shouldSkipLeaflets: options.skipLeaflets,
    isRowDropAllowed: options.allowRowDrop,
    requestsPerSecond: options.requestsPerSecond,
    retryCount: options.retryCount,
    retryDelayMs: RETRY_DELAY_MS,
    timeoutMs: options.timeoutSeconds * 1000,
    onProgress: console.log,
  });
  console.log(`\n${formatDownloadReport('Source files', sourceFiles)}`);
  if (leaflets) {
    console.log(formatDownloadReport('Leaflets', leaflets));
  }
  if (sourceFiles.failures.length > 0 || leaflets?.failures.length) {
    console.error('Each file that failed keeps its previous content. Run the command again.');
    process.exitCode = 1;
  }
});
