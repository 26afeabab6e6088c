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
import {buildPreviewImageUrl} from '../../pages/previewImageUrl';
import type {Email} from '../../services';
import {NOTIFICATION_TEXT} from '../notificationText';
import {buildAttachments} from './buildAttachments';
import {renderEmailText, type EmailContent} from './emailContent';
import {renderEmailHtml} from './renderEmailHtml';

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

function listEventDetails(event: Event): EmailContent['details'] {
  const {startAt, timeZone, venueName, venueAddress} = event;
  const venueLines = [venueName, venueAddress ?? ''].filter(Boolean);
  return [
    {
      caption: 'When',
      lines: [formatDate(startAt, timeZone), formatTimeRange(event)],
    },
    ...(venueLines.length > 0 ? [{caption: 'Where', lines: venueLines}] : []),
  ];
}

function listHostAndParty(
  {hostedBy}: Event,
  {partySize}: Registrant,
): EmailContent['details'] {
  const headcount = formatCount(partySize, 'person', 'people');
  return [
    ...(hostedBy ? [{caption: 'Host', lines: [hostedBy]}] : []),
    ...(partySize > 1 ? [{caption: 'Party', lines: [headcount]}] : []),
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
  const bodyWithNextStep =
    type === 'registration' && !ticket
      ? `${body} ${getNextStepMessage(event)}`
      : body;

  const content: EmailContent = {
    subject: title,
    preheader: bodyWithNextStep,
    imageUrl: isMessage ? null : buildPreviewImageUrl(publicBaseUrl, event),
    overline: NOTIFICATION_TEXT[type].heading,
    heading: event.title,
    paragraphs: [
      `Hi ${registrant.name},`,
      isMessage
        ? `${event.hostedBy ?? 'The host'} wrote to you:`
        : bodyWithNextStep,
    ],
    quote: isMessage ? body : null,
    details: isMessage
      ? []
      : [
          ...listEventDetails(event),
          ...(ticket ? [] : listHostAndParty(event, registrant)),
        ],
    ticket,
    action: {
      label: ACTION_LABELS[type] ?? 'Open your guest page',
      url:
        buildGuestPageUrl(publicBaseUrl, registrant.accessToken) +
        (isMessage ? '#compose' : ''),
    },
    footnote:
      'The link in this email is yours alone, so please don’t forward it. To reach the host or change your plans, use your guest page; replies to this email aren’t read.',
  };
  return {
    ...renderEmail(content, to),
    senderName: event.hostedBy ? `${event.hostedBy} via Foyer` : 'Foyer',
    attachments: attendee
      ? await buildAttachments(event, attendee, publicBaseUrl)
      : [],
  };
}

/** An email without a guest page: one to the host, or the notice of a cancelled event. */
export function buildNoticeEmail(
  {type, title, body, recipientRole}: Notification,
  to: Email['to'],
  event: Event | null,
): Email {
  const isMessage = type === 'message';
  return renderEmail(
    {
      subject: title,
      preheader: body,
      imageUrl: null,
      overline: isMessage ? NOTIFICATION_TEXT.message.heading : null,
      heading: title,
      paragraphs: isMessage ? [] : [body],
      quote: isMessage ? body : null,
      details: event ? listEventDetails(event) : [],
      ticket: null,
      action: null,
      footnote:
        recipientRole === 'host'
          ? 'Open Foyer on your phone to follow up. This came by email because no notification reached the app.'
          : 'You received this because you were on the guest list or the waitlist.',
    },
    to,
  );
}
