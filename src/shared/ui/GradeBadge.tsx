import Minus from 'lucide-react-native/icons/minus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import type { Grade } from '../../../server/contract/catalogRows';
import { gradeColors } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { fonts } from '../theme/typography';
import { Icon } from './Icon';

const SIDES = { small: 28, medium: 36, row: 44, large: 72 };

/** `best` equals `worst` for a single grade. */
export type GradeRange = { best: Grade; worst: Grade };

type Props = { range: GradeRange | null; size?: keyof typeof SIDES };

/** Returns the phrase that screen readers speak for a rating. */
export const useGradePhrase = (range: GradeRange | null): string => {
  const { t } = useTranslation();
  if (range === null) {
    return t('notRated');
  }
  return range.best === range.worst
    ? t('gradePhrase', { grade: range.best, label: t(`gradeLabel.${range.best}`) })
    : t('gradeRangePhrase', range);
};

export const GradeBadge = ({ range, size = 'row' }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const side = SIDES[size];

  const getAppearance = () => {
    if (range === null) {
      const notRatedColors = { background: colors.border, text: colors.textSecondary };
      return { ...notRatedColors, label: t('notRated').replace(' ', '\n'), fontSize: 11.5 };
    }
    if (range.best === range.worst) {
      return { ...gradeColors[range.best], label: range.best, fontSize: side * 0.52 };
    }
    const rangeColors = { background: colors.accentTint, text: colors.accent };
    return { ...rangeColors, label: `${range.best}–${range.worst}`, fontSize: side * 0.34 };
  };
  const { background, text, label, fontSize } = getAppearance();

  return (
    <View
      accessible
      role="img"
      aria-label={useGradePhrase(range)}
      style={[
        styles.badge,
        { width: side, height: side, borderRadius: side / 3, backgroundColor: background },
        // A selected row has the same tint as a range.
        range?.best !== range?.worst && [styles.outlined, { borderColor: text }],
      ]}
    >
      {range === null && size !== 'row' ? (
        <Icon glyph={Minus} color="textSecondary" size={side * 0.4} />
      ) : (
        // The badge has a fixed size; the text around it scales and repeats the rating.
        <Text allowFontScaling={false} style={[styles.label, { color: text, fontSize }]}>
          {label}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1.5 },
  label: { fontFamily: fonts.bold, textAlign: 'center', includeFontPadding: false },
});
