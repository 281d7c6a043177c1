import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContent } from './src/app/AppContent';
import { PreferencesProvider } from './src/app/PreferencesProvider';
import { StoreProvider } from './src/features/store/StoreProvider';
import { RecoveryScreen } from './src/screens/start/RecoveryScreen';
import type { AppServices } from './src/shared/services/AppServices';

type Props = { services: AppServices };

export const App = ({ services }: Props) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StoreProvider services={services}>
        <PreferencesProvider>
          <ErrorBoundary FallbackComponent={RecoveryScreen}>
            <AppContent />
          </ErrorBoundary>
        </PreferencesProvider>
      </StoreProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  root: { flex: 1 },
});
