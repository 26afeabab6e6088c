import {needsInvitation, needsReplyReminder} from '@foyer/domain/admission';
import {collections, paths, type Guest} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {commitInChunks} from '../eventChanges/commitInChunks';
import {queueGuestNotification} from '../notifications/queueNotification';
import type {OperationContext} from '../operations/context';
import {consumeRateLimit} from '../rateLimits';

const INVITATIONS_PER_COMMIT = 2000;

async function listRecipients(
  draft: EventDraft,
  isRecipient: (guest: Guest) => boolean,
): Promise<Guest[]> {
  if (draft.event.publishedAt === null) {
    throw new RefusalError('event_not_published');
  }
  return (await draft.list(collections.guests(draft.eventId))).filter(
    isRecipient,
  );
}

/** Each guest is invited once, so a repeated request sends nothing. */
export function sendInvitations(
  {eventId}: ParsedInput<'sendInvitations'>,
  context: OperationContext,
): Promise<{sentCount: number}> {
  return commitInChunks(context, eventId, {
    chunkSize: INVITATIONS_PER_COMMIT,
    async selectGuests(draft) {
      const guests = await listRecipients(draft, needsInvitation);
      return {guests, result: {sentCount: guests.length}};
    },
    applyChunk(draft, guests) {
      for (const guest of guests.filter(needsInvitation)) {
        draft.update(paths.guest(eventId, guest.id), {invitedAt: draft.now});
        queueGuestNotification(draft, guest, {type: 'invitation'});
      }
    },
  });
}

export function sendReplyReminders(
  {eventId}: ParsedInput<'sendReplyReminders'>,
  context: OperationContext,
): Promise<{sentCount: number}> {
  return commitEventChange(context, eventId, async draft => {
    const guests = await listRecipients(draft, needsReplyReminder);
    if (guests.length === 0) {
      throw new RefusalError('no_recipients');
    }
    await consumeRateLimit(draft, 'replyReminders');
    guests.forEach(guest =>
      queueGuestNotification(draft, guest, {type: 'replyReminder'}),
    );
    return {sentCount: guests.length};
  });
}
