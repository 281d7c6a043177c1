import { createCatalogMeta, type FakeApi, startFakeApi } from '../dev/fake-api/startFakeApi';
import type { CatalogRows } from '../server/contract/catalogRows';
import type { Leaflet } from '../src/features/api/leafletApi';
import { createCatalogConnection } from '../src/features/catalog/catalogConnection';
import { getCatalogFileName } from '../src/features/catalog/catalogFiles';
import { startCatalog } from '../src/features/catalog/catalogThunks';
import type { Favourite } from '../src/features/favourites/favouritesSlice';
import type { HistoryEntry } from '../src/features/history/historySlice';
import type { Settings } from '../src/features/settings/settingsSlice';
import { openPersistence } from '../src/features/store/persistence';
import { createAppStore } from '../src/features/store/store';
import type { AppServices } from '../src/shared/services/AppServices';
import { createTestCatalogFile } from './createTestCatalog';
import { createTestServices, type TestServices } from './createTestServices';

export type TestDeviceOptions = {
  catalogRows?: Partial<CatalogRows>;
  /** When false, only the fake API has the catalog, as at a first launch. */
  isCatalogInstalled?: boolean;
  /** The time of the last successful catalog check; now by default. */
  checkedAt?: string;
  leaflets?: Leaflet[];
  settings?: Partial<Settings>;
  history?: HistoryEntry[];
  favourites?: Favourite[];
  isConnected?: boolean;
  serviceOverrides?: Partial<AppServices>;
};

const runningApis: FakeApi[] = [];

afterEach(() => Promise.all(runningApis.splice(0).map(api => api.close())));

/** Returns services that hold stored data, and the fake API that they point to. */
export const createTestDevice = async (options: TestDeviceOptions = {}) => {
  const { isCatalogInstalled = true, checkedAt = new Date().toISOString() } = options;
  const catalogFile = await createTestCatalogFile(options.catalogRows);
  const api = await startFakeApi({ catalogFile, leaflets: options.leaflets });
  runningApis.push(api);

  const services = createTestServices({ apiBaseUrl: api.baseUrl, ...options.serviceOverrides });
  services.network.setConnected(options.isConnected ?? true);
  const { settings, history, favourites, installedCatalog } = openPersistence(
    services.keyValueStore,
  );
  settings.write({ ...settings.initialValue, disclaimerAccepted: true, ...options.settings });
  history.write(options.history ?? []);
  favourites.write(options.favourites ?? []);
  if (isCatalogInstalled) {
    const meta = createCatalogMeta(catalogFile, api.version);
    const fileName = getCatalogFileName(meta);
    services.fileStore.files.set(fileName, catalogFile);
    installedCatalog.write({ ...meta, fileName, checkedAt });
  }

  const publishCatalog = async (rows: Partial<CatalogRows>) => {
    api.catalogFile = await createTestCatalogFile(rows);
    api.version += 1;
  };
  return { services, api, publishCatalog };
};

/** Starts the app's logic without its screens. A second call simulates a restart. */
export const launchStore = async (services: TestServices) => {
  const catalogConnection = createCatalogConnection();
  const store = createAppStore(services, catalogConnection);
  await store.dispatch(startCatalog());
  return { store, catalogConnection };
};
