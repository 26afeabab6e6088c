import {buildCalendarFile} from '@foyer/domain/calendar';
import type {Event, Guest} from '@foyer/domain/model';
import {renderTicketPng} from '../../guestView/ticketImage';
import type {Email} from '../../services';
import {TICKET_CONTENT_ID} from './emailContent';

/** The calendar file, after the ticket if the guest holds one. */
export async function buildAttachments(
  event: Event,
  {ticketCode}: Guest,
  publicBaseUrl: string,
): Promise<Email['attachments']> {
  const {fileName, content, mimeType} = buildCalendarFile(event, publicBaseUrl);
  const calendarAttachment = {
    filename: fileName,
    content,
    contentType: `${mimeType}; charset=utf-8`,
  };
  if (ticketCode === null) {
    return [calendarAttachment];
  }
  // A `cid:` part, because Gmail hides `data:` images.
  const ticketAttachment = {
    filename: 'ticket.png',
    content: await renderTicketPng(event.id, ticketCode),
    contentType: 'image/png',
    cid: TICKET_CONTENT_ID,
  };
  return [ticketAttachment, calendarAttachment];
}
