import type {TicketField} from '@foyer/domain/guestView';

/** What an email says. The HTML part and the text part are both rendered from it. */
export type EmailContent = {
  subject: string;
  /** Mail clients show it after the subject in the inbox. */
  preheader: string;
  imageUrl: string | null;
  /** The line above `heading`. */
  overline: string | null;
  heading: string;
  paragraphs: string[];
  /** Text that a host or a guest wrote. */
  quote: string | null;
  details: {caption: string; lines: string[]}[];
  ticket: {partyName: string; fields: TicketField[]} | null;
  action: {label: string; url: string} | null;
  footnote: string;
};

export const TICKET_CONTENT_ID = 'ticket@foyer';

export function renderEmailText({
  overline,
  heading,
  paragraphs,
  quote,
  details,
  ticket,
  action,
  footnote,
}: EmailContent): string {
  const ticketLines = ticket && [
    `Ticket: ${ticket.partyName}`,
    ...ticket.fields.map(({caption, value}) => `${caption}: ${value}`),
    'The QR code is attached.',
  ];
  return [
    overline,
    heading,
    ...paragraphs,
    quote?.replace(/^/gm, '> '),
    details
      .map(({caption, lines}) => `${caption}: ${lines.join(', ')}`)
      .join('\n'),
    ticketLines?.join('\n'),
    action && `${action.label}:\n${action.url}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');
}
