import {navigationRef} from './navigationRef';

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
    navigationRef.navigate('Notifications');
  } else if (type === 'message') {
    navigationRef.navigate('Thread', {
      eventId,
      guestId,
      role: recipientRole === 'host' ? 'host' : 'guest',
    });
  } else if (recipientRole !== 'host') {
    navigationRef.navigate('GuestEvent', {eventId, guestId});
  } else if (type === 'waitlist') {
    navigationRef.navigate('Waitlist', {eventId});
  } else {
    navigationRef.navigate('Guests', {eventId, guestId});
  }
}
