import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { useFavourites } from '../../features/favourites/useFavourites';
import { useSelectedCis } from '../../features/navigation/useSelectedCis';
import { metrics } from '../../shared/theme/metrics';
import { EmptyState } from '../../shared/ui/EmptyState';
import { ListCell } from '../../shared/ui/ListCell';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';
import { usePageContentStyle } from '../../shared/ui/usePageContentStyle';
import { ScanBoxButton } from '../../widgets/catalog/ScanBoxButton';
import { FavouriteRow } from '../../widgets/favourites/FavouriteRow';
import { SharedSubstanceNotices } from '../../widgets/favourites/SharedSubstanceNotices';
import { StorageNotices } from '../../widgets/storage/StorageNotices';

export const FavouritesScreen = () => {
  const { t } = useTranslation('favourites');
  const contentStyle = usePageContentStyle();
  const selectedCis = useSelectedCis();
  const favourites = useFavourites();

  return (
    <Screen>
      <ScreenHeader title={t('title')} isLarge />
      <FlatList
        data={favourites}
        keyExtractor={({ cis }) => cis}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <>
            <StorageNotices style={styles.notice} />
            <SharedSubstanceNotices favourites={favourites} noticeStyle={styles.notice} />
          </>
        }
        ListEmptyComponent={
          <EmptyState icon={Star} title={t('empty.title')} message={t('empty.message')}>
            <ScanBoxButton />
          </EmptyState>
        }
        renderItem={({ item, index }) => (
          <ListCell index={index} cellCount={favourites.length}>
            <FavouriteRow favourite={item} isSelected={item.cis === selectedCis} />
          </ListCell>
        )}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { marginBottom: metrics.cardGap },
});
