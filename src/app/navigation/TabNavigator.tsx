import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';

import type { TabName, TabParamList } from '../../features/navigation/routes';
import { useSplitLayout } from '../../features/navigation/useSplitLayout';
import { TabBar } from './TabBar';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator<TabParamList>();

const HomeStack = () => <TabStack tabName="HomeTab" />;
const HistoryStack = () => <TabStack tabName="HistoryTab" />;
const FavouritesStack = () => <TabStack tabName="FavouritesTab" />;

const renderTabBar = ({ state, navigation }: BottomTabBarProps) => {
  const activeTabName = state.routeNames[state.index] as TabName;
  const activeStack = state.routes[state.index]?.state;

  // A press on the active tab returns to its first screen.
  const selectTab = (tabName: TabName) =>
    tabName === activeTabName && activeStack && activeStack.routes.length > 1
      ? navigation.dispatch({ ...StackActions.popToTop(), target: activeStack.key })
      : navigation.navigate(tabName);

  return <TabBar activeTabName={activeTabName} onSelect={selectTab} />;
};

// On a phone, each tab's first screen draws the bar, so that the bar slides away with that screen.
const renderNoTabBar = () => null;

export const TabNavigator = () => {
  const { isSplit, hasRail } = useSplitLayout();
  return (
    <Tabs.Navigator
      tabBar={isSplit ? renderTabBar : renderNoTabBar}
      screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
    >
      <Tabs.Screen name="HomeTab" component={HomeStack} />
      <Tabs.Screen name="HistoryTab" component={HistoryStack} />
      <Tabs.Screen name="FavouritesTab" component={FavouritesStack} />
    </Tabs.Navigator>
  );
};
