import type { AppServices } from '../src/shared/services/AppServices';
import { createTestCamera } from './createTestCamera';
import { openSqliteBytes } from './createTestCatalog';
import { createTestFileStore } from './createTestFileStore';

export const createTestKeyValueStore = (initialValues: Record<string, string> = {}) => {
  const values = new Map(Object.entries(initialValues));
  const keyValueStore = {
    values,
    isDiskFull: false,
    getString: (key: string) => values.get(key),
    setString(key: string, value: string) {
      if (keyValueStore.isDiskFull) {
        throw new Error(`ENOSPC: no space left to write ${key}.`);
      }
      values.set(key, value);
    },
    removeKey(key: string) {
      values.delete(key);
    },
    listKeys: () => [...values.keys()],
  };
  return keyValueStore;
};

const createTestNetwork = () => {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
};

/** Returns in-memory services. Without an `apiBaseUrl`, requests fail before they open a socket. */
export const createTestServices = <Overrides extends Partial<AppServices>>(
  overrides?: Overrides,
) => {
  const services = {
    apiBaseUrl: '',
    keyValueStore: createTestKeyValueStore(),
    fileStore: createTestFileStore(),
    openDatabase: async (fileName: string) =>
      openSqliteBytes(services.fileStore.readFile(fileName)),
    camera: createTestCamera(),
    network: createTestNetwork(),
    getSystemLanguages: () => ['en'],
    setSystemControlsTheme: jest.fn(),
  };
  return Object.assign(services, overrides);
};

export type TestServices = ReturnType<typeof createTestServices>;
