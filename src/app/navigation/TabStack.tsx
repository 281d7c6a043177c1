import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { TabName } from '../../features/navigation/routes';
import { FavouritesScreen } from '../../screens/favourites/FavouritesScreen';
import { GlossaryScreen } from '../../screens/glossary/GlossaryScreen';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { LeafletScreen } from '../../screens/leaflet/LeafletScreen';
import { MedicationScreen } from '../../screens/medication/MedicationScreen';
import { CodeEntryScreen } from '../../screens/scanner/CodeEntryScreen';
import { ScannerScreen } from '../../screens/scanner/ScannerScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import { AboutScreen } from '../../screens/settings/AboutScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SourcesScreen } from '../../screens/settings/SourcesScreen';
import { SplitStack } from './SplitStack';
import { TabRootLayout } from './TabRootLayout';

const ROOT_SCREENS = {
  HomeTab: { name: 'Home', component: HomeScreen },
  HistoryTab: { name: 'History', component: HistoryScreen },
  FavouritesTab: { name: 'Favourites', component: FavouritesScreen },
} as const;

const createRootLayout =
  (tabName: TabName) =>
  ({ children }: { children: ReactNode }) => (
    <TabRootLayout tabName={tabName}>{children}</TabRootLayout>
  );

type Props = { tabName: TabName };

export const TabStack = ({ tabName }: Props) => {
  const isMotionReduced = useReducedMotion();
  return (
    <SplitStack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      <SplitStack.Screen {...ROOT_SCREENS[tabName]} layout={createRootLayout(tabName)} />
      <SplitStack.Screen
        name="Search"
        component={SearchScreen}
        options={{ animation: 'fade', animationDuration: 150 }}
      />
      <SplitStack.Screen name="Scanner" component={ScannerScreen} />
      <SplitStack.Screen name="CodeEntry" component={CodeEntryScreen} />
      <SplitStack.Screen name="Medication" component={MedicationScreen} />
      <SplitStack.Screen name="Leaflet" component={LeafletScreen} />
      <SplitStack.Screen name="Settings" component={SettingsScreen} />
      <SplitStack.Screen name="Glossary" component={GlossaryScreen} />
      <SplitStack.Screen name="Sources" component={SourcesScreen} />
      <SplitStack.Screen name="About" component={AboutScreen} />
    </SplitStack.Navigator>
  );
};
