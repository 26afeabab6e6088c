import CameraIcon from 'lucide-react-native/icons/camera';
import {ScrollView} from 'react-native';
import {createThemedStyles, EmptyState} from '../../../components';
import {useDevice} from '../../../services';
import type {CameraStatus} from './useCamera';

const PURPOSE = 'Foyer needs the camera to read the QR code on each ticket.';
const MANUAL_HINT = 'You can still check guests in by name.';

type Props = {
  status: Exclude<CameraStatus, 'granted' | 'checking'>;
  onRequest: () => void;
};

export function CameraExplanation({status, onRequest}: Props) {
  const styles = useStyles();
  const {links} = useDevice();
  const allow = {label: 'Allow camera', icon: CameraIcon, onPress: onRequest};
  const openSettings = {
    label: 'Open settings',
    onPress: () => links.openSettings(),
  };
  const cameraOff = {
    title: 'Camera access is off',
    message: `${PURPOSE} ${MANUAL_HINT}`,
  };
  const content = {
    notAsked: {
      title: 'Scan tickets at the door',
      message: `${PURPOSE} Nothing is recorded.`,
      action: allow,
    },
    denied: {...cameraOff, action: allow, secondaryAction: openSettings},
    blocked: {...cameraOff, action: openSettings},
    noCamera: {
      title: 'This device has no camera',
      message: `Tickets can’t be scanned here. ${MANUAL_HINT}`,
    },
    failed: {
      title: 'The camera didn’t start',
      message: `Another app may be using it. ${MANUAL_HINT}`,
      action: {label: 'Try again', onPress: onRequest},
    },
  }[status];

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState illustration="camera" {...content} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  content: {flexGrow: 1, paddingHorizontal: spacing.gutter},
}));
