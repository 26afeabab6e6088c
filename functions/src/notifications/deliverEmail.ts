import {isGuest, type Registrant} from '@foyer/domain/guestView';
import {
  paths,
  type Notification,
  type NotificationType,
} from '@foyer/domain/model';
import {readDocument} from '../documents';
import {readRegistrant} from '../guestView/readRegistrant';
import type {Email} from '../services';
import type {DeliveryContext} from './deliveryContext';
import {buildGuestEmail, buildNoticeEmail} from './emails/buildEmail';
import {recordDelivery, recordStatus} from './recordDelivery';

/** During an SMTP outage, what an email says can stop being true. */
function isObsolete(type: NotificationType, registrant: Registrant): boolean {
  if (!isGuest(registrant)) {
    return false;
  }
  switch (type) {
    case 'waitlist':
      return true;
    case 'ticket':
      return registrant.ticketCode === null;
    case 'registration':
    case 'reminder':
      return registrant.replyStatus === 'notComing';
    case 'replyReminder':
      return registrant.replyStatus !== 'noReply';
    default:
      return false;
  }
}

/** Reads the recipient and the ticket as they are now. Returns null if the email no longer applies. */
async function composeEmail(
  context: DeliveryContext,
  notification: Notification,
): Promise<Email | null> {
  const {firestore, event} = context;
  const {detachedRecipient, recipientRole, guestId, type} = notification;
  if (detachedRecipient !== null) {
    return buildNoticeEmail(notification, detachedRecipient, null);
  }
  if (event === null) {
    return null;
  }
  if (recipientRole === 'host') {
    const host = await readDocument(firestore, paths.user(event.hostId));
    return (
      host &&
      buildNoticeEmail(
        notification,
        {name: host.name, address: host.email},
        event,
      )
    );
  }

  const registrant =
    guestId === null
      ? null
      : await readRegistrant(firestore, event.id, guestId);
  if (!registrant?.email) {
    return null;
  }
  return isObsolete(type, registrant)
    ? null
    : buildGuestEmail(
        notification,
        {name: registrant.name, address: registrant.email},
        {event, registrant, publicBaseUrl: context.config.publicBaseUrl},
      );
}

async function sendEmail(context: DeliveryContext, notification: Notification) {
  try {
    const email = await composeEmail(context, notification);
    return email === null ? 'obsolete' : await context.emailSender.send(email);
  } catch (error) {
    await recordDelivery(context, notification, 'queued');
    throw error;
  }
}

/** Throws on a transient failure, after releasing the lease. */
export async function deliverEmail(
  context: DeliveryContext,
  notification: Notification,
): Promise<void> {
  const result = await sendEmail(context, notification);
  if (result === 'obsolete') {
    await recordStatus(context, notification, 'failed');
  } else {
    await recordDelivery(
      context,
      notification,
      result === 'sent' ? 'sent' : 'failed',
    );
  }
}
