import { StackActions, useNavigationState, useRoute } from '@react-navigation/native';

import { isListRoute } from './routes';
import { useAppNavigation } from './useAppNavigation';
import { useSplitLayout } from './useSplitLayout';

/** Returns the calling screen's back action, or undefined when it is the first of its pane. */
export const useBackAction = (): (() => void) | undefined => {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  const { isSplit } = useSplitLayout();
  const isFirstDetailRoute = useNavigationState(
    state => state.routes.find(route => !isListRoute(route))?.key === key,
  );

  // A list route also closes the detail routes that were opened from it.
  const goBack = () =>
    navigation.dispatch(state =>
      StackActions.pop(state.routes.length - state.routes.findIndex(route => route.key === key)),
    );

  return isSplit && isFirstDetailRoute ? undefined : goBack;
};
