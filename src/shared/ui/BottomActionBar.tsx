import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics, pageColumn } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

type Props = { children: ReactNode };

/** Keeps a screen's main action visible under its scrolling content. */
export const BottomActionBar = ({ children }: Props) => {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: Math.max(bottom, metrics.pageMargin),
        },
      ]}
    >
      <View style={pageColumn}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { paddingTop: metrics.pageMargin, borderTopWidth: 1 },
});
