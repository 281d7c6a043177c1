import path from 'node:path';
import { InputError } from '../import/InputError.ts';
import { getManifestPath, readManifest } from '../import/sources/manifest.ts';
import { MAX_SOURCE_FILE_BYTES } from '../import/sources/sourceText.ts';
import { isExcessiveRowDrop } from '../rowDrop.ts';
import type { Fetcher } from './createFetcher.ts';
import {
  createDownloadReport,
  recordDownload,
  type DownloadOutcome,
  type DownloadReport,
} from './downloadReport.ts';
import type { RemoteFile } from './listRemoteFiles.ts';
import { readOutputFile, writeOutputFile } from './outputFiles.ts';

export type SourceFileOptions = {
  outputDirectory: string;
  isRowDropAllowed?: boolean;
  onProgress: (message: string) => void;
};

// The Swedish locale writes dates as YYYY-MM-DD.
const getDateInFrance = (): string =>
  new Date().toLocaleDateString('sv-SE', { timeZone: 'Europe/Paris' });

/** A malformed local file counts as empty, so that any well-formed response replaces it. */
const countLocalRows = (file: RemoteFile, bytes: Buffer): number => {
  try {
    return file.countRows(bytes, file.relativePath);
  } catch (error) {
    if (error instanceof InputError) {
      return 0;
    }
    throw error;
  }
};

export const downloadSourceFiles = async (
  fetchUrl: Fetcher,
  files: RemoteFile[],
  { outputDirectory, isRowDropAllowed, onProgress }: SourceFileOptions,
): Promise<DownloadReport> => {
  const manifest = await readManifest(outputDirectory);

  const downloadFile = async (file: RemoteFile): Promise<DownloadOutcome> => {
    const filePath = path.join(outputDirectory, file.relativePath);
    const localBytes = await readOutputFile(filePath);
    const localRowCount = localBytes && !isRowDropAllowed ? countLocalRows(file, localBytes) : 0;

    const bytes = await fetchUrl({
      url: file.url,
      maxBytes: MAX_SOURCE_FILE_BYTES,
      parseBody: body => {
        const rowCount = file.countRows(body, file.url);
        if (isExcessiveRowDrop(localRowCount, rowCount)) {
          throw new InputError(
            { filePath: file.url },
            `the response has ${rowCount} rows and ${file.relativePath} has ${localRowCount}; ` +
              'if that is correct, pass --allow-row-drop',
          );
        }
        return body;
      },
    });

    const isUnchanged = localBytes?.equals(bytes);
    if (!isUnchanged) {
      await writeOutputFile(filePath, bytes);
    }
    // Redating an unchanged file would make every phone download the catalog again each day.
    const previousDate = isUnchanged ? manifest[file.relativePath]?.updatedAt : undefined;
    manifest[file.relativePath] = {
      updatedAt: file.updatedAt ?? previousDate ?? getDateInFrance(),
    };
    // The date is written after the file, so that an interruption never makes old data look recent.
    await writeOutputFile(
      getManifestPath(outputDirectory),
      `${JSON.stringify(manifest, null, 2)}\n`,
    );
    return isUnchanged ? 'unchanged' : 'updated';
  };

  const report = createDownloadReport();
  for (const [index, file] of files.entries()) {
    onProgress(`Downloading ${file.relativePath} (${index + 1} of ${files.length})`);
    await recordDownload(report, downloadFile(file));
  }
  return report;
};
