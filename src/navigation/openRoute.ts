import {StackActions} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';
import {navigationRef} from './navigationRef';
import type {RouteName, RouteParams} from './routes';

/**
 * Opens a route over whichever screen is current. `navigate` would give a current screen
 * of the same `name` the new `params`, and so move a draft into another guest's thread.
 */
export function openRoute<Name extends RouteName>(
  name: Name,
  params: RouteParams[Name],
): void {
  const currentRoute = navigationRef.getCurrentRoute();
  if (
    currentRoute?.name !== name ||
    !shallowEqual(currentRoute.params, params)
  ) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}
