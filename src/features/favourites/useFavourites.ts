import { useMemo } from 'react';

import { useCatalogDatabase } from '../catalog/useCatalogDatabase';
import { findMedicationSummaries } from '../medication/medicationSummary';
import { useAppSelector } from '../store/hooks';
import { type Favourite, selectFavourites } from './favouritesSlice';

const collator = new Intl.Collator('fr', { numeric: true });

/** Returns the favourites in alphabetical order, under the catalog's current names. */
export const useFavourites = (): Favourite[] => {
  const database = useCatalogDatabase();
  const favourites = useAppSelector(selectFavourites);

  return useMemo(() => {
    const cisList = favourites.map(({ cis }) => cis);
    const summaries = database && findMedicationSummaries(database, cisList);
    return favourites
      .map(favourite => {
        const summary = summaries?.get(favourite.cis);
        return summary
          ? { ...favourite, name: summary.title, form: summary.formDescription }
          : favourite;
      })
      .sort((a, b) => collator.compare(a.name, b.name) || collator.compare(a.form, b.form));
  }, [database, favourites]);
};
