import { nanoid } from '@reduxjs/toolkit';

import { CATALOG_FORMAT_VERSION } from '../../../server/contract/catalogSchema';
import type { AppServices, Database, FileStore } from '../../shared/services/AppServices';
import { API_TIMEOUT_MS } from '../api/apiClient';
import type { CatalogMeta } from '../api/catalogApi';
import { CatalogUpdateError } from './CatalogUpdateError';

// Cached leaflets share the directory, so only names with this prefix belong to the catalog.
const FILE_PREFIX = 'catalog-';

/** A restored server can reuse a version number, so the name also holds part of the checksum. */
export const getCatalogFileName = ({ version, checksum }: CatalogMeta): string =>
  `${FILE_PREFIX}${version}-${checksum.slice(0, 16)}.sqlite`;

/** Never rejects: a file that cannot be deleted now is deleted at the next launch. */
export const deleteUnusedFiles = async (fileStore: FileStore, keptFileName?: string) => {
  const fileNames = await fileStore.listFiles().catch(() => []);
  await Promise.allSettled(
    fileNames
      .filter(fileName => fileName.startsWith(FILE_PREFIX) && fileName !== keptFileName)
      .map(fileName => fileStore.deleteFile(fileName)),
  );
};

export const assertReadableFormat = (formatVersion: number | undefined): void => {
  if (formatVersion !== CATALOG_FORMAT_VERSION) {
    throw new CatalogUpdateError(
      Number(formatVersion) > CATALOG_FORMAT_VERSION ? 'newerFormat' : 'invalidFile',
      `formatVersion is ${formatVersion}, expected ${CATALOG_FORMAT_VERSION}.`,
    );
  }
};

export const verifyChecksum = async (fileStore: FileStore, fileName: string, expected: string) => {
  const checksum = await fileStore.hashFile(fileName);
  if (checksum !== expected) {
    throw new Error(`The checksum of ${fileName} is ${checksum}, expected ${expected}.`);
  }
};

/** Opens a catalog file, and rejects unless its format and a trial query pass. */
export const openCatalogFile = async (
  services: AppServices,
  fileName: string,
): Promise<Database> => {
  const database = await services.openDatabase(fileName);
  try {
    const [pragma] = database.selectRows<{ user_version: number }>('PRAGMA user_version');
    assertReadableFormat(pragma?.user_version);
    if (database.selectRows('SELECT cis FROM medication LIMIT 1').length === 0) {
      throw new Error(`The medication table of ${fileName} is empty.`);
    }
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
};

/**
 * Resolves with the file's name. Aborts after `API_TIMEOUT_MS` without progress, or once the file
 * exceeds `sizeBytes`.
 */
export const downloadTemporaryFile = async (
  fileStore: FileStore,
  request: { url: string; sizeBytes: number; onPercentChange(percent: number): void },
): Promise<string> => {
  // On Android, an aborted download still truncates its file when its response arrives.
  const fileName = `${FILE_PREFIX}${nanoid()}.tmp`;
  const controller = new AbortController();
  const abortDownload = () => controller.abort();
  let stallTimer = setTimeout(abortDownload, API_TIMEOUT_MS);
  let reportedPercent = 0;
  let isSettled = false;

  const handleProgress = (byteCount: number) => {
    // A native progress event can arrive after the download has settled.
    if (isSettled) {
      return;
    }
    if (byteCount > request.sizeBytes) {
      abortDownload();
      return;
    }
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortDownload, API_TIMEOUT_MS);
    const percent = Math.floor((100 * byteCount) / request.sizeBytes);
    if (percent !== reportedPercent) {
      reportedPercent = percent;
      request.onPercentChange(percent);
    }
  };

  try {
    const { statusCode } = await fileStore.downloadFile({
      url: request.url,
      fileName,
      signal: controller.signal,
      onProgress: handleProgress,
    });
    if (statusCode !== 200) {
      throw new CatalogUpdateError('server', `GET ${request.url} returned status ${statusCode}.`);
    }
    return fileName;
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
};
