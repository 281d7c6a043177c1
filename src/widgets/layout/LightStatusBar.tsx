import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

import { useSplitLayout } from '../../features/navigation/useSplitLayout';

/** For a screen that is dark under the status bar. A pane of the split layout never is. */
export const LightStatusBar = () => {
  const isFocused = useIsFocused();
  const { isSplit } = useSplitLayout();
  return isFocused && !isSplit ? <StatusBar barStyle="light-content" /> : null;
};
