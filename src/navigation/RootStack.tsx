import type {Role} from '@foyer/domain/model';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import {accountScreens} from '../screens/Account';
import {doorScreens} from '../screens/Door';
import {eventScreens} from '../screens/Events';
import {fileScreens} from '../screens/Files';
import {guestsScreens} from '../screens/Guests';
import {guestSideScreens} from '../screens/GuestSide';
import {messageScreens} from '../screens/Messages';
import {notificationScreens} from '../screens/Notifications';
import {optionsScreens} from '../screens/Options';
import {seatingScreens} from '../screens/Seating';
import type {RouteName, RouteParams, Screens} from './routes';
import {ScreenLayout} from './ScreenLayout';

const Stack = createNativeStackNavigator<RouteParams>();

const screens: Required<Screens> = {
  ...accountScreens,
  ...doorScreens,
  ...eventScreens,
  ...fileScreens,
  ...guestsScreens,
  ...guestSideScreens,
  ...messageScreens,
  ...notificationScreens,
  ...optionsScreens,
  ...seatingScreens,
};

const SIGNED_OUT_ROUTES: RouteName[] = ['Welcome', 'Registration', 'GuestLink'];
const SIGNED_IN_ROUTES = (Object.keys(screens) as RouteName[]).filter(
  name => name !== 'Welcome',
);
const HOME_ROUTES = {host: 'HostHome', guest: 'GuestHome'} as const;

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back by default, not only one from the edge.
  fullScreenGestureEnabled: false,
};

function renderScreenLayout({children}: {children: ReactNode}) {
  return <ScreenLayout>{children}</ScreenLayout>;
}

/** `role` is null while signed out. Each change of `role` resets the stack to its first screen. */
export function RootStack({role}: {role: Role | null}) {
  const routeNames = role
    ? [...new Set([HOME_ROUTES[role], ...SIGNED_IN_ROUTES])]
    : SIGNED_OUT_ROUTES;
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}>
      <Stack.Group navigationKey={role ?? 'signedOut'}>
        {routeNames.map(name => (
          <Stack.Screen
            key={name}
            name={name}
            component={screens[name] as ComponentType}
          />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
