import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { useSplitLayout } from '../../features/navigation/useSplitLayout';
import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { usePageContentStyle } from '../../shared/ui/usePageContentStyle';
import { CatalogInstallCard } from '../../widgets/catalog/CatalogInstallCard';
import { CatalogNotices } from '../../widgets/catalog/CatalogNotices';
import { NewAlertNotices } from '../../widgets/favourites/NewAlertNotices';
import { RecentHistory } from '../../widgets/history/RecentHistory';
import { HEADER_OVERLAP, HomeHeader } from '../../widgets/home/HomeHeader';
import { ScanCard } from '../../widgets/home/ScanCard';
import { LightStatusBar } from '../../widgets/layout/LightStatusBar';

export const HomeScreen = () => {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { isSplit } = useSplitLayout();
  const contentStyle = usePageContentStyle();
  const hasCatalog = useCatalogDatabase() !== null;

  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <LightStatusBar />
      {/* In the split layout the status bar spans both panes, so it keeps the page's colour. */}
      <View style={{ height: top, backgroundColor: isSplit ? colors.background : colors.header }} />
      <ScrollView bounces={false} style={isSplit && styles.inPane}>
        <HomeHeader isSearchEnabled={hasCatalog} />
        <View style={[contentStyle, styles.cards]}>
          {hasCatalog ? (
            <>
              <ScanCard />
              <NewAlertNotices />
              <CatalogNotices />
              <RecentHistory />
            </>
          ) : (
            <CatalogInstallCard />
          )}
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  inPane: {
    marginTop: 8,
    marginHorizontal: 8,
    borderTopLeftRadius: metrics.cardRadius,
    borderTopRightRadius: metrics.cardRadius,
  },
  cards: { gap: metrics.cardGap, marginTop: -HEADER_OVERLAP },
});
