import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

type Props = ViewProps & { background?: ColorName };

export const Card = ({ background = 'surface', style, ...viewProps }: Props) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors[background] }, style]} {...viewProps} />
  );
};

const styles = StyleSheet.create({
  card: { gap: 12, padding: metrics.cardPadding, borderRadius: metrics.cardRadius },
});
