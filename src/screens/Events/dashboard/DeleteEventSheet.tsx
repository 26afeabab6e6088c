import {isEventEnded, isTitleConfirmed} from '@foyer/domain/events';
import type {Event} from '@foyer/domain/model';
import {useState} from 'react';
import {
  Button,
  Checkbox,
  Sheet,
  Text,
  TextField,
  useToast,
} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';
import {useAppNavigation} from '../../../navigation/routes';
import {FailureNotice} from '../FailureNotice';

export function DeleteEventSheet({
  event,
  onClose,
}: {
  event: Event;
  onClose: () => void;
}) {
  const navigation = useAppNavigation();
  const toast = useToast();
  const {run, isPending} = useOperation('deleteEvent');
  const [typedTitle, setTypedTitle] = useState('');
  const [notifyGuests, setNotifyGuests] = useState(true);
  const [error, setError] = useState<unknown>(null);
  const canNotifyGuests =
    event.publishedAt !== null && !isEventEnded(event, Date.now());

  function deleteEvent() {
    setError(null);
    run({
      eventId: event.id,
      confirmationTitle: typedTitle,
      notifyGuests: canNotifyGuests && notifyGuests,
    }).then(() => {
      toast.showSuccess('Event deleted');
      if (navigation.isFocused()) {
        navigation.popTo('HostHome');
      }
    }, setError);
  }

  return (
    <Sheet isVisible title="Delete this event?" onClose={onClose}>
      <Text colour="textSecondary">
        Its guests, tickets, files and messages go too, and its link stops
        working. This can’t be undone.
      </Text>
      <TextField
        label="Event title"
        hint={`Type “${event.title}” to confirm.`}
        autoCapitalize="none"
        autoCorrect={false}
        value={typedTitle}
        onChangeText={setTypedTitle}
      />
      {canNotifyGuests && (
        <Checkbox
          label="Tell guests it’s cancelled"
          value={notifyGuests}
          onChange={setNotifyGuests}
        />
      )}
      {error !== null && <FailureNotice error={error} />}
      <Button
        label="Delete event"
        variant="danger"
        isLoading={isPending}
        isDisabled={!isTitleConfirmed(event.title, typedTitle)}
        onPress={deleteEvent}
      />
    </Sheet>
  );
}
