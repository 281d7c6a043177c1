import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import TextSearch from 'lucide-react-native/icons/text-search';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { searchMedications } from '../../features/search/searchMedications';
import { isSearchableQuery } from '../../features/search/searchQuery';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { CatalogInstallCard } from '../catalog/CatalogInstallCard';
import { SearchResultList } from './SearchResultList';

type Props = { query: string; onAcceptSuggestion(suggestion: string): void };

export const SearchResults = memo(({ query, onAcceptSuggestion }: Props) => {
  const { t } = useTranslation('search');
  const openRoute = useOpenRoute();
  const database = useCatalogDatabase();
  const result = useMemo(() => database && searchMedications(database, query), [database, query]);

  if (result === null) {
    return (
      <PageScrollView>
        <CatalogInstallCard />
      </PageScrollView>
    );
  }
  if (result.nameMatches.length + result.substanceMatches.length > 0) {
    return <SearchResultList result={result} query={query} />;
  }

  const { suggestion } = result;
  const content = isSearchableQuery(query)
    ? { icon: SearchX, title: t('noMatch'), message: t('noMatchDetail') }
    : { icon: TextSearch, title: t('prompt'), message: t('promptDetail') };
  return (
    <PageScrollView>
      <EmptyState {...content}>
        {suggestion !== null && (
          <Button
            label={t('suggestion', { name: suggestion })}
            onPress={() => onAcceptSuggestion(suggestion)}
          />
        )}
        <Button
          variant="secondary"
          icon={ScanBarcode}
          label={t('scanInstead')}
          onPress={() => openRoute({ name: 'Scanner' })}
        />
      </EmptyState>
    </PageScrollView>
  );
});
