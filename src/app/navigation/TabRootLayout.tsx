import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TabName } from '../../features/navigation/routes';
import { useAppNavigation } from '../../features/navigation/useAppNavigation';
import { useSplitLayout } from '../../features/navigation/useSplitLayout';
import { CoveredEdges } from '../../shared/ui/CoveredEdges';
import { TabBar } from './TabBar';

type Props = { tabName: TabName; children: ReactNode };

/** Puts the tab bar under a tab's first screen, on a phone. */
export const TabRootLayout = ({ tabName, children }: Props) => {
  const navigation = useAppNavigation();
  const { isSplit } = useSplitLayout();
  return (
    <View style={styles.layout}>
      <CoveredEdges edges={isSplit ? [] : ['bottom']}>{children}</CoveredEdges>
      {!isSplit && <TabBar activeTabName={tabName} onSelect={name => navigation.navigate(name)} />}
    </View>
  );
};

const styles = StyleSheet.create({
  layout: { flex: 1 },
});
