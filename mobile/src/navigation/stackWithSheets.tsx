import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
} from '@react-navigation/native';
import type {
  createNativeStackNavigator,
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import { Fragment, type ReactElement } from 'react';
import { isSheet, type RouteParams } from '@/constants/routes';
import { Pages } from './Pages';

/**
 * A stack whose sheet routes are overlays, not native modals. A native modal would lie above the lock screen,
 * and on iOS would turn each page opened from it into another modal.
 */
function StackWithSheets(props: NativeStackNavigatorProps): ReactElement {
  const { state, descriptors, navigation, describe, NavigationContent } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, props);
  const sheets = state.routes.filter(({ name }) => isSheet(name));
  const routes = state.routes.filter((route) => !sheets.includes(route));
  return (
    <NavigationContent>
      <Pages
        state={{ ...state, routes, index: routes.length - 1 }}
        {...{ descriptors, navigation, describe }}
      />
      {sheets.map(({ key }) => (
        <Fragment key={key}>{descriptors[key]!.render()}</Fragment>
      ))}
    </NavigationContent>
  );
}

export const RootStack: ReturnType<typeof createNativeStackNavigator<RouteParams>> =
  createNavigatorFactory(StackWithSheets)();
