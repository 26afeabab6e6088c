import {
  canReceiveNotifications,
  listUnsentTickets,
} from '@foyer/domain/admission';
import {collections, type Guest} from '@foyer/domain/model';
import type {OperationOutput, ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {commitInChunks} from '../eventChanges/commitInChunks';
import type {OperationContext} from '../operations/context';
import {consumeRateLimit} from '../rateLimits';
import {queueTicket, readSeatIndex, syncTickets} from '../tickets';
import {requireGuest} from './guestRecords';

const TICKETS_PER_COMMIT = 1000;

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

async function sendTicketChunk(
  draft: EventDraft,
  guests: Guest[],
): Promise<void> {
  const recipients = listUnsentTickets(
    draft.event,
    guests,
    await readSeatIndex(draft),
  );
  await syncTickets(
    draft,
    guests.map(({id}) => id),
    {notify: false},
  );
  for (const {id, emailedSeat} of recipients) {
    const guest = await requireGuest(draft, id);
    // A hold that began after the first chunk issues no ticket.
    if (!draft.event.ticketsHeld) {
      queueTicket(
        draft,
        guest,
        emailedSeat
          ? 'Your seat has changed. Your QR code stays the same.'
          : undefined,
      );
    }
  }
}

export function sendTickets(
  {eventId}: ParsedInput<'sendTickets'>,
  context: OperationContext,
): Promise<OperationOutput<'sendTickets'>> {
  return commitInChunks(context, eventId, {
    chunkSize: TICKETS_PER_COMMIT,
    async selectGuests(draft) {
      const [guests, seatsByGuestId] = await Promise.all([
        draft.list(collections.guests(eventId)),
        readSeatIndex(draft),
      ]);
      const recipients = listUnsentTickets(draft.event, guests, seatsByGuestId);
      const sentCount = recipients.filter(canReceiveNotifications).length;
      draft.updateEvent({ticketsHeld: false});
      return {
        guests,
        result: {sentCount, unreachableCount: recipients.length - sentCount},
      };
    },
    applyChunk: sendTicketChunk,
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
