import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {useAccountDeletionToast} from '../hooks/useAccountDeletionToast';
import {useCheckInSyncToast} from '../hooks/useCheckInSyncToast';
import {useSeatingRefusalToast} from '../hooks/useSeatingRefusalToast';
import {useAppSelector} from '../store/hooks';
import {useDevice} from '../services';
import {useTheme} from '../theme';
import {navigationRef} from './navigationRef';
import {openNotification} from './openNotification';
import {RootStack} from './RootStack';
import {useLinkNavigation} from './useLinkNavigation';

/** Handles links and notification presses. Rendered once the navigator is ready. */
function ExternalNavigation({isSignedIn}: {isSignedIn: boolean}) {
  const device = useDevice();
  useLinkNavigation(isSignedIn);

  useEffect(() => {
    device.hideLaunchScreen();
  }, [device]);

  useEffect(
    () =>
      isSignedIn
        ? device.notifications.subscribeToPress(openNotification)
        : undefined,
    [device, isSignedIn],
  );

  return null;
}

export function AppNavigation() {
  const {colours, scheme} = useTheme();
  const isSessionRestored = useAppSelector(state => state.session.isRestored);
  const role = useAppSelector(state => state.session.profile?.role ?? null);
  const [isReady, setIsReady] = useState(false);
  useAccountDeletionToast();
  useCheckInSyncToast();
  useSeatingRefusalToast();

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: {...baseTheme.colors, background: colours.background},
    };
  }, [colours, scheme]);

  if (!isSessionRestored) {
    return null;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <RootStack role={role} />
      {isReady && <ExternalNavigation isSignedIn={role !== null} />}
    </NavigationContainer>
  );
}
