import {signInSchema} from '@foyer/domain/accounts';
import {zodResolver} from '@hookform/resolvers/zod';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TicketX from 'lucide-react-native/icons/ticket-x';
import UserX from 'lucide-react-native/icons/user-x';
import {useForm} from 'react-hook-form';
import {reauthenticate} from '../../api/auth';
import {
  getAuthErrorMessage,
  isInvalidCredentialError,
} from '../../api/authErrors';
import {
  Button,
  Card,
  FormTextField,
  ListRow,
  OfflineNotice,
  Screen,
  Text,
  useToast,
} from '../../components';
import {getResourceData} from '../../hooks/resource';
import {useHostEvents} from '../../hooks/useHostEvents';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOperationCaller} from '../../hooks/useOperation';
import {useBackend} from '../../services';
import {useAppStore} from '../../store/hooks';
import {signOutDeletedAccount} from '../../sync/startProfileSync';

const passwordSchema = signInSchema.pick({password: true});

export function DeleteAccountScreen() {
  const backend = useBackend();
  const store = useAppStore();
  const isOnline = useIsOnline();
  const toast = useToast();
  const callOperation = useOperationCaller();
  const eventCount = getResourceData(useHostEvents())?.length ?? 0;
  const {control, handleSubmit, setError, formState} = useForm({
    resolver: zodResolver(passwordSchema),
    defaultValues: {password: ''},
  });

  const submitForm = handleSubmit(async ({password}) => {
    try {
      await reauthenticate(backend, password);
      await callOperation('deleteAccount', {});
      await signOutDeletedAccount({store, backend});
    } catch (error) {
      if (isInvalidCredentialError(error)) {
        setError('password', {message: 'That isn’t your password'});
      } else {
        // The screen is already gone if the failure came after the profile was removed.
        toast.showError(getAuthErrorMessage(error));
      }
    }
  });

  return (
    <Screen
      title="Delete account"
      footer={
        <>
          {/* In the footer, the field's error stays visible on a small screen. */}
          <FormTextField
            control={control}
            name="password"
            label="Password"
            kind="password"
            placeholder="Confirm it’s you"
          />
          <Button
            label="Delete my account"
            variant="danger"
            isLoading={formState.isSubmitting}
            isDisabled={!isOnline}
            onPress={submitForm}
          />
        </>
      }>
      {!isOnline && (
        <OfflineNotice message="You’re offline. Connect to delete your account." />
      )}
      <Text role="heading" variant="title">
        This can’t be undone
      </Text>
      <Text colour="textSecondary">Deleting your account removes:</Text>
      <Card>
        <ListRow
          variant="plain"
          icon={UserX}
          title="Your profile"
          subtitle="Your name, email, phone and notifications"
        />
        {eventCount > 0 && (
          <ListRow
            variant="plain"
            icon={CalendarX}
            title={
              eventCount === 1 ? 'Your event' : `Your ${eventCount} events`
            }
            subtitle="With all guests, tickets, files and messages. Links stop working."
          />
        )}
        <ListRow
          variant="plain"
          icon={TicketX}
          title="Your registrations"
          subtitle="Your tickets and your messages to hosts"
        />
      </Card>
    </Screen>
  );
}
