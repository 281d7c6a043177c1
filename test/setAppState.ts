import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

type Listener = (status: AppStateStatus) => void;

const listeners = new Set<Listener>();

// React Native's Jest preset has an AppState that never emits.
beforeEach(() => {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export const setAppState = (status: AppStateStatus) =>
  act(async () => {
    AppState.currentState = status;
    listeners.forEach(listener => listener(status));
  });
