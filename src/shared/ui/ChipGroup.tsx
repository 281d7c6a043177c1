import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

export const ChipGroup = ({ children }: Props) => <View style={styles.group}>{children}</View>;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
});
