import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentTint' },
  text: { foreground: 'accent', background: 'transparent' },
  destructive: { foreground: 'onDestructive', background: 'destructive' },
  overlay: { foreground: 'onHeader', background: 'overlayControl' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

type Props = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  /** Shows a spinner instead of the icon. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,

  isBusy,
  style,
}: Props) => {
  const { colors } = useTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}

      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon glyph={icon} color={foreground} size={20} />
      )}
      <AppText variant="label" color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: metrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 10,
    borderRadius: metrics.cardRadius,
  },
});
