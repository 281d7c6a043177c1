import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCatalogDatabase } from '../../features/catalog/useCatalogDatabase';
import { bindUnits } from '../../features/medication/bindUnits';
import { findMedicationDetail } from '../../features/medication/medicationDetail';
import type { ScreenProps } from '../../features/navigation/routes';
import { useBackAction } from '../../features/navigation/useBackAction';
import { useRatingPosition } from '../../features/rating/useRatingPosition';
import { metrics } from '../../shared/theme/metrics';
import { BottomActionBar } from '../../shared/ui/BottomActionBar';
import { PageScrollView } from '../../shared/ui/PageScrollView';
import { Screen } from '../../shared/ui/Screen';
import { ScreenHeader } from '../../shared/ui/ScreenHeader';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { CatalogInstallCard } from '../../widgets/catalog/CatalogInstallCard';
import { FavouriteButton } from '../../widgets/favourites/FavouriteButton';
import { MessageScreen } from '../../widgets/layout/MessageScreen';
import { LeafletButton } from '../../widgets/medication/LeafletButton';
import { MedicationCards } from '../../widgets/medication/MedicationCards';
import { MedicationHeader } from '../../widgets/medication/MedicationHeader';
import { UnlistedMedication } from '../../widgets/medication/UnlistedMedication';
import { RatingShortcut } from '../../widgets/rating/RatingShortcut';

/** The scroll offset at which the name's first line has left the viewport. */
const NAME_SCROLL_OFFSET = 36;
/** The header does not scroll and a name is never cut, so a longer name stays out of it. */
const MAX_HEADER_NAME_LENGTH = 40;

export const MedicationScreen = ({ route }: ScreenProps<'Medication'>) => {
  const { cis, scannedCip13 } = route.params;
  const goBack = useBackAction();
  const database = useCatalogDatabase();
  const detail = useMemo(() => database && findMedicationDetail(database, cis), [database, cis]);
  const { isRatingBelowViewport, scrollViewRef, scrollViewProps, onRatingLayout, scrollToRating } =
    useRatingPosition();
  const [isNameScrolledOut, setIsNameScrolledOut] = useState(false);
  const isLargeText = useIsLargeText();

  if (database === null) {
    return (
      <MessageScreen>
        <CatalogInstallCard />
      </MessageScreen>
    );
  }
  if (detail === null) {
    return <UnlistedMedication cis={cis} />;
  }

  const favouriteButton = <FavouriteButton cis={cis} />;
  const { title } = detail.summary;
  const isNameInHeader =
    isNameScrolledOut && !isLargeText && title.length <= MAX_HEADER_NAME_LENGTH;
  return (
    <Screen>
      {goBack && (
        <ScreenHeader title={isNameInHeader ? bindUnits(title) : undefined} onBack={goBack}>
          {!isNameInHeader && <View style={styles.fill} />}
          {favouriteButton}
        </ScreenHeader>
      )}
      <View style={styles.fill}>
        <PageScrollView
          testID="medication-detail"
          ref={scrollViewRef}
          contentContainerStyle={[styles.content, !goBack && styles.withoutHeader]}
          {...scrollViewProps}
          onScroll={event => {
            scrollViewProps.onScroll?.(event);
            setIsNameScrolledOut(event.nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET);
          }}
        >
          <MedicationHeader detail={detail} action={!goBack && favouriteButton} />
          <MedicationCards
            detail={detail}
            scannedCip13={scannedCip13}
            onRatingLayout={onRatingLayout}
          />
        </PageScrollView>
        {isRatingBelowViewport && (
          <RatingShortcut range={detail.summary.gradeRange} onPress={scrollToRating} />
        )}
      </View>
      <BottomActionBar>
        <LeafletButton detail={detail} />
      </BottomActionBar>
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The action bar, not the content, clears the bottom inset.
  content: { paddingBottom: metrics.cardPadding },
  withoutHeader: { paddingTop: metrics.pageMargin },
});
