import path from 'node:path';
import PQueue from 'p-queue';
import { computeHash } from '../computeHash.ts';
import { InputError } from '../import/InputError.ts';
import { MAX_LEAFLET_BYTES } from '../import/leaflets/convertLeaflet.ts';
import { collectRecords } from '../import/sources/collectRecords.ts';
import { FieldError, parseCis, parseEnum, parseHttpUrl } from '../import/sources/fields.ts';
import { DOCUMENT_INDEX_FILE } from '../import/sources/openData/openDataFiles.ts';
import { parseCsvRows } from '../import/sources/openData/parseCsvRows.ts';
import { decodeSourceText, MAX_SOURCE_FILE_BYTES } from '../import/sources/sourceText.ts';
import { MAX_CONCURRENT_REQUESTS, type Fetcher } from './createFetcher.ts';
import {
  createDownloadReport,
  recordDownload,
  recordFailure,
  type DownloadOutcome,
  type DownloadReport,
} from './downloadReport.ts';
import { readOutputFile, writeOutputFile } from './outputFiles.ts';

const PROGRESS_INTERVAL = 100;
const MAX_CONSECUTIVE_FAILURES = 20;
const IS_LEAFLET = { notice: true, rcp: false };

type IndexRow = Record<(typeof DOCUMENT_INDEX_FILE)['columns'][number], string>;
type RemoteLeaflet = { cis: string; url: string; sha256: string; modifiedAt: string };

type LeafletOptions = {
  indexUrl: string;
  outputDirectory: string;
  onProgress: (message: string) => void;
};

const parseIndexRow = (row: IndexRow): RemoteLeaflet | string => {
  if (!parseEnum('type', row.type, IS_LEAFLET)) {
    return 'professional summary';
  }
  if (row.sha256 === '' || parseHttpUrl(row.url) === null) {
    return 'no sha256 or HTTP(S) URL';
  }
  if (!/^[\da-f]{64}$/i.test(row.sha256)) {
    throw new FieldError('sha256', row.sha256, '64 hexadecimal digits');
  }
  return {
    cis: parseCis(row.cis),
    url: row.url,
    sha256: row.sha256.toLowerCase(),
    modifiedAt: row.date_modification,
  };
};

/** Returns the most recent leaflet of each medication. */
const listLeaflets = async (
  fetchUrl: Fetcher,
  { indexUrl, onProgress }: LeafletOptions,
): Promise<RemoteLeaflet[]> => {
  const { records, skippedCounts } = await fetchUrl({
    url: indexUrl,
    maxBytes: MAX_SOURCE_FILE_BYTES,
    parseBody: bytes => {
      const text = decodeSourceText(bytes, indexUrl, DOCUMENT_INDEX_FILE.encoding);
      const rows = parseCsvRows(text, indexUrl, DOCUMENT_INDEX_FILE);
      return collectRecords(indexUrl, rows, { parseRow: parseIndexRow });
    },
  });
  for (const [reason, rowCount] of Object.entries(skippedCounts)) {
    onProgress(`Skipping ${rowCount} rows of the document index: ${reason}`);
  }
  records.sort((left, right) => left.modifiedAt.localeCompare(right.modifiedAt));
  return [...new Map(records.map(leaflet => [leaflet.cis, leaflet])).values()];
};

// Hashing the local file, rather than recording what was fetched, makes any run resume the last.
const downloadLeaflet = async (
  fetchUrl: Fetcher,
  { cis, url, sha256 }: RemoteLeaflet,
  outputDirectory: string,
): Promise<DownloadOutcome> => {
  const filePath = path.join(outputDirectory, 'leaflets', `${cis}.html`);
  const localBytes = await readOutputFile(filePath);
  if (localBytes && computeHash(localBytes) === sha256) {
    return 'unchanged';
  }
  const bytes = await fetchUrl({
    url,
    maxBytes: MAX_LEAFLET_BYTES,
    parseBody: body => {
      if (body.length === 0 || computeHash(body) !== sha256) {
        throw new InputError(
          { filePath: url },
          `the response (${body.length} bytes) is not the leaflet whose sha256 the index gives for CIS ${cis}`,
        );
      }
      return body;
    },
  });
  await writeOutputFile(filePath, bytes);
  return 'updated';
};

export const downloadLeaflets = async (
  fetchUrl: Fetcher,
  options: LeafletOptions,
): Promise<DownloadReport> => {
  const { outputDirectory, onProgress } = options;
  const report = createDownloadReport();
  const leaflets = (await recordFailure(report, listLeaflets(fetchUrl, options))) ?? [];
  let processedCount = 0;
  let consecutiveFailureCount = 0;

  const processLeaflet = async (leaflet: RemoteLeaflet): Promise<void> => {
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
      return;
    }
    if (processedCount % PROGRESS_INTERVAL === 0) {
      onProgress(`Downloading leaflets: ${processedCount} of ${leaflets.length}`);
    }
    processedCount++;
    const outcome = await recordDownload(
      report,
      downloadLeaflet(fetchUrl, leaflet, outputDirectory),
    );
    consecutiveFailureCount = outcome ? 0 : consecutiveFailureCount + 1;
  };

  const queue = new PQueue({ concurrency: MAX_CONCURRENT_REQUESTS });
  try {
    await queue.addAll(leaflets.map(leaflet => () => processLeaflet(leaflet)));
  } finally {
    queue.clear();
  }
  if (processedCount < leaflets.length) {
    report.failures.push(
      `stopped after ${MAX_CONSECUTIVE_FAILURES} consecutive failures, with ${leaflets.length - processedCount} leaflets left`,
    );
  }
  return report;
};
