import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import type {
  AppServices,
  KeyValueStore,
  NetworkService,
} from '../../../src/shared/services/AppServices';
import { wrapSqlJsDatabase } from '../../wrapSqlJsDatabase';
import { readControls, subscribeToControls } from '../deviceControls';
import { API_PATH } from '../proxySettings.mts';
import { browserCamera } from './browserCamera';
import { browserFileStore, readFile } from './browserFileStore';

const KEY_PREFIX = 'app.';

const keyValueStore: KeyValueStore = {
  getString: key => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
  setString: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeKey: key => localStorage.removeItem(KEY_PREFIX + key),
  listKeys: () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => key.slice(KEY_PREFIX.length)),
};

const isConnected = () => navigator.onLine && !readControls().isOffline;

const network: NetworkService = {
  isConnected: async () => isConnected(),
  subscribe(listener) {
    let wasConnected = isConnected();
    const notifyChange = () => {
      if (isConnected() !== wasConnected) {
        wasConnected = isConnected();
        listener(wasConnected);
      }
    };
    const subscription = new AbortController();
    window.addEventListener('online', notifyChange, subscription);
    window.addEventListener('offline', notifyChange, subscription);
    subscription.signal.onabort = subscribeToControls(notifyChange);
    return () => subscription.abort();
  },
};

export const createPreviewServices = (): AppServices => {
  const sqlJs = initSqlJs({ locateFile: () => sqlWasmUrl });
  return {
    apiBaseUrl: location.origin + API_PATH,
    keyValueStore,
    fileStore: browserFileStore,
    async openDatabase(fileName) {
      const bytes = new Uint8Array(await (await readFile(fileName)).arrayBuffer());
      return wrapSqlJsDatabase(new (await sqlJs).Database(bytes));
    },
    camera: browserCamera,
    network,
    getSystemLanguages: () => navigator.languages.map(tag => new Intl.Locale(tag).language),
    setSystemControlsTheme(theme) {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };
};
