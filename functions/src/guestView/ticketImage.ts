import {buildTicketPayload} from '@foyer/domain/checkIn';
import {toBuffer, toString} from 'qrcode';

/** The opaque white margin, in modules, that a decoder needs on a dark page. */
const QUIET_ZONE = 4;

export function renderTicketPng(
  eventId: string,
  ticketCode: string,
): Promise<Buffer> {
  return toBuffer(buildTicketPayload(eventId, ticketCode), {
    margin: QUIET_ZONE,
    scale: 12,
  });
}

export function renderTicketSvg(
  eventId: string,
  ticketCode: string,
): Promise<string> {
  return toString(buildTicketPayload(eventId, ticketCode), {
    margin: QUIET_ZONE,
    type: 'svg',
  });
}
