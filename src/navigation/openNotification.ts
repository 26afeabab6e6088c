import {openRoute} from './openRoute';

/** A notification document, or the data of a pressed push. */
type NotificationTarget = {
  type?: string;
  recipientRole?: string;
  eventId?: string;
  guestId?: string | null;
};

export function openNotification({
  type,
  recipientRole,
  eventId,
  guestId,
}: NotificationTarget): void {
  if (!eventId || !guestId || type === 'eventCancelled') {
    openRoute('Notifications', undefined);
  } else if (type === 'message') {
    openRoute('Thread', {
      eventId,
      guestId,
      role: recipientRole === 'host' ? 'host' : 'guest',
    });
  } else if (recipientRole !== 'host') {
    openRoute('GuestEvent', {eventId, guestId});
  } else if (type === 'waitlist') {
    openRoute('Waitlist', {eventId});
  } else {
    openRoute('Guests', {eventId, guestId});
  }
}
