import { fireEvent, screen } from '@testing-library/react-native';

/** Triggers the accessibility action that a screen reader offers instead of the swipe. */
export const removeRow = (name: RegExp): void =>
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
