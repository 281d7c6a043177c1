import { useWindowDimensions } from 'react-native';

/** Above this system text size, labels no longer fit side by side on a small phone. */
const LARGE_FONT_SCALE = 1.25;

export const useIsLargeText = (): boolean => useWindowDimensions().fontScale > LARGE_FONT_SCALE;
