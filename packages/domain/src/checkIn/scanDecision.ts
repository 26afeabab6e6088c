import type {Guest, RevokedTicket} from '../model';
import {parseTicketPayload} from './ticketPayload';

export type TicketIndex = {
  guestsByTicketCode: ReadonlyMap<string, Guest>;
  revokedTicketsByCode: ReadonlyMap<string, RevokedTicket>;
};

export type ScanDecision =
  | {type: 'accepted'; guest: Guest}
  | {type: 'alreadyCheckedIn'; guest: Guest}
  | {type: 'revoked'; guestName: string}
  /** A well-formed code of this event that the index lacks; the server may know it. */
  | {type: 'unknown'; ticketCode: string}
  | {type: 'otherEvent'}
  | {type: 'notTicket'};

export function buildTicketIndex(
  guests: readonly Guest[],
  revokedTickets: readonly RevokedTicket[],
): TicketIndex {
  const guestsByTicketCode = new Map<string, Guest>();
  for (const guest of guests) {
    if (guest.ticketCode !== null) {
      guestsByTicketCode.set(guest.ticketCode, guest);
    }
  }
  return {
    guestsByTicketCode,
    revokedTicketsByCode: new Map(
      revokedTickets.map(ticket => [ticket.id, ticket]),
    ),
  };
}

export function decideCheckIn(guest: Guest): ScanDecision {
  return {
    type: guest.checkedInAt === null ? 'accepted' : 'alreadyCheckedIn',
    guest,
  };
}

export function decideScan(
  index: TicketIndex,
  eventId: string,
  content: string,
): ScanDecision {
  const payload = parseTicketPayload(content);
  if (!payload) {
    return {type: 'notTicket'};
  }
  if (payload.eventId !== eventId) {
    return {type: 'otherEvent'};
  }
  // Revocations come first: their listener can be ahead of the guests' listener.
  const revokedTicket = index.revokedTicketsByCode.get(payload.ticketCode);
  if (revokedTicket) {
    return {type: 'revoked', guestName: revokedTicket.guestName};
  }
  const guest = index.guestsByTicketCode.get(payload.ticketCode);
  return guest
    ? decideCheckIn(guest)
    : {type: 'unknown', ticketCode: payload.ticketCode};
}
