import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { metrics, pageColumn } from '../theme/metrics';

/** The `contentContainerStyle` of a page's list: a centred column that clears the bottom inset. */
export const usePageContentStyle = (): ViewStyle => {
  const { bottom } = useSafeAreaInsets();
  return { ...pageColumn, flexGrow: 1, paddingBottom: bottom + metrics.cardPadding };
};
