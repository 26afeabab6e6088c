import {listUnsentTickets} from '@foyer/domain/admission';
import Send from 'lucide-react-native/icons/send';
import {Button, SwitchRow} from '../../../components';
import type {GuestData} from '../../Guests/useGuestData';
import {useTicketActions} from '../../Seating/editing/useTicketActions';

export function HoldTicketsControls({
  event,
  roster,
  isDisabled,
}: GuestData & {isDisabled: boolean}) {
  const {holdTickets, sendTickets, endHold, isPending} = useTicketActions(
    event.id,
  );
  const unsentCount = listUnsentTickets(
    event,
    roster.guests,
    roster.seatsByGuestId,
  ).length;
  const releaseTickets = () =>
    unsentCount > 0 ? sendTickets(unsentCount) : endHold();

  return (
    <>
      <SwitchRow
        label="Hold tickets"
        description="Plan in private. Guests see “Awaiting seat” until you send the tickets."
        value={event.ticketsHeld}
        isDisabled={isDisabled || isPending}
        onChange={isHeld => (isHeld ? holdTickets() : releaseTickets())}
      />
      {unsentCount > 0 && (
        <Button
          label={`${event.ticketsHeld ? 'Send tickets' : 'Send updated tickets'} (${unsentCount})`}
          icon={Send}
          variant="tinted"
          isLoading={isPending}
          isDisabled={isDisabled}
          onPress={releaseTickets}
        />
      )}
    </>
  );
}
