import {canReceiveNotifications} from '@foyer/domain/admission';
import {formatCount, type Guest} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import {useState} from 'react';
import {createRequestId} from '../../../api/requests';
import {Button, Notice, Sheet, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';

const MAX_LISTED_NAME_COUNT = 12;

type Props = {eventId: string; guests: readonly Guest[]; onClose: () => void};

function formatNames(guests: readonly Guest[]): string {
  const names = guests
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map(guest => guest.name)
    .join(', ');
  const unlistedCount = guests.length - MAX_LISTED_NAME_COUNT;
  return unlistedCount > 0 ? `${names} and ${unlistedCount} more` : names;
}

/** Open while mounted. A retry repeats the same request, so nobody is reminded twice. */
export function ReminderSheet({eventId, guests, onClose}: Props) {
  const toast = useToast();
  const {run, isPending} = useOperation('sendArrivalReminders');
  const [requestId] = useState(createRequestId);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const recipients = guests.filter(canReceiveNotifications);
  const unreachableGuests = guests.filter(
    guest => !canReceiveNotifications(guest),
  );

  async function sendReminders() {
    setErrorMessage(null);
    try {
      const {recipientCount} = await run({
        requestId,
        eventId,
        guestIds: recipients.map(guest => guest.id),
      });
      const skippedNote =
        recipientCount < recipients.length
          ? ' The others have arrived or were just reminded.'
          : '';
      toast.showSuccess(
        `Reminder sent to ${formatCount(recipientCount, 'guest')}.${skippedNote}`,
      );
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Sheet
      isVisible
      title="Send a reminder"
      subtitle="By email and in the app"
      onClose={onClose}
      footer={
        recipients.length > 0 && (
          <Button
            label={`Remind ${formatCount(recipients.length, 'guest')}`}
            isLoading={isPending}
            onPress={sendReminders}
          />
        )
      }>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {recipients.length > 0 && (
        <Notice
          tone="success"
          icon={BellRing}
          title={`Reaches ${formatCount(recipients.length, 'guest')}`}
          message={formatNames(recipients)}
        />
      )}
      {unreachableGuests.length > 0 && (
        <Notice
          tone="neutral"
          icon={BellOff}
          title={`Can’t reach ${formatCount(unreachableGuests.length, 'guest')} with no email address`}
          message={formatNames(unreachableGuests)}
        />
      )}
    </Sheet>
  );
}
