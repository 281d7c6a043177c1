import { CommonActions, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { isListRoute, type RouteName, type StackParamList } from './routes';
import { useAppNavigation } from './useAppNavigation';

export type RouteTarget = {
  [Name in RouteName]: StackParamList[Name] extends undefined
    ? { name: Name; params?: undefined }
    : { name: Name; params: StackParamList[Name] };
}[RouteName];

/**
 * Returns a function that opens a route directly above the calling screen. On a phone this is a
 * push. In the split layout, a list stays usable beside the detail pane, so the target replaces
 * whatever that pane shows. A second tap does not open the target twice.
 */
export const useOpenRoute = () => {
  const navigation = useAppNavigation();
  const { key: callerKey } = useRoute();

  return useCallback(
    (target: RouteTarget) =>
      navigation.dispatch(state => {
        const callerIndex = state.routes.findIndex(route => route.key === callerKey);
        // A native callback can outlive its screen. Without the caller, the stack would lose its root.
        if (callerIndex === -1) {
          return CommonActions.reset(state);
        }
        const routesUpToCaller = state.routes.slice(0, callerIndex + 1);
        // List routes precede all detail routes, and each occurs once.
        const keptRoutes = isListRoute(target)
          ? routesUpToCaller.filter(route => isListRoute(route) && route.name !== target.name)
          : routesUpToCaller;
        return CommonActions.reset({
          ...state,
          index: keptRoutes.length,
          routes: [...keptRoutes, target],
        });
      }),
    [navigation, callerKey],
  );
};
