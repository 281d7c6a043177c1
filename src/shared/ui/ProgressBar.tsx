import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

type Props = { percent: number; accessibilityLabel: string };

export const ProgressBar = ({ percent, accessibilityLabel }: Props) => {
  const { colors } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: metrics.animationDuration }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 10, overflow: 'hidden', borderRadius: metrics.pillRadius },
  fill: { height: '100%', borderRadius: metrics.pillRadius },
});
