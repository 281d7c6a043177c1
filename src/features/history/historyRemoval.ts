import { selectFavourites } from '../favourites/favouritesSlice';
import { deleteCachedLeaflets } from '../leaflet/leafletCache';
import { selectStorageStatus } from '../storage/storageSlice';
import type { AppThunk } from '../store/store';
import {
  deleteAllHistoryEntries,
  deleteHistoryEntry,
  type HistoryEntry,
  type RemovedHistoryEntry,
  selectHistory,
} from './historySlice';

/** Returns the payload of the `restoreHistoryEntry` action that undoes the removal. */
export const removeHistoryEntry =
  (entry: HistoryEntry): AppThunk<RemovedHistoryEntry> =>
  (dispatch, getState) => {
    const entries = selectHistory(getState());
    const olderEntryCount = entries.length - 1 - entries.findIndex(({ id }) => id === entry.id);
    dispatch(deleteHistoryEntry(entry.id));
    return { entry, olderEntryCount };
  };

/** Also deletes damaged copies and cached leaflets. Rejects if a deletion or the write fails. */
export const clearHistory =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence }) => {
    dispatch(deleteAllHistoryEntries());
    persistence.history.deleteCopies();
    const keptCisList = selectFavourites(getState()).map(({ cis }) => cis);
    await dispatch(deleteCachedLeaflets({ keptCisList }));
    if (selectStorageStatus(getState()).hasUnsavedChanges) {
      throw new Error('The empty history could not be written to the key-value store.');
    }
  };
