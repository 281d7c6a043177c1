import {
  createNavigatorFactory,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  type TypedNavigator,
  useNavigationBuilder,
} from '@react-navigation/native';
import {
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  type NativeStackNavigatorProps,
  type NativeStackTypeBag,
  NativeStackView,
} from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';

import { isListRoute, type StackParamList } from '../../features/navigation/routes';
import { useSplitLayout } from '../../features/navigation/useSplitLayout';
import { EmptyPaneScreen } from '../../screens/medication/EmptyPaneScreen';
import { useTheme } from '../../shared/theme/ThemeContext';
import { CoveredEdges } from '../../shared/ui/CoveredEdges';

type StackState = StackNavigationState<ParamListBase>;

const SplitStackNavigator = (props: NativeStackNavigatorProps) => {
  const { colors } = useTheme();
  const { isSplit, hasRail } = useSplitLayout();
  const { state, describe, descriptors, navigation, render } = useNavigationBuilder<
    StackState,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);

  const renderStack = (routes: StackState['routes']) => (
    <NativeStackView
      state={{ ...state, routes, index: routes.length - 1 }}
      navigation={navigation}
      descriptors={descriptors}
      describe={describe}
    />
  );
  const detailRoutes = state.routes.filter(route => !isListRoute(route));
  const tabBarEdge = hasRail ? 'left' : 'bottom';

  // The first pane has one position in the tree in both layouts, so lists keep their state.
  return render(
    <View style={styles.panes}>
      <View style={isSplit ? [styles.listPane, { borderColor: colors.border }] : styles.fullPane}>
        <CoveredEdges edges={isSplit ? [tabBarEdge, 'right'] : []}>
          {renderStack(isSplit ? state.routes.filter(isListRoute) : state.routes)}
        </CoveredEdges>
      </View>
      {isSplit && (
        <View testID="detail-pane" style={styles.fullPane}>
          <CoveredEdges edges={[tabBarEdge, 'left']}>
            {detailRoutes.length > 0 ? renderStack(detailRoutes) : <EmptyPaneScreen />}
          </CoveredEdges>
        </View>
      )}
    </View>,
  );
};

/**
 * A native stack that shows its list routes and its detail routes side by side on a wide window.
 * Both layouts share one navigation state, so rotation and split screen keep the selection.
 */
export const SplitStack: TypedNavigator<NativeStackTypeBag<StackParamList, undefined>> =
  createNavigatorFactory(SplitStackNavigator)();

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: '44%', maxWidth: 400, borderRightWidth: 1 },
  fullPane: { flex: 1 },
});
