import {
  canReceiveNotifications,
  listUnsentTickets,
} from '@foyer/domain/admission';
import {collections} from '@foyer/domain/model';
import type {OperationOutput, ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange} from '../eventChanges';
import type {OperationContext} from '../operations/context';
import {consumeRateLimit} from '../rateLimits';
import {queueTicket, readSeatIndex, syncTickets} from '../tickets';
import {requireGuest} from './guestRecords';

export function holdTickets(
  {eventId}: ParsedInput<'holdTickets'>,
  context: OperationContext,
): Promise<null> {
  return commitEventChange(context, eventId, draft => {
    // Open seating has no plan to hide.
    draft.updateEvent({ticketsHeld: draft.event.seatingMode === 'assigned'});
    return null;
  });
}

export function sendTickets(
  {eventId}: ParsedInput<'sendTickets'>,
  context: OperationContext,
): Promise<OperationOutput<'sendTickets'>> {
  return commitEventChange(context, eventId, async draft => {
    const [guests, seatsByGuestId] = await Promise.all([
      draft.list(collections.guests(eventId)),
      readSeatIndex(draft),
    ]);
    const recipients = listUnsentTickets(draft.event, guests, seatsByGuestId);

    draft.updateEvent({ticketsHeld: false});
    await syncTickets(
      draft,
      guests.map(({id}) => id),
      {notify: false},
    );
    for (const {id, emailedSeat} of recipients) {
      queueTicket(
        draft,
        await requireGuest(draft, id),
        emailedSeat
          ? 'Your seat has changed. Your QR code stays the same.'
          : undefined,
      );
    }
    const sentCount = recipients.filter(canReceiveNotifications).length;
    return {sentCount, unreachableCount: recipients.length - sentCount};
  });
}

export function resendTicket(
  {eventId, guestId}: ParsedInput<'resendTicket'>,
  context: OperationContext,
): Promise<null> {
  return commitEventChange(context, eventId, async draft => {
    const guest = await requireGuest(draft, guestId);
    if (guest.ticketCode === null) {
      throw new RefusalError('guest_has_no_ticket');
    }
    if (!canReceiveNotifications(guest)) {
      throw new RefusalError('guest_has_no_email');
    }
    await consumeRateLimit(draft, 'ticketResends', {guestId});
    queueTicket(draft, guest);
    return null;
  });
}
