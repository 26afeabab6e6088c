import {useEffect} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {ScrollView} from 'react-native';
import {createThemedStyles, EmptyState, Screen} from '../components';
import {useDevice} from '../services';

function CrashMessage({resetErrorBoundary}: FallbackProps) {
  return (
    <EmptyState
      illustration="error"
      title="Something went wrong"
      message="Foyer couldn’t show this screen. Everything you’ve saved is safe."
      action={{label: 'Try again', onPress: () => resetErrorBoundary()}}
    />
  );
}

/** Replaces one screen that threw while rendering; the rest of the stack stays usable. */
export function ScreenCrashScreen(props: FallbackProps) {
  return (
    <Screen>
      <CrashMessage {...props} />
    </Screen>
  );
}

/** Replaces the navigator, which `Screen` needs and which normally hides the launch screen. */
export function AppCrashScreen(props: FallbackProps) {
  const device = useDevice();
  const styles = useStyles();

  useEffect(() => {
    device.hideLaunchScreen();
  }, [device]);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <CrashMessage {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colours, spacing}) => ({
  screen: {backgroundColor: colours.background},
  content: {flexGrow: 1, padding: spacing.gutter},
}));
