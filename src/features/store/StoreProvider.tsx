import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { AppServices } from '../../shared/services/AppServices';
import { ServicesContext } from '../../shared/services/ServicesContext';
import { type CatalogConnection, createCatalogConnection } from '../catalog/catalogConnection';
import { CatalogConnectionContext } from '../catalog/useCatalogDatabase';
import { type AppStore, createAppStore } from './store';

type Runtime = { store: AppStore; catalogConnection: CatalogConnection };

// Android can recreate the activity, and so the React tree, in a running process. A second store
// would race the first one's catalog update, and each would delete the other's files.
const runtimesByServices = new WeakMap<AppServices, Runtime>();

const getRuntime = (services: AppServices): Runtime => {
  let runtime = runtimesByServices.get(services);
  if (runtime === undefined) {
    const catalogConnection = createCatalogConnection();
    runtime = { store: createAppStore(services, catalogConnection), catalogConnection };
    runtimesByServices.set(services, runtime);
  }
  return runtime;
};

type Props = { services: AppServices; children: ReactNode };

/** Provides the services, the Redux store and the catalog connection. */
export const StoreProvider = ({ services, children }: Props) => {
  const { store, catalogConnection } = getRuntime(services);

  return (
    <ServicesContext value={services}>
      <CatalogConnectionContext value={catalogConnection}>
        <Provider store={store}>{children}</Provider>
      </CatalogConnectionContext>
    </ServicesContext>
  );
};
