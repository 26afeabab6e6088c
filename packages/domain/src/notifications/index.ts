import type {Notification, NotificationType, User} from '../model';

type NotificationKind = Pick<Notification, 'type' | 'recipientRole'>;

const ESSENTIAL_HOST_TYPES: readonly NotificationType[] = [
  'message',
  'cancellation',
];

function isRegistrationAlert({type, recipientRole}: NotificationKind): boolean {
  return recipientRole === 'host' && !ESSENTIAL_HOST_TYPES.includes(type);
}

/** The server and the running app both apply it, since the app displays queued notifications itself. */
export function isPushAllowed(
  user: User,
  notification: NotificationKind,
): boolean {
  return (
    user.pushEnabled &&
    (user.registrationAlertsEnabled || !isRegistrationAlert(notification))
  );
}

/** Every other type is either emailed regardless of the push or, as a registration alert, never. */
export function isEmailFallbackAllowed(
  user: User,
  {type, recipientRole}: NotificationKind,
): boolean {
  return type === 'message'
    ? user.messageEmailsEnabled
    : type === 'cancellation' && recipientRole === 'host';
}
