import {canReceiveNotifications} from '@foyer/domain/admission';
import {selectAudience} from '@foyer/domain/messages';
import {collections, paths, type Guest} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import type {EventDraft} from '../eventChanges';
import {commitInChunks} from '../eventChanges/commitInChunks';
import {deriveId} from '../identifiers';
import {consumeRateLimit} from '../rateLimits';
import type {Services} from '../services';
import {appendMessage} from './appendMessage';

// A recipient costs up to 20 KB, and a commit holds at most 10 MiB.
const RECIPIENTS_PER_COMMIT = 300;

async function findPendingRecipients(
  draft: EventDraft,
  guests: Guest[],
  messageId: string,
): Promise<Guest[]> {
  const messages = await draft.getAll(
    guests.map(guest => paths.message(draft.eventId, guest.id, messageId)),
  );
  return guests.filter((_, index) => messages[index] === null);
}

/** The message has one ID in every thread, so a retry reaches only those whom the first attempt missed. */
export function sendAnnouncement(
  {eventId, requestId, audience, body}: ParsedInput<'sendAnnouncement'>,
  services: Services,
) {
  const messageId = deriveId(requestId, audience, body);

  async function selectGuests(draft: EventDraft) {
    const recipients = selectAudience(
      await draft.list(collections.guests(eventId)),
      audience,
    ).filter(canReceiveNotifications);
    if (recipients.length === 0) {
      throw new RefusalError('no_recipients');
    }
    // A retry finds its message in the first chunk, and is not counted again.
    const firstChunk = recipients.slice(0, RECIPIENTS_PER_COMMIT);
    const pendingGuests = await findPendingRecipients(
      draft,
      firstChunk,
      messageId,
    );
    if (pendingGuests.length === firstChunk.length) {
      await consumeRateLimit(draft, 'announcements');
    }
    return {guests: recipients, result: {recipientCount: recipients.length}};
  }

  async function applyChunk(draft: EventDraft, guests: Guest[]) {
    const [pendingGuests] = await Promise.all([
      findPendingRecipients(draft, guests, messageId),
      draft.getAll(guests.map(guest => paths.thread(eventId, guest.id))),
    ]);
    for (const guest of pendingGuests) {
      await appendMessage(draft, guest, {
        id: messageId,
        requestId,
        senderRole: 'host',
        body,
        isAnnouncement: true,
      });
    }
  }

  return commitInChunks(services, eventId, {
    chunkSize: RECIPIENTS_PER_COMMIT,
    selectGuests,
    applyChunk,
  });
}
