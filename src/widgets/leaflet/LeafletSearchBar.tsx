import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, type Dispatch } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import type { ReaderAction, ReaderState } from '../../features/leaflet/readerState';
import { pageColumn } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { IconButton } from '../../shared/ui/IconButton';
import { SearchField } from '../../shared/ui/SearchField';

const MAXIMUM_QUERY_LENGTH = 100;
// The bar does not scroll, so at the largest text sizes it would cover the leaflet.
const MAXIMUM_FONT_SCALE = 1.4;

type Props = { state: ReaderState; dispatch: Dispatch<ReaderAction> };

export const LeafletSearchBar = ({ state: { query, hits, currentHit }, dispatch }: Props) => {
  const { t } = useTranslation('leaflet');
  const position =
    hits &&
    (currentHit
      ? t('search.position', { position: currentHit.index + 1, total: hits.length })
      : t('search.noHit'));
  const sectionTitle = currentHit && t(`section.${currentHit.sectionKey}`);

  useEffect(() => {
    if (position !== null) {
      AccessibilityInfo.announceForAccessibility(`${position}. ${sectionTitle ?? ''}`);
    }
  }, [position, sectionTitle]);

  const stepHit = (step: 1 | -1) => {
    Keyboard.dismiss();
    dispatch({ type: 'stepHit', step });
  };

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('search.label')}
        value={query}
        maxLength={MAXIMUM_QUERY_LENGTH}
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
        onChangeText={text => dispatch({ type: 'changeQuery', query: text })}
      />
      {position !== null && (
        <View style={styles.results}>
          <View style={styles.status}>
            <AppText variant="label" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
              {position}
            </AppText>
            {sectionTitle !== null && (
              <AppText
                variant="small"
                color="textSecondary"
                maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
              >
                {sectionTitle}
              </AppText>
            )}
          </View>
          {currentHit && (
            <>
              <IconButton
                icon={ChevronUp}
                color="accent"
                accessibilityLabel={t('search.previous')}
                onPress={() => stepHit(-1)}
              />
              <IconButton
                icon={ChevronDown}
                color="onAccent"
                background="accent"
                accessibilityLabel={t('search.next')}
                onPress={() => stepHit(1)}
              />
            </>
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { ...pageColumn, gap: 8, paddingBottom: 10 },
  results: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 8 },
  status: { flex: 1, paddingLeft: 16 },
});
