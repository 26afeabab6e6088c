import {canReceiveNotifications} from '@foyer/domain/admission';
import {isNotArrived, REMINDER_INTERVAL_MINUTES} from '@foyer/domain/checkIn';
import {paths, type CollectionPath} from '@foyer/domain/model';
import type {OperationOutput, ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {MINUTE_MS} from '@foyer/domain/time';
import {commitEventChange} from '../eventChanges';
import {deriveId} from '../identifiers';
import {queueGuestNotification} from '../notifications/queueNotification';
import {consumeRateLimit} from '../rateLimits';
import type {Services} from '../services';

type ReminderRecord = {id: string; guestIds: string[]; sentAt: number};

export function sendArrivalReminders(
  {requestId, eventId, guestIds}: ParsedInput<'sendArrivalReminders'>,
  services: Services,
): Promise<OperationOutput<'sendArrivalReminders'>> {
  const recordsPath: CollectionPath<ReminderRecord> = `${paths.event(eventId)}/arrivalReminders`;
  const id = deriveId(requestId, guestIds);

  return commitEventChange(services, eventId, async draft => {
    const records = await draft.list(recordsPath);
    const sentRecord = records.find(record => record.id === id);
    if (sentRecord) {
      return {recipientCount: sentRecord.guestIds.length};
    }

    const guests = await draft.getAll(
      [...new Set(guestIds)].map(guestId => paths.guest(eventId, guestId)),
    );
    const reachableGuests = guests
      .filter(guest => guest !== null)
      .filter(guest => isNotArrived(guest) && canReceiveNotifications(guest));
    if (reachableGuests.length === 0) {
      throw new RefusalError('no_recipients');
    }
    const recentRecords = records.filter(
      ({sentAt}) => draft.now - sentAt < REMINDER_INTERVAL_MINUTES * MINUTE_MS,
    );
    const remindedIds = new Set(
      recentRecords.flatMap(record => record.guestIds),
    );
    const recipients = reachableGuests.filter(
      guest => !remindedIds.has(guest.id),
    );
    if (recipients.length === 0) {
      throw new RefusalError('already_reminded', {
        minutes: REMINDER_INTERVAL_MINUTES,
      });
    }

    if (recipients.length > 1) {
      await consumeRateLimit(draft, 'arrivalReminders');
    }
    recipients.forEach(guest =>
      queueGuestNotification(draft, guest, {type: 'reminder'}),
    );
    draft.set<ReminderRecord>(`${recordsPath}/${id}`, {
      id,
      guestIds: recipients.map(guest => guest.id),
      sentAt: draft.now,
    });
    return {recipientCount: recipients.length};
  });
}
