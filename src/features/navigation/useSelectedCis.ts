import { useNavigationState } from '@react-navigation/native';

import type { StackParamList } from './routes';
import { useSplitLayout } from './useSplitLayout';

/** Returns the CIS of the medication that the detail pane shows beside the calling list. */
export const useSelectedCis = (): string | undefined => {
  const { isSplit } = useSplitLayout();
  return useNavigationState<StackParamList, string | undefined>(state => {
    const params = state.routes.find(route => route.name === 'Medication')?.params;
    return isSplit && params && 'cis' in params ? params.cis : undefined;
  });
};
