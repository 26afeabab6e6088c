import type {Event, Guest, SeatLocation} from '../model';

export function canReceiveNotifications({
  email,
  userId,
}: Pick<Guest, 'email' | 'userId'>): boolean {
  return email !== null || userId !== null;
}

/** "Send invitations (N)" reaches these guests. */
export function needsInvitation(guest: Guest): boolean {
  return (
    guest.replyStatus === 'noReply' &&
    guest.email !== null &&
    guest.invitedAt === null
  );
}

export function needsReplyReminder(guest: Guest): boolean {
  return (
    guest.replyStatus === 'noReply' &&
    guest.email !== null &&
    guest.invitedAt !== null
  );
}

export function isSameSeat(
  first: SeatLocation | null,
  second: SeatLocation | null,
): boolean {
  return (
    first?.tableLabel === second?.tableLabel &&
    first?.tableId === second?.tableId &&
    first?.seatIndexes.join() === second?.seatIndexes.join()
  );
}

/** "Send tickets (N)" counts these guests: seated without a ticket, or moved since their last ticket email. */
export function listUnsentTickets(
  event: Pick<Event, 'seatingMode'>,
  guests: readonly Guest[],
  seatsByGuestId: ReadonlyMap<string, SeatLocation>,
): Guest[] {
  return guests.filter(guest => {
    const seat = seatsByGuestId.get(guest.id);
    if (event.seatingMode === 'open' || seat === undefined) {
      return false;
    }
    return (
      guest.ticketCode === null ||
      (canReceiveNotifications(guest) && !isSameSeat(seat, guest.emailedSeat))
    );
  });
}
