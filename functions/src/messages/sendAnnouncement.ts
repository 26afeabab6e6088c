import {canReceiveNotifications} from '@foyer/domain/admission';
import {selectAudience} from '@foyer/domain/messages';
import {collections, paths, type Message} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {readGuests} from '../admission/readGuests';
import type {EventDraft} from '../eventChanges';
import {deriveId} from '../identifiers';
import {commitJob, type Job} from '../jobs';
import {consumeRateLimit} from '../rateLimits';
import type {Services} from '../services';
import {appendMessage} from './appendMessage';

type Announcement = Pick<Message, 'id' | 'requestId' | 'body'>;

async function findPendingIds(
  draft: EventDraft,
  guestIds: readonly string[],
  messageId: string,
): Promise<string[]> {
  const messages = await draft.getAll(
    guestIds.map(guestId => paths.message(draft.eventId, guestId, messageId)),
  );
  return guestIds.filter((_, index) => messages[index] === null);
}

/** The message has one ID in every thread, so a repeated request skips those who have it. */
export const announcementJob: Job<Announcement> = {
  name: 'announcement',
  // A recipient costs up to 20 KB.
  chunkSize: 300,
  async applyChunk(draft, guestIds, announcement) {
    const [pendingIds] = await Promise.all([
      findPendingIds(draft, guestIds, announcement.id),
      draft.getAll(guestIds.map(id => paths.thread(draft.eventId, id))),
    ]);
    for (const guest of await readGuests(draft, pendingIds)) {
      await appendMessage(draft, guest, {
        ...announcement,
        senderRole: 'host',
        isAnnouncement: true,
      });
    }
  },
};

export async function sendAnnouncement(
  {eventId, requestId, audience, body}: ParsedInput<'sendAnnouncement'>,
  services: Services,
) {
  const id = deriveId(requestId, audience, body);

  async function selectGuests(draft: EventDraft) {
    const guests = await draft.list(collections.guests(eventId));
    const guestIds = selectAudience(guests, audience)
      .filter(canReceiveNotifications)
      .map(guest => guest.id);
    if (guestIds.length === 0) {
      throw new RefusalError('no_recipients');
    }
    // A retry finds its message in the first chunk, and is not counted again.
    const firstChunk = guestIds.slice(0, announcementJob.chunkSize);
    const pendingIds = await findPendingIds(draft, firstChunk, id);
    if (pendingIds.length === firstChunk.length) {
      await consumeRateLimit(draft, 'announcements');
    }
    return {guestIds, input: {id, requestId, body}};
  }

  const {guestIds} = await commitJob(
    services,
    eventId,
    announcementJob,
    selectGuests,
  );
  return {recipientCount: guestIds.length};
}
