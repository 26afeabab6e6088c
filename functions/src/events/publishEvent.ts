import {collections, type Event, type Guest} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {readGuests} from '../admission/readGuests';
import {commitJob, DEFAULT_CHUNK_SIZE, type Job} from '../jobs';
import type {Services} from '../services';
import {queueTicket} from '../tickets';

function hasUnsentTicket({seatingMode}: Event, guest: Guest): boolean {
  // With open seating, a guest who has not replied gets the ticket email on confirming.
  return seatingMode === 'open'
    ? guest.ticketCode !== null && guest.replyStatus === 'coming'
    : guest.seat !== null && guest.emailedSeat === null;
}

/** A draft issues its tickets without emailing them. */
export const draftTicketJob: Job = {
  name: 'draftTickets',
  chunkSize: DEFAULT_CHUNK_SIZE,
  async applyChunk(draft, guestIds) {
    if (!draft.event.ticketsHeld) {
      (await readGuests(draft, guestIds))
        .filter(guest => hasUnsentTicket(draft.event, guest))
        .forEach(guest => queueTicket(draft, guest));
    }
  },
};

export async function publishEvent(
  {eventId}: ParsedInput<'publishEvent'>,
  services: Services,
): Promise<null> {
  await commitJob(services, eventId, draftTicketJob, async draft => {
    if (draft.event.publishedAt !== null) {
      return {guestIds: [], input: null};
    }
    draft.updateEvent({publishedAt: draft.now});
    const guests = await draft.list(collections.guests(eventId));
    return {
      guestIds: guests
        .filter(guest => hasUnsentTicket(draft.event, guest))
        .map(({id}) => id),
      input: null,
    };
  });
  return null;
}
