import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useCatalogLifecycle } from '../features/catalog/useCatalogLifecycle';
import { useSplitLayout } from '../features/navigation/useSplitLayout';
import { selectSettings } from '../features/settings/settingsSlice';
import { useAppSelector } from '../features/store/hooks';
import { DisclaimerScreen } from '../screens/start/DisclaimerScreen';
import { useTheme } from '../shared/theme/ThemeContext';
import { ToastProvider } from '../shared/ui/ToastProvider';
import { TabNavigator } from './navigation/TabNavigator';

export const AppContent = () => {
  const { colors, isDark } = useTheme();
  const isDisclaimerAccepted = useAppSelector(state => selectSettings(state).disclaimerAccepted);
  const { isSplit, hasRail } = useSplitLayout();
  useCatalogLifecycle();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return isDisclaimerAccepted ? (
    <NavigationContainer theme={navigationTheme}>
      <ToastProvider bottomBarCount={isSplit && !hasRail ? 2 : 1}>
        <TabNavigator />
      </ToastProvider>
    </NavigationContainer>
  ) : (
    <DisclaimerScreen />
  );
};
