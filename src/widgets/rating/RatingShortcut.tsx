import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRatingLabel } from '../../features/rating/useRatingLabel';
import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { GradeBadge, type GradeRange, useGradePhrase } from '../../shared/ui/GradeBadge';
import { Icon } from '../../shared/ui/Icon';
import { Touchable } from '../../shared/ui/Touchable';

type Props = { range: GradeRange | null; onPress(): void };

/** Floats at the bottom of the detail, so that the grade is always on the first screen. */
export const RatingShortcut = ({ range, onPress }: Props) => {
  const { t } = useTranslation('medication');
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={t('rating.shortcut', { phrase: useGradePhrase(range) })}
        onPress={onPress}
        style={[
          styles.pill,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            boxShadow: `0 4px 16px ${colors.shadow}`,
          },
        ]}
      >
        <GradeBadge range={range} size="medium" />
        <AppText variant="label" maxFontSizeMultiplier={1.3}>
          {useRatingLabel(range)}
        </AppText>
        <Icon glyph={ArrowDown} color="accent" size={18} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: metrics.pageMargin,
    right: metrics.pageMargin,
    bottom: 8,
    // An alert's heading starts at the left.
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: metrics.controlHeight,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 8,
    paddingRight: 14,
    borderWidth: 1,
    borderRadius: metrics.innerRadius,
  },
});
