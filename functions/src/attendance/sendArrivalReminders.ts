import {canReceiveNotifications} from '@foyer/domain/admission';
import {isNotArrived, REMINDER_INTERVAL_MINUTES} from '@foyer/domain/checkIn';
import {paths, type CollectionPath} from '@foyer/domain/model';
import type {OperationOutput, ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {MINUTE_MS} from '@foyer/domain/time';
import {readGuests} from '../admission/readGuests';
import type {EventDraft} from '../eventChanges';
import {deriveId} from '../identifiers';
import {commitJob, DEFAULT_CHUNK_SIZE, type Job} from '../jobs';
import {queueGuestNotification} from '../notifications/queueNotification';
import {consumeRateLimit} from '../rateLimits';
import type {Services} from '../services';

type ReminderRecord = {id: string; guestIds: string[]; sentAt: number};

export const arrivalReminderJob: Job = {
  name: 'arrivalReminders',
  dependsOnCheckIns: true,
  chunkSize: DEFAULT_CHUNK_SIZE,
  async applyChunk(draft, guestIds) {
    (await readGuests(draft, guestIds))
      .filter(isNotArrived)
      .forEach(guest =>
        queueGuestNotification(draft, guest, {type: 'reminder'}),
      );
  },
};

async function selectRecipientIds(
  draft: EventDraft,
  guestIds: readonly string[],
  records: readonly ReminderRecord[],
): Promise<string[]> {
  const reachableIds = (await readGuests(draft, guestIds))
    .filter(guest => isNotArrived(guest) && canReceiveNotifications(guest))
    .map(({id}) => id);
  if (reachableIds.length === 0) {
    throw new RefusalError('no_recipients');
  }
  const remindedIds = new Set(
    records
      .filter(
        ({sentAt}) =>
          draft.now - sentAt < REMINDER_INTERVAL_MINUTES * MINUTE_MS,
      )
      .flatMap(record => record.guestIds),
  );
  const recipientIds = reachableIds.filter(id => !remindedIds.has(id));
  if (recipientIds.length === 0) {
    throw new RefusalError('already_reminded', {
      minutes: REMINDER_INTERVAL_MINUTES,
    });
  }
  return recipientIds;
}

export async function sendArrivalReminders(
  {requestId, eventId, guestIds}: ParsedInput<'sendArrivalReminders'>,
  services: Services,
): Promise<OperationOutput<'sendArrivalReminders'>> {
  const recordsPath: CollectionPath<ReminderRecord> = `${paths.event(eventId)}/arrivalReminders`;
  const id = deriveId(requestId, guestIds);

  async function selectGuests(draft: EventDraft) {
    const records = await draft.list(recordsPath);
    const sentRecord = records.find(record => record.id === id);
    if (sentRecord) {
      return {guestIds: [], input: null, record: sentRecord};
    }
    const recipientIds = await selectRecipientIds(draft, guestIds, records);
    if (recipientIds.length > 1) {
      await consumeRateLimit(draft, 'arrivalReminders');
    }
    const record = {id, guestIds: recipientIds, sentAt: draft.now};
    draft.set<ReminderRecord>(`${recordsPath}/${id}`, record);
    return {guestIds: recipientIds, input: null, record};
  }

  const {record} = await commitJob(
    services,
    eventId,
    arrivalReminderJob,
    selectGuests,
  );
  return {recipientCount: record.guestIds.length};
}
