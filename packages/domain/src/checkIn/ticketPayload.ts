export type TicketPayload = {eventId: string; ticketCode: string};

// Both parts become Firestore path segments or query values, so only URL-safe characters are accepted.
const TICKET_PAYLOAD_PATTERN = /^EVT:([\w-]{1,64}):([\w-]{1,64})$/;

/** Returns the text that a ticket's QR code encodes. */
export function buildTicketPayload(
  eventId: string,
  ticketCode: string,
): string {
  return `EVT:${eventId}:${ticketCode}`;
}

/** Returns `null` when `content` is not a ticket payload. */
export function parseTicketPayload(content: string): TicketPayload | null {
  const [, eventId, ticketCode] =
    TICKET_PAYLOAD_PATTERN.exec(content.trim()) ?? [];
  return eventId && ticketCode ? {eventId, ticketCode} : null;
}
