import {needsInvitation, needsReplyReminder} from '@foyer/domain/admission';
import {collections, paths, type Guest} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import type {EventDraft} from '../eventChanges';
import {commitJob, DEFAULT_CHUNK_SIZE, type Job} from '../jobs';
import {queueGuestNotification} from '../notifications/queueNotification';
import type {OperationContext} from '../operations/context';
import {consumeRateLimit} from '../rateLimits';
import {readGuests} from './readGuests';

export const invitationJob: Job = {
  name: 'invitations',
  chunkSize: DEFAULT_CHUNK_SIZE,
  async applyChunk(draft, guestIds) {
    const guests = await readGuests(draft, guestIds);
    for (const guest of guests.filter(needsInvitation)) {
      draft.update(paths.guest(draft.eventId, guest.id), {
        invitedAt: draft.now,
      });
      queueGuestNotification(draft, guest, {type: 'invitation'});
    }
  },
};

export const replyReminderJob: Job = {
  name: 'replyReminders',
  chunkSize: DEFAULT_CHUNK_SIZE,
  async applyChunk(draft, guestIds) {
    const guests = await readGuests(draft, guestIds);
    for (const guest of guests.filter(needsReplyReminder)) {
      queueGuestNotification(draft, guest, {type: 'replyReminder'});
    }
  },
};

async function listRecipientIds(
  draft: EventDraft,
  isRecipient: (guest: Guest) => boolean,
): Promise<string[]> {
  if (draft.event.publishedAt === null) {
    throw new RefusalError('event_not_published');
  }
  const guests = await draft.list(collections.guests(draft.eventId));
  return guests.filter(isRecipient).map(({id}) => id);
}

/** Each guest is invited once, so a repeated request sends nothing. */
export async function sendInvitations(
  {eventId}: ParsedInput<'sendInvitations'>,
  context: OperationContext,
): Promise<{sentCount: number}> {
  const {guestIds} = await commitJob(
    context,
    eventId,
    invitationJob,
    async draft => ({
      guestIds: await listRecipientIds(draft, needsInvitation),
      input: null,
    }),
  );
  return {sentCount: guestIds.length};
}

export async function sendReplyReminders(
  {eventId}: ParsedInput<'sendReplyReminders'>,
  context: OperationContext,
): Promise<{sentCount: number}> {
  async function selectGuests(draft: EventDraft) {
    const guestIds = await listRecipientIds(draft, needsReplyReminder);
    if (guestIds.length === 0) {
      throw new RefusalError('no_recipients');
    }
    await consumeRateLimit(draft, 'replyReminders');
    return {guestIds, input: null};
  }

  const {guestIds} = await commitJob(
    context,
    eventId,
    replyReminderJob,
    selectGuests,
  );
  return {sentCount: guestIds.length};
}
