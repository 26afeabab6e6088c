import {buildFileName} from '@foyer/domain/files';
import type {Event} from '@foyer/domain/model';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import {useRef} from 'react';
import {View} from 'react-native';
import {
  Button,
  ButtonRow,
  createThemedStyles,
  QrCode,
  Sheet,
  Text,
  useIsCompact,
  useToast,
  type QrCodeHandle,
} from '../../../components';
import type {OutgoingFile} from '../../../device';
import {useDevice} from '../../../services';
import {useRegistrationLink} from './useRegistrationLink';

/** Also the size of the exported image, times the screen's pixel ratio. */
const QR_SIZE = 272;

export function RegistrationQrSheet({
  event,
  onClose,
}: {
  event: Event;
  onClose: () => void;
}) {
  const styles = useStyles();
  const {sharing} = useDevice();
  const toast = useToast();
  const {url, openLink} = useRegistrationLink(event);
  const isCompact = useIsCompact();
  const qrRef = useRef<QrCodeHandle>(null);

  function exportImage(sendFile: (file: OutgoingFile) => Promise<void>) {
    qrRef.current
      ?.exportPng()
      .then(base64 =>
        sendFile({
          name: buildFileName(`${event.title} QR`, 'png'),
          mimeType: 'image/png',
          content: {base64},
        }),
      )
      .catch(toast.showError);
  }

  async function saveImage(file: OutgoingFile) {
    if (await sharing.saveFile(file)) {
      toast.showSuccess('QR code saved');
    }
  }

  return (
    <Sheet
      isVisible
      title="Scan to register"
      subtitle={event.title}
      onClose={onClose}>
      <View style={styles.qrFrame}>
        <QrCode
          ref={qrRef}
          value={url}
          size={QR_SIZE}
          label="Registration QR code"
        />
      </View>
      <Text variant="small" colour="textSecondary" align="center" selectable>
        {url}
      </Text>
      <ButtonRow
        buttons={[
          {
            label: 'Share QR',
            icon: isCompact ? undefined : Share,
            variant: 'secondary',
            onPress: () => exportImage(file => sharing.shareFile(file)),
          },
          {
            label: 'Save image',
            icon: isCompact ? undefined : Download,
            onPress: () => exportImage(saveImage),
          },
        ]}
      />
      <Button
        label="Open registration page"
        icon={ExternalLink}
        variant="text"
        size="small"
        onPress={openLink}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colours, radii}) => ({
  qrFrame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.card,
  },
}));
