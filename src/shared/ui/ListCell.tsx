import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { metrics } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Divider } from './Divider';

type Props = { index: number; cellCount: number; children: ReactNode };

/** One slice of a card, so that the rows of a virtualised list look like a single card. */
export const ListCell = ({ index, cellCount, children }: Props) => {
  const { colors } = useTheme();
  const isFirst = index === 0;
  const isLast = index === cellCount - 1;
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: metrics.cardRadius, borderTopRightRadius: metrics.cardRadius },
  last: { borderBottomLeftRadius: metrics.cardRadius, borderBottomRightRadius: metrics.cardRadius },
  divider: { marginHorizontal: 16 },
});
