import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsLargeText } from './useIsLargeText';

type Props = {
  /** An icon or a badge. */
  leading: ReactNode;
  trailing?: ReactNode;
  /** Aligns `leading` with the first line instead of the middle. */
  isTopAligned?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Text beside an icon. Large text goes under the icon, so that words have the whole width. */
export const MediaRow = ({ leading, trailing, isTopAligned, style, children }: Props) =>
  useIsLargeText() ? (
    <View style={[style, styles.stack]}>
      <View style={[styles.row, styles.icons]}>
        {leading}
        {trailing}
      </View>
      <View>{children}</View>
    </View>
  ) : (
    <View style={[styles.row, isTopAligned && styles.topAligned, style]}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  topAligned: { alignItems: 'flex-start' },
  content: { flex: 1 },
  stack: { gap: 8 },
  icons: { justifyContent: 'space-between' },
});
