import { type ReactNode, useRef } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconGlyph } from './Icon';

const REMOVAL_THRESHOLD = 96;
/** Critically damped, so that the row leaves or returns in about 200 ms. */
const SPRING = { mass: 1, stiffness: 1600, damping: 80, energyThreshold: 1e-4 };

type PanelProps = { icon: IconGlyph; translation: SharedValue<number> };

const RemovalPanel = ({ icon, translation }: PanelProps) => {
  const { colors } = useTheme();
  // At rest, the panel would tint the anti-aliased corners of the card above it.
  const visibility = useAnimatedStyle(() => ({ opacity: translation.get() < 0 ? 1 : 0 }));
  return (
    <Animated.View style={[styles.panel, { backgroundColor: colors.destructive }, visibility]}>
      <Icon glyph={icon} color="onDestructive" />
    </Animated.View>
  );
};

type RowProps = Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  onPress(): void;
};

type Props = {
  removeIcon: IconGlyph;
  /** Names the accessibility action that replaces the swipe. */
  removeLabel: string;
  onRemove(): void;
  onPress(): void;
  /** Spread the argument on the row's pressable. */
  children(rowProps: RowProps): ReactNode;
};

/** A row that a swipe to the left removes. The caller offers Undo. */
export const SwipeableRow = ({ removeIcon, removeLabel, onRemove, onPress, children }: Props) => {
  // A drag with a mouse or a trackpad also ends in a press.
  const isDisplaced = useRef(false);

  const renderRemovalPanel = (_progress: unknown, translation: SharedValue<number>) => (
    <RemovalPanel icon={removeIcon} translation={translation} />
  );

  return (
    <ReanimatedSwipeable
      renderRightActions={renderRemovalPanel}
      rightThreshold={REMOVAL_THRESHOLD}
      overshootRight={false}
      animationOptions={SPRING}
      onSwipeableOpenStartDrag={() => (isDisplaced.current = true)}
      onSwipeableClose={() => (isDisplaced.current = false)}
      onSwipeableOpen={onRemove}
    >
      {children({
        onPress: () => isDisplaced.current || onPress(),
        accessibilityActions: [{ name: 'remove', label: removeLabel }],
        onAccessibilityAction: ({ nativeEvent }) =>
          nativeEvent.actionName === 'remove' && onRemove(),
      })}
    </ReanimatedSwipeable>
  );
};

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', paddingRight: 32 },
});
