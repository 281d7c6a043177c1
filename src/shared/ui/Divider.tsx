import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeContext';

type Props = { style?: StyleProp<ViewStyle> };

export const Divider = ({ style }: Props) => {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }, style]} />;
};

const styles = StyleSheet.create({
  divider: { height: 1 },
});
