import { StyleSheet } from 'react-native';

import type { ColorName } from '../../shared/theme/colors';
import { metrics } from '../../shared/theme/metrics';
import { useTheme } from '../../shared/theme/ThemeContext';
import { AppText } from '../../shared/ui/AppText';
import { Touchable } from '../../shared/ui/Touchable';

type Props = { label: string; onPress(): void; background?: ColorName; isFrench?: boolean };

export const TermButton = ({ label, onPress, background = 'accentTint', isFrench }: Props) => {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLanguage={isFrench ? 'fr-FR' : undefined}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }]}
    >
      <AppText variant="label" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: metrics.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: metrics.touchTarget / 2,
  },
});
