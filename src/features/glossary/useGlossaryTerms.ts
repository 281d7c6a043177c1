import { useMemo } from 'react';

import { useCatalogDatabase } from '../catalog/useCatalogDatabase';
import { listGlossaryTerms, type GlossaryTerm } from './glossaryTerms';

/** Returns no term until a catalog is installed. */
export const useGlossaryTerms = (): GlossaryTerm[] => {
  const database = useCatalogDatabase();
  return useMemo(() => (database ? listGlossaryTerms(database) : []), [database]);
};
