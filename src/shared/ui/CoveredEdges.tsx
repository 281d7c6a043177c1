import type { ReactNode } from 'react';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { createContext, useContext } from 'react';

const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** The insets of the whole window, for overlays that cover the tab bar and both panes. */
export const useWindowInsets = (): EdgeInsets => {
  const insets = useSafeAreaInsets();
  return useContext(WindowInsetsContext) ?? insets;
};

type Props = { edges: (keyof EdgeInsets)[]; children: ReactNode };

/** Zeroes the insets of `edges` for `children`, because a bar or another pane covers those edges. */
export const CoveredEdges = ({ edges, children }: Props) => {
  const windowInsets = useWindowInsets();
  const insets = { ...useSafeAreaInsets() };
  for (const edge of edges) {
    insets[edge] = 0;
  }
  return (
    <WindowInsetsContext value={windowInsets}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </WindowInsetsContext>
  );
};
