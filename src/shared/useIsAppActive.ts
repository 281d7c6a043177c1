import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribeToAppState = (listener: () => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const isAppActive = () =>
  AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

export const useIsAppActive = (): boolean => useSyncExternalStore(subscribeToAppState, isAppActive);
