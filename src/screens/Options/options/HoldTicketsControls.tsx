import {listUnsentTickets} from '@foyer/domain/admission';
import Send from 'lucide-react-native/icons/send';
import {Button, SwitchRow, useToast} from '../../../components';
import {useOperation} from '../../../hooks/useOperation';
import type {GuestData} from '../../Guests/useGuestData';
import {useSendTickets} from '../useSendTickets';

export function HoldTicketsControls({
  event,
  roster,
  isDisabled,
}: GuestData & {isDisabled: boolean}) {
  const toast = useToast();
  const hold = useOperation('holdTickets');
  const unsentCount = listUnsentTickets(
    event,
    roster.guests,
    roster.seatsByGuestId,
  ).length;
  const {sendTickets, isSending} = useSendTickets(event.id, unsentCount);

  return (
    <>
      <SwitchRow
        label="Hold tickets"
        description="Plan in private. Guests see “Awaiting seat” until you send the tickets."
        value={event.ticketsHeld || hold.isPending}
        isDisabled={isDisabled || hold.isPending || isSending}
        onChange={isHeld =>
          isHeld
            ? hold.run({eventId: event.id}).catch(toast.showError)
            : sendTickets()
        }
      />
      {unsentCount > 0 && (
        <Button
          label={`${event.ticketsHeld ? 'Send tickets' : 'Send updated tickets'} (${unsentCount})`}
          icon={Send}
          variant="tinted"
          isLoading={isSending}
          isDisabled={isDisabled}
          onPress={sendTickets}
        />
      )}
    </>
  );
}
