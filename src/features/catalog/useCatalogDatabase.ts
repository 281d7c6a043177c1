import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '../../shared/createRequiredContext';
import type { Database } from '../../shared/services/AppServices';
import type { CatalogConnection } from './catalogConnection';

const [CatalogConnectionContext, useCatalogConnection] = createRequiredContext<CatalogConnection>(
  'CatalogConnectionContext',
);

export { CatalogConnectionContext };

/** Returns null until a catalog is open, and a new object after each update. */
export const useCatalogDatabase = (): Database | null => {
  const { subscribe, getDatabase } = useCatalogConnection();
  return useSyncExternalStore(subscribe, getDatabase);
};
