/** What an email says. The HTML part and the text part are both rendered from it. */
export type EmailContent = {
  subject: string;
  imageUrl: string | null;
  heading: string;
  paragraphs: string[];
  /** Text that a host or a guest wrote. */
  quote: string | null;
  ticket: {
    partyName: string;
    fields: {caption: string; value: string}[];
  } | null;
  details: {caption: string; lines: string[]}[];
  action: {label: string; url: string} | null;
  footnote: string;
};

export const TICKET_CONTENT_ID = 'ticket@foyer';

export function renderEmailText({
  heading,
  paragraphs,
  quote,
  ticket,
  details,
  action,
  footnote,
}: EmailContent): string {
  const ticketLines = ticket && [
    `Ticket: ${ticket.partyName}`,
    ...ticket.fields.map(({caption, value}) => `${caption}: ${value}`),
    'The QR code is attached.',
  ];
  return [
    heading,
    ...paragraphs,
    quote?.replace(/^/gm, '> '),
    ticketLines?.join('\n'),
    details
      .map(({caption, lines}) => `${caption}: ${lines.join(', ')}`)
      .join('\n'),
    action && `${action.label}:\n${action.url}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');
}
