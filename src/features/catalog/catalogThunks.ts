import dayjs from 'dayjs';

import { type CatalogMeta, fetchCatalogMeta, getCatalogDownloadUrl } from '../api/catalogApi';
import { pruneKnownAlerts } from '../cabinet/favouriteAlerts';
import type { AppThunk } from '../store/store';
import {
  assertReadableFormat,
  deleteUnusedFiles,
  downloadTemporaryFile,
  getCatalogFileName,
  openCatalogFile,
  verifyChecksum,
} from './catalogFiles';
import {
  beginStartUp,
  finishStartUp,
  isUpdateRunning,
  selectCatalog,
  setCatalogUpdate,
  setInstalledCatalog,
} from './catalogSlice';
import { CatalogUpdateError, runUpdateStep } from './CatalogUpdateError';
import { isCheckDue } from './installedCatalog';

/** The one write that commits an update. It throws when the pointer cannot be stored. */
const savePointer =
  ({ version, publishedAt, checksum }: CatalogMeta, fileName: string): AppThunk =>
  (dispatch, _getState, { persistence }) => {
    const pointer = { fileName, version, publishedAt, checksum, checkedAt: dayjs().toISOString() };
    persistence.installedCatalog.write(pointer);
    dispatch(setInstalledCatalog(pointer));
  };

const installCatalog =
  (meta: CatalogMeta): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services, apiClient, catalogConnection }) => {
    const { fileStore } = services;
    const fileName = getCatalogFileName(meta);
    const deleteStaleFiles = () =>
      deleteUnusedFiles(fileStore, selectCatalog(getState()).installed?.fileName);
    const reportProgress = (percent: number) =>
      dispatch(setCatalogUpdate({ status: 'downloading', percent }));

    reportProgress(0);
    await deleteStaleFiles();
    try {
      const temporaryFileName = await runUpdateStep('download', () =>
        downloadTemporaryFile(fileStore, {
          url: getCatalogDownloadUrl(apiClient, meta),
          sizeBytes: meta.sizeBytes,
          onPercentChange: reportProgress,
        }),
      );
      await runUpdateStep('invalidFile', () =>
        verifyChecksum(fileStore, temporaryFileName, meta.checksum),
      );
      await fileStore.moveFile(temporaryFileName, fileName);
      const database = await runUpdateStep('invalidFile', () =>
        openCatalogFile(services, fileName),
      );
      try {
        dispatch(savePointer(meta, fileName));
      } catch (error) {
        database.close();
        throw error;
      }
      catalogConnection.swapDatabase(database);
      dispatch(pruneKnownAlerts(database));
    } finally {
      await deleteStaleFiles();
    }
  };

/** Resolves with whether a new catalog was installed. */
const synchroniseCatalog =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { apiClient }) => {
    const meta = await runUpdateStep('server', () => fetchCatalogMeta(apiClient));
    const { installed } = selectCatalog(getState());
    // The checksum decides: a restored server can publish other content under a lower version.
    if (installed?.checksum === meta.checksum) {
      dispatch(savePointer(meta, installed.fileName));
      return false;
    }
    assertReadableFormat(meta.formatVersion);
    await dispatch(installCatalog(meta));
    return true;
  };

/** Checks the server now. It never rejects: the result is in `selectCatalog(state).update`. */
export const updateCatalog =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const { startUp, update } = selectCatalog(getState());
    if (startUp !== 'done' || isUpdateRunning(update)) {
      return;
    }
    dispatch(setCatalogUpdate({ status: 'checking' }));
    try {
      if (!(await services.network.isConnected())) {
        throw new CatalogUpdateError('offline', 'The device has no network connection.');
      }
      const hasInstalled = await dispatch(synchroniseCatalog());
      dispatch(setCatalogUpdate({ status: hasInstalled ? 'updated' : 'upToDate' }));
    } catch (error) {
      // The steps without a classification are the file move and the pointer write.
      const failure = error instanceof CatalogUpdateError ? error.failure : 'storage';
      dispatch(setCatalogUpdate({ status: 'failed', failure }));
    }
  };

export const updateCatalogIfDue = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { installed } = selectCatalog(getState());
  if (installed === null || isCheckDue(installed)) {
    await dispatch(updateCatalog());
  }
};

/** Also deletes the files of an interrupted update. */
const openInstalledCatalog =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services, catalogConnection }) => {
    const { installed } = selectCatalog(getState());
    dispatch(beginStartUp());
    // SQLite has no page checksums, so only the file's checksum detects a damaged value.
    const database =
      installed &&
      (await verifyChecksum(services.fileStore, installed.fileName, installed.checksum)
        .then(() => openCatalogFile(services, installed.fileName))
        .catch(() => null));
    if (database) {
      catalogConnection.swapDatabase(database);
    }
    await deleteUnusedFiles(services.fileStore, installed?.fileName);
    dispatch(finishStartUp({ isOpen: database !== null }));
  };

/** Opens the installed catalog, once per store, then checks the server if a check is due. */
export const startCatalog = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (selectCatalog(getState()).startUp === 'pending') {
    await dispatch(openInstalledCatalog());
  }
  await dispatch(updateCatalogIfDue());
};
