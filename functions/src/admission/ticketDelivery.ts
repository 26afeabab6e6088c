import {
  canReceiveNotifications,
  listUnsentTickets,
} from '@foyer/domain/admission';
import {collections} from '@foyer/domain/model';
import type {OperationOutput, ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {commitJob, DEFAULT_CHUNK_SIZE, type Job} from '../jobs';
import type {OperationContext} from '../operations/context';
import {consumeRateLimit} from '../rateLimits';
import {queueTicket, readSeatIndex, syncTickets} from '../tickets';
import {requireGuest} from './guestRecords';
import {readGuests} from './readGuests';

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

export const ticketDeliveryJob: Job = {
  name: 'ticketDelivery',
  chunkSize: DEFAULT_CHUNK_SIZE,
  async applyChunk(draft, guestIds) {
    // A hold that began after the first chunk stops the delivery.
    if (draft.event.ticketsHeld) {
      return;
    }
    const recipients = listUnsentTickets(
      draft.event,
      await readGuests(draft, guestIds),
      await readSeatIndex(draft),
    );
    await syncTickets(draft, guestIds, {notify: false});
    for (const {id, emailedSeat} of recipients) {
      queueTicket(
        draft,
        await requireGuest(draft, id),
        emailedSeat
          ? 'Your seat has changed. Your QR code stays the same.'
          : undefined,
      );
    }
  },
};

export async function sendTickets(
  {eventId}: ParsedInput<'sendTickets'>,
  context: OperationContext,
): Promise<OperationOutput<'sendTickets'>> {
  async function selectGuests(draft: EventDraft) {
    const [guests, seatsByGuestId] = await Promise.all([
      draft.list(collections.guests(eventId)),
      readSeatIndex(draft),
    ]);
    draft.updateEvent({ticketsHeld: false});
    return {
      // A moved guest who cannot be notified also needs the new seat on the ticket.
      guestIds: guests.map(({id}) => id),
      input: null,
      recipients: listUnsentTickets(draft.event, guests, seatsByGuestId),
    };
  }

  const {recipients} = await commitJob(
    context,
    eventId,
    ticketDeliveryJob,
    selectGuests,
  );
  const sentCount = recipients.filter(canReceiveNotifications).length;
  return {sentCount, unreachableCount: recipients.length - sentCount};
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
