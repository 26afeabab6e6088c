import {canReceiveNotifications} from '@foyer/domain/admission';
import {
  messageBodySchema,
  selectAudience,
  type Audience,
} from '@foyer/domain/messages';
import {formatCount} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import {zodResolver} from '@hookform/resolvers/zod';
import Megaphone from 'lucide-react-native/icons/megaphone';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {createRequestId} from '../../api/requests';
import {
  Button,
  FormTextField,
  Notice,
  OfflineNotice,
  ReadOnlyNotice,
  ResourceView,
  Screen,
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

const resolver = zodResolver(z.object({body: messageBodySchema}));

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
  const {run: sendAnnouncement, isPending} = useOperation('sendAnnouncement');
  const [requestId] = useState(createRequestId);
  const [audience, setAudience] = useState<Audience>({type: 'everyone'});
  const {control, handleSubmit, setError, formState} = useForm({
    resolver,
    defaultValues: {body: ''},
  });
  const allowLeaving = useDiscardWarning(formState.isDirty);

  const guests = resource.status === 'ready' ? resource.data.guests : [];
  const recipientCount = selectAudience(guests, audience).filter(
    canReceiveNotifications,
  ).length;
  const recipientLabel = formatCount(recipientCount, 'guest');

  const submitForm = handleSubmit(async ({body}) => {
    const isConfirmed = await confirm({
      title: `Send to ${recipientLabel}?`,
      message: 'An announcement can’t be taken back.',
      confirmLabel: 'Send',
    });
    if (!isConfirmed) {
      return;
    }
    try {
      const result = await sendAnnouncement({
        requestId,
        eventId,
        audience,
        body,
      });
      toast.showSuccess(
        `Sent to ${formatCount(result.recipientCount, 'guest')}`,
      );
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      setError('root', {message: getErrorMessage(error)});
    }
  });
  const failureMessage = formState.errors.root?.message;

  return (
    <Screen
      title="Announcement"
      footer={
        resource.status === 'ready' &&
        !isReadOnly && (
          <>
            {' '}
            {!!failureMessage && (
              <Notice tone="danger" message={failureMessage} />
            )}
            <Button
              label={`Send to ${recipientLabel}`}
              icon={Megaphone}
              isLoading={isPending}
              isDisabled={recipientCount === 0 || !isOnline}
              onPress={submitForm}
            />
          </>
        )
      }>
      <ResourceView resource={resource}>
        {roster => (
          <>
            {isReadOnly && <ReadOnlyNotice />}
            {!isOnline && (
              <OfflineNotice message="You’re offline. You can send this when you’re back." />
            )}
            <AudiencePicker
              roster={roster}
              audience={audience}
              onChange={setAudience}
            />
            <FormTextField
              control={control}
              name="body"
              multiline
              label="Message"
              placeholder="The shuttle leaves the hotel at 16:15."
              hint="Each guest gets it in their own conversation, so replies stay private."
              editable={!isReadOnly}
            />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
