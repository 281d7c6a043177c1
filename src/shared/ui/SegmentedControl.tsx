import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; language?: string }[];
  value: Value;
  onChange(value: Value): void;
};

export const SegmentedControl = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) => {
  const { colors } = useTheme();
  const isStacked = useIsLargeText();
  const segmentPercent = 100 / options.length;
  const offsetPercent = segmentPercent * options.findIndex(option => option.value === value);

  const thumbStyle = useAnimatedStyle(() => {
    const size = `${segmentPercent}%` as const;
    const offset = withTiming(`${offsetPercent}%` as const, {
      duration: metrics.animationDuration,
    });
    return isStacked
      ? { left: '0%', width: '100%', top: offset, height: size }
      : { left: offset, width: size, top: '0%', height: '100%' };
  });

  return (
    <View style={styles.container}>
      <AppText role="heading" variant="label">
        {label}
      </AppText>
      <View style={[styles.track, { backgroundColor: colors.surfaceMuted }]}>
        <View role="radiogroup" aria-label={label} style={!isStacked && styles.row}>
          <Animated.View
            style={[
              styles.thumb,
              { backgroundColor: colors.surface, borderColor: colors.accent },
              thumbStyle,
            ]}
          />
          {options.map(option => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              accessibilityLanguage={option.language}
              onPress={() => onChange(option.value)}
              style={[styles.segment, !isStacked && styles.rowSegment]}
            >
              <AppText
                variant="small"
                font={option.value === value ? 'semiBold' : 'medium'}
                color={option.value === value ? 'text' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: 8 },
  track: { padding: 3, borderRadius: metrics.cardRadius },
  row: { flexDirection: 'row' },
  thumb: { position: 'absolute', borderWidth: 1.5, borderRadius: metrics.pillRadius },
  segment: { minHeight: metrics.touchTarget, alignItems: 'center', justifyContent: 'center' },
  rowSegment: { flex: 1 },
});
