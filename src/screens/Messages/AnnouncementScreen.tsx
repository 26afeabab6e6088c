import {canReceiveNotifications} from '@foyer/domain/admission';
import {
  messageBodySchema,
  selectAudience,
  type Audience,
} from '@foyer/domain/messages';
import {formatCount} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import Megaphone from 'lucide-react-native/icons/megaphone';
import {useState} from 'react';
import {createRequestId} from '../../api/requests';
import {
  Button,
  Notice,
  OfflineNotice,
  ReadOnlyNotice,
  ResourceView,
  Screen,
  TextField,
  useConfirm,
  useToast,
} from '../../components';
import {useDiscardWarning} from '../../hooks/useDiscardWarning';
import {useIsEventReadOnly} from '../../hooks/useEvent';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOperation} from '../../hooks/useOperation';
import {useRoster} from '../../hooks/useRoster';
import type {ScreenProps} from '../../navigation/routes';
import {AudiencePicker} from './AudiencePicker';

export function AnnouncementScreen({
  navigation,
  route,
}: ScreenProps<'Announcement'>) {
  const {eventId} = route.params;
  const toast = useToast();
  const confirm = useConfirm();
  const resource = useRoster(eventId);
  const isReadOnly = useIsEventReadOnly(eventId);
  const isOnline = useIsOnline();
  const sending = useOperation('sendAnnouncement');
  const [requestId] = useState(createRequestId);
  const [audience, setAudience] = useState<Audience>({type: 'everyone'});
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string>();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const allowLeaving = useDiscardWarning(text.trim() !== '');

  const guests = resource.status === 'ready' ? resource.data.guests : [];
  const recipientCount = selectAudience(guests, audience).filter(
    canReceiveNotifications,
  ).length;
  const recipientLabel = formatCount(recipientCount, 'guest');

  async function sendAnnouncement() {
    const {data: body, error: validationError} =
      messageBodySchema.safeParse(text);
    setFieldError(validationError?.issues[0]?.message);
    setFailureMessage(null);
    if (
      body === undefined ||
      !(await confirm({
        title: `Send to ${recipientLabel}?`,
        message: 'An announcement can’t be taken back.',
        confirmLabel: 'Send',
      }))
    ) {
      return;
    }
    try {
      const result = await sending.run({requestId, eventId, audience, body});
      toast.showSuccess(
        `Sent to ${formatCount(result.recipientCount, 'guest')}`,
      );
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setFailureMessage(getErrorMessage(error));
    }
  }

  return (
    <Screen
      title="Announcement"
      footer={
        resource.status === 'ready' &&
        !isReadOnly && (
          <Button
            label={`Send to ${recipientLabel}`}
            icon={Megaphone}
            isLoading={sending.isPending}
            isDisabled={recipientCount === 0 || !isOnline}
            onPress={sendAnnouncement}
          />
        )
      }>
      <ResourceView resource={resource}>
        {roster => (
          <>
            {isReadOnly && <ReadOnlyNotice />}
            {!isOnline && (
              <OfflineNotice message="You’re offline. You can send this when you’re back." />
            )}
            {failureMessage && (
              <Notice tone="danger" message={failureMessage} />
            )}
            <AudiencePicker
              roster={roster}
              audience={audience}
              onChange={setAudience}
            />
            <TextField
              multiline
              label="Message"
              placeholder="The shuttle leaves the hotel at 16:15."
              hint="Each guest gets it in their own conversation, so replies stay private."
              editable={!isReadOnly}
              value={text}
              error={fieldError}
              onChangeText={setText}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
