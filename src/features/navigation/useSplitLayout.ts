import { useWindowDimensions } from 'react-native';

import { metrics } from '../../shared/theme/metrics';

export const useSplitLayout = () => {
  const { width, height } = useWindowDimensions();
  const isSplit = width >= metrics.splitLayoutMinWidth;
  return { isSplit, hasRail: isSplit && width > height };
};
