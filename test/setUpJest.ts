import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { Linking } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// Screens wait for real requests on loopback, which a loaded machine delays.
configure({ asyncUtilTimeout: 10_000 });

// The preset's openURL returns undefined, and the real one a promise.
beforeEach(() => {
  jest.mocked(Linking.openURL).mockClear().mockResolvedValue(undefined);
});

// The test renderer's views have no native tag, and the bottom sheet registers its scroll view by it.
Object.defineProperty(require('react-native'), 'findNodeHandle', {
  value: (view: unknown) => (view ? 1 : null),
});

// The automatic cleanup yields first, which lets timers update a finished test's screen.
afterEach(cleanupAsync);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
