import {
  getNextStepMessage,
  getTicketFields,
  isGuest,
  type Registrant,
} from '@foyer/domain/guestView';
import {buildGuestPageUrl} from '@foyer/domain/links';
import {
  formatCount,
  formatPartyName,
  type Event,
  type Notification,
  type NotificationType,
} from '@foyer/domain/model';
import {formatDate, formatTimeRange} from '@foyer/domain/time';
import {buildCalendarFile} from '../../guestView/calendarFile';
import {renderTicketPng} from '../../guestView/ticketImage';
import {buildPreviewImageUrl} from '../../pages/previewImageUrl';
import type {Email} from '../../services';
import {NOTIFICATION_TEXT} from '../notificationText';
import {
  renderEmailText,
  TICKET_CONTENT_ID,
  type EmailContent,
} from './emailContent';
import {renderEmailHtml} from './renderEmailHtml';

type Attachment = NonNullable<Email['attachments']>[number];
type GuestEmailSource = {
  event: Event;
  registrant: Registrant;
  publicBaseUrl: string;
};

/** These carry the calendar file, and the ticket if the guest holds one. */
const ATTENDANCE_TYPES: readonly NotificationType[] = [
  'registration',
  'ticket',
  'reminder',
  'guestLink',
  'eventChanged',
];

const ACTION_LABELS: Partial<Record<NotificationType, string>> = {
  message: 'Reply to the host',
  invitation: 'Reply to the invitation',
  replyReminder: 'Reply to the invitation',
};

function describeEvent(event: Event): EmailContent['details'] {
  const venueLines = [event.venueName, event.venueAddress ?? ''].filter(
    Boolean,
  );
  return [
    {caption: 'Event', lines: [event.title]},
    {
      caption: 'When',
      lines: [
        formatDate(event.startAt, event.timeZone),
        formatTimeRange(event),
      ],
    },
    ...(venueLines.length > 0 ? [{caption: 'Where', lines: venueLines}] : []),
  ];
}

function renderEmail(content: EmailContent, to: Email['to']): Email {
  return {
    to,
    subject: content.subject,
    text: renderEmailText(content),
    html: renderEmailHtml(content),
  };
}

/** A `cid:` part, because Gmail hides `data:` images. */
async function buildTicketAttachment(
  eventId: string,
  ticketCode: string,
): Promise<Attachment> {
  const content = await renderTicketPng(eventId, ticketCode);
  return {
    filename: 'ticket.png',
    content,
    contentType: 'image/png',
    cid: TICKET_CONTENT_ID,
  };
}

export async function buildGuestEmail(
  {type, title, body}: Notification,
  to: Email['to'],
  {event, registrant, publicBaseUrl}: GuestEmailSource,
): Promise<Email> {
  const attendee =
    isGuest(registrant) &&
    registrant.replyStatus !== 'notComing' &&
    ATTENDANCE_TYPES.includes(type)
      ? registrant
      : null;
  const ticket = attendee?.ticketCode
    ? {partyName: formatPartyName(attendee), fields: getTicketFields(attendee)}
    : null;
  const isMessage = type === 'message';

  const attachments: Attachment[] = [];
  if (attendee?.ticketCode) {
    attachments.push(
      await buildTicketAttachment(event.id, attendee.ticketCode),
    );
  }
  if (attendee) {
    const {fileName, content, mimeType} = buildCalendarFile(
      event,
      publicBaseUrl,
    );
    attachments.push({
      filename: fileName,
      content,
      contentType: `${mimeType}; charset=utf-8`,
    });
  }

  const content: EmailContent = {
    subject: title,
    imageUrl: isMessage ? null : buildPreviewImageUrl(publicBaseUrl, event),
    heading: NOTIFICATION_TEXT[type].heading,
    paragraphs: [
      `Hi ${registrant.name},`,
      isMessage ? `${event.hostedBy ?? 'The host'} wrote to you:` : body,
      ...(type === 'registration' && !ticket
        ? [getNextStepMessage(event)]
        : []),
    ],
    quote: isMessage ? body : null,
    ticket,
    details: [
      ...describeEvent(event),
      ...(registrant.partySize > 1 && !ticket && !isMessage
        ? [
            {
              caption: 'Party',
              lines: [formatCount(registrant.partySize, 'person', 'people')],
            },
          ]
        : []),
    ],
    action: {
      label: ACTION_LABELS[type] ?? 'Open your guest page',
      url:
        buildGuestPageUrl(publicBaseUrl, registrant.accessToken) +
        (isMessage ? '#compose' : ''),
    },
    footnote:
      'The link in this email is yours alone, so please don’t forward it. To reach the host or change your plans, use your guest page; replies to this email aren’t read.',
  };
  const senderName = event.hostedBy ? `${event.hostedBy} via Foyer` : 'Foyer';
  return {...renderEmail(content, to), senderName, attachments};
}

/** An email without a guest page: one to the host, or the notice of a cancelled event. */
export function buildNoticeEmail(
  {type, title, body, recipientRole}: Notification,
  to: Email['to'],
  event: Event | null,
): Email {
  const isMessage = type === 'message';
  const isForHost = recipientRole === 'host';
  return renderEmail(
    {
      subject: title,
      imageUrl: null,
      heading: title,
      paragraphs: isMessage ? [] : [body],
      quote: isMessage ? body : null,
      ticket: null,
      details: event ? describeEvent(event) : [],
      action: null,
      footnote: isForHost
        ? 'Open Foyer on your phone to follow up. This came by email because no notification reached the app.'
        : 'You received this because you were on the guest list or the waitlist.',
    },
    to,
  );
}
