import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';

/** Wider than any screen, so that the mask reaches every edge. */
const MASK_WIDTH = 1400;
const FRAME_RADIUS = 32;

/** The aiming frame and its hint. The camera reads the whole image, not only the frame. */
export const Viewfinder = () => {
  const { t } = useTranslation('scanner');
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.target}>
        <View style={[styles.mask, { borderColor: colors.cameraMask }]} />
        <View style={[styles.frame, { borderColor: colors.onHeader }]} />
      </View>
      <View style={styles.hint}>
        <AppText variant="heading" color="onHeader" isCentered maxFontSizeMultiplier={1.5}>
          {t('aim')}
        </AppText>
        <AppText color="onHeaderSecondary" isCentered maxFontSizeMultiplier={1.5}>
          {t('aimDetail')}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 12,
    pointerEvents: 'none',
  },
  target: { width: 280, maxWidth: '100%', height: 260, flexShrink: 1 },
  mask: {
    position: 'absolute',
    inset: -MASK_WIDTH,
    borderWidth: MASK_WIDTH,
    borderRadius: MASK_WIDTH + FRAME_RADIUS,
  },
  frame: { flex: 1, borderWidth: 3, borderRadius: FRAME_RADIUS },
  hint: { gap: 4 },
});
