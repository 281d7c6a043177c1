import { useMemo, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { measureView } from './measureView';

// Enough to show the lines that lead to the hit, and little enough to stay above a keyboard.
const MAXIMUM_HIT_OFFSET = 180;

/** Scrolls the reader to a view. `contentRef` must be the first child of the scroll view. */
export const useReaderScroll = () => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  return useMemo(() => {
    const scrollToOffset = (y: number) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });

    return {
      scrollViewRef,
      contentRef,
      viewportHeightRef,
      scrollToOffset,
      async revealSection(section: View) {
        const frame = await measureView(section, contentRef.current);
        if (frame) {
          scrollToOffset(frame.y);
        }
      },
      async revealHit(locator: View) {
        const frame = await measureView(locator, contentRef.current);
        if (frame) {
          const hitOffset = Math.min(viewportHeightRef.current * 0.6, MAXIMUM_HIT_OFFSET);
          scrollToOffset(frame.y + frame.height - hitOffset);
        }
      },
    };
  }, [isMotionReduced]);
};
