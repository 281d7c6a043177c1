import type { RefObject } from 'react';
import type { ScrollView } from 'react-native';

/**
 * Scrolls after a layout event. The event precedes the native update, and Android runs a scroll
 * command before the updates of the same frame, which would clamp it to the old content size.
 */
export const scrollOnNextFrame = (
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  position: { x?: number; y?: number; animated: boolean },
): void => {
  requestAnimationFrame(() => scrollViewRef.current?.scrollTo(position));
};
