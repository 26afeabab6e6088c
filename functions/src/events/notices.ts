import {selectAudience} from '@foyer/domain/messages';
import {collections, paths} from '@foyer/domain/model';
import {readGuests} from '../admission/readGuests';
import type {EventDraft} from '../eventChanges';
import {DEFAULT_CHUNK_SIZE, type Job} from '../jobs';
import {queueGuestNotification} from '../notifications/queueNotification';

/** Every guest who has not declined, and every waiting party. A draft has no recipients. */
export async function listNoticeRecipientIds(
  draft: EventDraft,
): Promise<string[]> {
  if (draft.event.publishedAt === null) {
    return [];
  }
  const [guests, waitlist] = await Promise.all([
    draft.list(collections.guests(draft.eventId)),
    draft.list(collections.waitlist(draft.eventId)),
  ]);
  return [...selectAudience(guests, {type: 'everyone'}), ...waitlist].map(
    ({id}) => id,
  );
}

function createNoticeJob(type: 'eventChanged' | 'eventCancelled'): Job {
  return {
    name: type,
    chunkSize: DEFAULT_CHUNK_SIZE,
    isPartOfDeletion: type === 'eventCancelled',
    async applyChunk(draft, recipientIds) {
      const guests = await readGuests(draft, recipientIds);
      const guestIds = new Set(guests.map(({id}) => id));
      const entries = await draft.getAll(
        recipientIds
          .filter(id => !guestIds.has(id))
          .map(id => paths.waitlistEntry(draft.eventId, id)),
      );
      [...guests, ...entries]
        .filter(recipient => recipient !== null)
        .forEach(recipient => queueGuestNotification(draft, recipient, {type}));
    },
  };
}

export const changeNoticeJob = createNoticeJob('eventChanged');
export const cancellationNoticeJob = createNoticeJob('eventCancelled');
