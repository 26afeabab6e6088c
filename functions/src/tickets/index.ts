import {canReceiveNotifications, isSameSeat} from '@foyer/domain/admission';
import {
  buildSeatIndex,
  collections,
  paths,
  type Guest,
  type SeatLocation,
} from '@foyer/domain/model';
import {readGuests} from '../admission/readGuests';
import type {EventDraft} from '../eventChanges';
import {createSecret} from '../identifiers';
import {queueGuestNotification} from '../notifications/queueNotification';

/** `notify` emails a newly issued ticket. A move sends nothing, and a draft's tickets are sent on publishing. */
type SyncOptions = {notify: boolean};

function updateTicket(
  draft: EventDraft,
  guest: Guest,
  fields: Partial<Guest>,
): Guest {
  draft.update(paths.guest(draft.eventId, guest.id), fields);
  return {...guest, ...fields};
}

function issueTicket(
  draft: EventDraft,
  guest: Guest,
  seat: SeatLocation | null,
): Guest {
  return updateTicket(draft, guest, {
    ticketCode: createSecret(),
    ticketIssuedAt: draft.now,
    seat,
    emailedSeat: null,
  });
}

/** The code is recorded, so that the door can tell a revoked ticket from an unknown one. */
export function revokeTicket(draft: EventDraft, guest: Guest): void {
  if (guest.ticketCode === null) {
    return;
  }
  draft.set(paths.revokedTicket(draft.eventId, guest.ticketCode), {
    id: guest.ticketCode,
    guestId: guest.id,
    guestName: guest.name,
    revokedAt: draft.now,
  });
  updateTicket(draft, guest, {
    ticketCode: null,
    ticketIssuedAt: null,
    seat: null,
    emailedSeat: null,
  });
}

/** Gives an existing ticket a new code, also while tickets are held. */
export function replaceTicketCode(draft: EventDraft, guest: Guest): void {
  if (guest.ticketCode !== null) {
    revokeTicket(draft, guest);
    issueTicket(draft, guest, guest.seat);
  }
}

export function queueTicket(
  draft: EventDraft,
  guest: Guest,
  body?: string,
): void {
  if (canReceiveNotifications(guest)) {
    queueGuestNotification(
      draft,
      updateTicket(draft, guest, {emailedSeat: guest.seat}),
      {type: 'ticket', body},
    );
  }
}

export async function readSeatIndex(
  draft: EventDraft,
): Promise<Map<string, SeatLocation>> {
  return draft.event.seatingMode === 'open'
    ? new Map()
    : buildSeatIndex(await draft.list(collections.tables(draft.eventId)));
}

/** Makes each guest's ticket agree with their seats, their reply and the seating mode. Skips deleted guests. */
export async function syncTickets(
  draft: EventDraft,
  guestIds: readonly string[],
  {notify}: SyncOptions,
): Promise<void> {
  const {seatingMode, ticketsHeld} = draft.event;
  const [guests, seatsByGuestId] = await Promise.all([
    readGuests(draft, guestIds),
    readSeatIndex(draft),
  ]);
  const isHeld = ticketsHeld && seatingMode === 'assigned';

  for (const guest of guests) {
    const seat = seatsByGuestId.get(guest.id) ?? null;
    const isEligible =
      guest.replyStatus !== 'notComing' &&
      (seatingMode === 'open' || seat !== null);
    if (!isEligible) {
      revokeTicket(draft, guest);
    } else if (!isHeld && guest.ticketCode === null) {
      const ticketHolder = issueTicket(draft, guest, seat);
      if (notify && draft.event.publishedAt !== null) {
        queueTicket(draft, ticketHolder);
      }
    } else if (!isHeld && !isSameSeat(guest.seat, seat)) {
      updateTicket(draft, guest, {seat});
    }
  }
}

export function syncTicket(
  draft: EventDraft,
  guestId: string,
  options: SyncOptions,
): Promise<void> {
  return syncTickets(draft, [guestId], options);
}
