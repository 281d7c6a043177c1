import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenRoute } from '../../features/navigation/useOpenRoute';
import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { Icon } from '../../shared/ui/Icon';
import { MediaRow } from '../../shared/ui/MediaRow';
import { Touchable } from '../../shared/ui/Touchable';

export const ScanCard = () => {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const openRoute = useOpenRoute();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, boxShadow: `0 8px 20px ${colors.shadow}` },
      ]}
    >
      <Touchable
        aria-label={t('scan')}
        accessibilityHint={t('scanHint')}
        onPress={() => openRoute({ name: 'Scanner' })}
      >
        <MediaRow
          leading={
            <View style={[styles.tile, { backgroundColor: colors.accent }]}>
              <Icon glyph={ScanBarcode} color="onAccent" size={38} />
            </View>
          }
          trailing={<Icon glyph={ChevronRight} color="accent" size={24} />}
          style={styles.content}
        >
          <AppText variant="title">{t('scan')}</AppText>
          <AppText variant="small" color="textSecondary">
            {t('scanHint')}
          </AppText>
        </MediaRow>
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: metrics.cardRadius },
  content: { gap: 16, padding: 16 },
  tile: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', borderRadius: 24 },
});
