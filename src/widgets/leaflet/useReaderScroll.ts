import { useMemo, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { measureView } from './measureView';
import { scrollOnNextFrame } from './scrollOnNextFrame';

// Enough to show the lines that lead to the hit.
const MAXIMUM_HIT_OFFSET = 180;
const MAXIMUM_HIT_OFFSET_RATIO = 0.6;

type Options = {
  textScale: number;
  onViewportShrink(): void;
};

/** Controls the reader's scroll view. `contentRef` must be its first child. */
export const useReaderScroll = ({ textScale, onViewportShrink }: Options) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const layout = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0, textScale }).current;
  const isMotionReduced = useReducedMotion();

  const actions = useMemo(() => {
    const scrollToOffset = (y: number, animated = false) =>
      scrollOnNextFrame(scrollViewRef, { y: Math.max(0, y), animated });

    return {
      scrollToOffset,
      async revealSection(section: View) {
        const frame = await measureView(section, contentRef.current);
        if (frame) {
          scrollToOffset(frame.y, !isMotionReduced);
        }
      },
      // Not animated: each keystroke can move the hit by many screens.
      async revealHit(locator: View) {
        const frame = await measureView(locator, contentRef.current);
        if (frame) {
          const hitOffset = Math.min(
            layout.viewportHeight * MAXIMUM_HIT_OFFSET_RATIO,
            MAXIMUM_HIT_OFFSET,
          );
          scrollToOffset(frame.y + frame.height - hitOffset);
        }
      },
    };
  }, [isMotionReduced, layout]);

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll({ nativeEvent }) {
      layout.offset = nativeEvent.contentOffset.y;
      layout.contentHeight = nativeEvent.contentSize.height;
    },
    onLayout({ nativeEvent }) {
      if (nativeEvent.layout.height < layout.viewportHeight) {
        onViewportShrink();
      }
      layout.viewportHeight = nativeEvent.layout.height;
    },
    // Keeps about the same passage on screen when the text size changes.
    onContentSizeChange(_width, height) {
      if (textScale !== layout.textScale && layout.offset > 0) {
        actions.scrollToOffset((layout.offset * height) / layout.contentHeight);
      }
      layout.textScale = textScale;
      layout.contentHeight = height;
    },
  };

  return { ...actions, scrollViewRef, contentRef, scrollViewProps };
};
