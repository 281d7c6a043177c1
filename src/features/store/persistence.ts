import type { KeyValueStore } from '../../shared/services/AppServices';
import { installedCatalogFormat } from '../catalog/installedCatalog';
import { favouritesFormat } from '../favourites/favouritesSlice';
import { historyFormat } from '../history/historySlice';
import { settingsFormat } from '../settings/settingsSlice';
import { openDocument, type StoredDocument } from '../storage/storedDocument';
import type { RootState } from './store';

/** Returns a function that writes a changed value, and returns whether that value is stored. */
const createSaver = <Value>(document: StoredDocument<Value>) => {
  let savedValue = document.isDamaged ? undefined : document.initialValue;
  return (value: Value): boolean => {
    try {
      if (value !== savedValue) {
        document.write(value);
        savedValue = value;
      }
      return true;
    } catch {
      return false;
    }
  };
};

export const openPersistence = (keyValueStore: KeyValueStore) => {
  const settings = openDocument(keyValueStore, settingsFormat);
  const history = openDocument(keyValueStore, historyFormat);
  const favourites = openDocument(keyValueStore, favouritesFormat);
  const saveSettings = createSaver(settings);
  const saveHistory = createSaver(history);
  const saveFavourites = createSaver(favourites);

  return {
    settings,
    history,
    favourites,
    /** The update writes this document itself, because the swap depends on that write. */
    installedCatalog: openDocument(keyValueStore, installedCatalogFormat),
    /** Writes the changed slices, and returns whether all of them are stored. */
    saveUserData: (state: RootState): boolean =>
      [
        saveSettings(state.settings),
        saveHistory(state.history),
        saveFavourites(state.favourites),
      ].every(Boolean),
  };
};

export type Persistence = ReturnType<typeof openPersistence>;
