import path from 'node:path';
import { InputError } from '../import/InputError.ts';
import { getManifestPath, readManifest } from '../import/sources/manifest.ts';
import { MAX_SOURCE_FILE_BYTES } from '../import/sources/sourceText.ts';
import { MAX_ROW_DROP_PERCENT } from '../publish/describeRowDrops.ts';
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

/** A damaged local file counts as empty, so that any well-formed response replaces it. */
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
        // A file that was cut between two rows is well formed, and only its length betrays it.
        const rowCount = file.countRows(body, file.url);
        if (rowCount * 100 < localRowCount * (100 - MAX_ROW_DROP_PERCENT)) {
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
    // The date follows the file, so that an interruption never makes old data look recent.
    manifest[file.relativePath] = { updatedAt: file.updatedAt };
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
