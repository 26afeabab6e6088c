import {useIsFocused} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState, Notice, Screen, Stack} from '../../components';
import {useAppNavigation} from '../../navigation/routes';
import {useDevice} from '../../services';
import {ThemeProvider} from '../../theme';
import {useCamera} from '../Door/scanner/useCamera';
import {Viewfinder} from '../Door/scanner/Viewfinder';
import {useOpenLink} from './useOpenLink';

const TITLE = 'Scan a QR code';

function LinkScanner({
  isActive,
  onError,
}: {
  isActive: boolean;
  onError: () => void;
}) {
  const {camera, haptics} = useDevice();
  const openLink = useOpenLink('replace');
  const hasOpenedLink = useRef(false);
  const [hasForeignCode, setHasForeignCode] = useState(false);

  // Frames keep arriving during the transition to the next screen.
  function handleCode(code: string) {
    if (hasOpenedLink.current) {
      return;
    }
    hasOpenedLink.current = openLink(code);
    setHasForeignCode(!hasOpenedLink.current);
    if (hasOpenedLink.current) {
      haptics.trigger('success');
    }
  }

  const footer = hasForeignCode ? (
    <Notice tone="danger" message="That isn’t a Foyer registration code." />
  ) : (
    <Notice tone="neutral" message="Point the camera at the code." />
  );
  return (
    <Screen title={TITLE} layout="bleed" footer={footer}>
      <camera.ScannerView
        isActive={isActive}
        isTorchOn={false}
        onCode={handleCode}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <Stack justify="center" isFlexible>
        <Viewfinder />
      </Stack>
    </Screen>
  );
}

export function LinkScannerScreen() {
  const navigation = useAppNavigation();
  const {links} = useDevice();
  const isFocused = useIsFocused();
  const {status, isForeground, reportError, requestPermission} = useCamera();
  const pasteAction = {label: 'Use a link instead', onPress: navigation.goBack};
  const needsAccess = {
    title: 'Allow the camera',
    message: 'Foyer needs it to read the event’s QR code. Nothing is recorded.',
    secondaryAction: pasteAction,
  };
  const canRequest = {
    ...needsAccess,
    action: {label: 'Allow camera', onPress: requestPermission},
  };
  const explanations = {
    notAsked: canRequest,
    denied: canRequest,
    blocked: {
      ...needsAccess,
      action: {label: 'Open settings', onPress: () => links.openSettings()},
    },
    noCamera: {title: 'This device has no camera', action: pasteAction},
    failed: {
      title: 'The camera didn’t start',
      action: {label: 'Try again', onPress: requestPermission},
      secondaryAction: pasteAction,
    },
  };

  return (
    <ThemeProvider scheme="dark">
      {status === 'granted' ? (
        <LinkScanner
          isActive={isFocused && isForeground}
          onError={reportError}
        />
      ) : (
        <Screen title={TITLE}>
          {status !== 'checking' && (
            <EmptyState illustration="camera" {...explanations[status]} />
          )}
        </Screen>
      )}
    </ThemeProvider>
  );
}
