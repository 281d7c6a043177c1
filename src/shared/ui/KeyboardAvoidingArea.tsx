import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

type Props = { children: ReactNode };

/**
 * Ends `children` at the top of the keyboard. It must be a direct child of `Screen`. Android needs
 * it too, because an edge-to-edge window is not resized.
 */
export const KeyboardAvoidingArea = ({ children }: Props) => (
  <KeyboardAvoidingView behavior="padding" style={styles.area}>
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  area: { flex: 1 },
});
