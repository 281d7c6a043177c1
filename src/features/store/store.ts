import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AppServices } from '../../shared/services/AppServices';
import { type ApiClient, createApiClient } from '../api/apiClient';
import { type CatalogConnection, createCatalogConnection } from '../catalog/catalogConnection';
import { catalogSlice } from '../catalog/catalogSlice';
import { favouritesSlice } from '../favourites/favouritesSlice';
import { historySlice } from '../history/historySlice';
import { settingsSlice } from '../settings/settingsSlice';
import { setHasUnsavedChanges, storageSlice } from '../storage/storageSlice';
import { openPersistence, type Persistence } from './persistence';

const rootReducer = combineSlices(
  catalogSlice,
  favouritesSlice,
  historySlice,
  settingsSlice,
  storageSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

type ThunkDependencies = {
  services: AppServices;
  apiClient: ApiClient;
  catalogConnection: CatalogConnection;
  persistence: Persistence;
};

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;

/** Also runs after every action, so a failed write is retried until it succeeds. */
export const saveUserData =
  (): AppThunk =>
  (dispatch, getState, { persistence }) => {
    const hasUnsavedChanges = !persistence.saveUserData(getState());
    if (hasUnsavedChanges !== getState().storage.hasUnsavedChanges) {
      dispatch(setHasUnsavedChanges(hasUnsavedChanges));
    }
  };

// Walking 500 history entries on each action would slow development builds. The other state is
// small, so the checks' wall-clock warning would measure only the machine's load.
const DEVELOPMENT_CHECK_OPTIONS = { ignoredPaths: ['history'], warnAfter: Infinity };

export const createAppStore = (
  services: AppServices,
  catalogConnection = createCatalogConnection(),
) => {
  const persistence = openPersistence(services.keyValueStore);
  const { settings, history, favourites, installedCatalog } = persistence;
  const extraArgument: ThunkDependencies = {
    services,
    apiClient: createApiClient(services.apiBaseUrl),
    catalogConnection,
    persistence,
  };
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: {
      settings: settings.initialValue,
      history: history.initialValue,
      favourites: favourites.initialValue,
      catalog: { ...catalogSlice.getInitialState(), installed: installedCatalog.initialValue },
      storage: {
        hasUnsavedChanges: false,
        hasDamagedData: history.isDamaged || favourites.isDamaged,
      },
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: DEVELOPMENT_CHECK_OPTIONS,
        serializableCheck: DEVELOPMENT_CHECK_OPTIONS,
      }),
  });
  store.subscribe(() => store.dispatch(saveUserData()));
  return store;
};

export type AppStore = ReturnType<typeof createAppStore>;
