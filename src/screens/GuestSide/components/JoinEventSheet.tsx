import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {useState} from 'react';
import {Button, Sheet, Stack, TextField} from '../../../components';
import {useAppNavigation} from '../../../navigation/routes';
import {useDevice} from '../../../services';
import {useOpenLink} from '../useOpenLink';

const INVALID_LINK_MESSAGE =
  'That isn’t a Foyer link. Copy the whole link and try again.';

export function JoinEventSheet({onClose}: {onClose: () => void}) {
  const navigation = useAppNavigation();
  const {clipboard} = useDevice();
  const openLink = useOpenLink('push');
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function submitLink(linkText: string) {
    setText(linkText);
    if (openLink(linkText)) {
      onClose();
    } else {
      setError(
        linkText.trim() === ''
          ? 'Copy the link from your invitation first.'
          : INVALID_LINK_MESSAGE,
      );
    }
  }

  function openScanner() {
    onClose();
    navigation.navigate('LinkScanner');
  }

  return (
    <Sheet
      isVisible
      title="Join an event"
      subtitle="Use the host’s link or QR code."
      onClose={onClose}>
      <Stack gap="lg">
        <TextField
          label="Registration link"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          value={text}
          error={error}
          onChangeText={value => {
            setText(value);
            setError(null);
          }}
          onSubmitEditing={() => submitLink(text)}
        />
        {text === '' ? (
          <Button
            label="Paste link"
            icon={ClipboardPaste}
            onPress={() =>
              clipboard.getText().then(submitLink, () => submitLink(''))
            }
          />
        ) : (
          <Button label="Open link" onPress={() => submitLink(text)} />
        )}
        <Button
          label="Scan a QR code"
          icon={ScanLine}
          variant="secondary"
          onPress={openScanner}
        />
      </Stack>
    </Sheet>
  );
}
