import { type ReactNode, useState } from 'react';
import { Provider } from 'react-redux';

import type { AppServices } from '../../shared/services/AppServices';
import { ServicesContext } from '../../shared/services/ServicesContext';
import { createCatalogConnection } from '../catalog/catalogConnection';
import { CatalogConnectionContext } from '../catalog/useCatalogDatabase';
import { createAppStore } from './store';

type Props = { services: AppServices; children: ReactNode };

/** Provides the services, the Redux store and the catalog connection. */
export const StoreProvider = ({ services, children }: Props) => {
  const [catalogConnection] = useState(createCatalogConnection);
  const [store] = useState(() => createAppStore(services, catalogConnection));

  return (
    <ServicesContext value={services}>
      <CatalogConnectionContext value={catalogConnection}>
        <Provider store={store}>{children}</Provider>
      </CatalogConnectionContext>
    </ServicesContext>
  );
};
