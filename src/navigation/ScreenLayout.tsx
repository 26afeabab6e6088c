import {useRoute} from '@react-navigation/native';
import {useCallback, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {OverlayHost} from '../components';
import {ScreenCrashScreen} from './CrashScreens';
import {useAppNavigation, type RouteName} from './routes';

/** iOS's back swipe would compete with a pan of the floor plan. */
const FLOOR_PLAN_ROUTES: string[] = [
  'Seating',
  'GuestSeat',
] satisfies RouteName[];

/** Wraps each screen. An open sheet disables iOS's back swipe, which would discard its input. */
export function ScreenLayout({children}: {children: ReactNode}) {
  const navigation = useAppNavigation();
  const hasFloorPlan = FLOOR_PLAN_ROUTES.includes(useRoute().name);
  const updateBackSwipe = useCallback(
    (hasOverlay: boolean) =>
      navigation.setOptions({gestureEnabled: !hasOverlay && !hasFloorPlan}),
    [navigation, hasFloorPlan],
  );
  return (
    <ErrorBoundary FallbackComponent={ScreenCrashScreen}>
      <OverlayHost onHasOverlayChange={updateBackSwipe}>{children}</OverlayHost>
    </ErrorBoundary>
  );
}
