import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** From the top of the rating card to the bottom of its badge. */
const BADGE_BOTTOM = 92;

/** Tracks whether alerts or a long name push the rating below the visible part of the detail. */
export const useRatingPosition = () => {
  const scrollViewRef = useRef<ScrollView>(null);
  const measurements = useRef({ ratingTop: 0, scrollOffset: 0, viewportHeight: Infinity });
  const [isRatingBelowViewport, setIsRatingBelowViewport] = useState(false);
  const isMotionReduced = useReducedMotion();

  const updateMeasurements = (changes: Partial<typeof measurements.current>) => {
    const { ratingTop, scrollOffset, viewportHeight } = Object.assign(
      measurements.current,
      changes,
    );
    setIsRatingBelowViewport(ratingTop + BADGE_BOTTOM > scrollOffset + viewportHeight);
  };

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: 100,
    onLayout: event => updateMeasurements({ viewportHeight: event.nativeEvent.layout.height }),
    onScroll: event => updateMeasurements({ scrollOffset: event.nativeEvent.contentOffset.y }),
  };

  return {
    isRatingBelowViewport,
    scrollViewRef,
    scrollViewProps,
    onRatingLayout: (event: LayoutChangeEvent) =>
      updateMeasurements({ ratingTop: event.nativeEvent.layout.y }),
    scrollToRating: () =>
      scrollViewRef.current?.scrollTo({
        y: measurements.current.ratingTop,
        animated: !isMotionReduced,
      }),
  };
};
