import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Props = { children: ReactNode };

/** A row of text buttons at the end of a `Notice`. */
export const NoticeActions = ({ children }: Props) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  // The buttons' touch targets already hold the notice's bottom padding.
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginBottom: -12 },
});
