import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactNode } from 'react';

import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconGlyph } from './Icon';

type Props = {
  icon: IconGlyph;
  isFocused?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The pill around a text field. */
export const FieldFrame = ({ icon, isFocused, style, children }: Props) => {
  const { colors } = useTheme();
  const borderColor = isFocused ? colors.accent : colors.surface;
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }, style]}>
      <Icon glyph={icon} color="textSecondary" />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    minHeight: metrics.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 2,
    borderRadius: metrics.cardRadius,
  },
});
