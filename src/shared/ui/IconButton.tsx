import { StyleSheet } from 'react-native';

import type { ColorName } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconGlyph;
  accessibilityLabel: string;
  onPress(): void;
  color?: ColorName;
  fill?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
};

export const IconButton = ({
  icon,
  accessibilityLabel,
  onPress,
  color,
  fill,
  background = 'surface',
  isDisabled,
}: Props) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <Icon glyph={icon} color={color} fill={fill} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: metrics.touchTarget,
    height: metrics.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.pillRadius,
  },
});
