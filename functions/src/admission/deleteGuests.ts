import {collections, paths} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import type {EventDraft} from '../eventChanges';
import {commitJob, type Job} from '../jobs';
import {deleteGuestNotifications} from '../notifications/guestNotifications';
import type {OperationContext} from '../operations/context';
import {usagePaths} from '../rateLimits';
import {releaseSeats} from '../seating/partySeats';
import {revokeTicket} from '../tickets';
import {releaseCredentials} from './credentials';
import {countGuest, setGuestNote} from './guestRecords';
import {readGuests} from './readGuests';
import {admitFromWaitlist} from './waitlist';

/** Above this, one query for a range of threads is faster than one per thread. */
const MAX_THREAD_QUERY_COUNT = 30;

async function deleteThreads(
  draft: EventDraft,
  guestIds: readonly string[],
): Promise<void> {
  const {eventId} = draft;
  const threads = (
    await draft.getAll(guestIds.map(guestId => paths.thread(eventId, guestId)))
  ).filter(thread => thread !== null);
  if (threads.length > MAX_THREAD_QUERY_COUNT) {
    await draft.prefetchMessages(threads.map(({id}) => id));
  }
  await Promise.all(
    threads.map(async thread => {
      const messages = await draft.list(
        collections.messages(eventId, thread.id),
      );
      messages.forEach(message =>
        draft.delete(paths.message(eventId, thread.id, message.id)),
      );
      draft.delete(paths.thread(eventId, thread.id));
    }),
  );
}

async function deleteSeatingRules(
  draft: EventDraft,
  guestIds: ReadonlySet<string>,
): Promise<void> {
  for (const rule of await draft.list(
    collections.seatingRules(draft.eventId),
  )) {
    if (rule.guestIds.some(guestId => guestIds.has(guestId))) {
      draft.delete(paths.seatingRule(draft.eventId, rule.id));
    }
  }
}

/** Removes the guests with everything that refers to them. Skips an unknown ID, so a retry succeeds. */
export async function removeGuests(
  draft: EventDraft,
  guestIds: readonly string[],
): Promise<void> {
  const {eventId} = draft;
  const uniqueIds = new Set(guestIds);
  const [guests] = await Promise.all([
    readGuests(draft, guestIds),
    deleteThreads(draft, [...uniqueIds]),
    deleteSeatingRules(draft, uniqueIds),
  ]);
  await releaseSeats(draft, guestIds);
  for (const guest of guests) {
    await releaseCredentials(draft, guest);
    revokeTicket(draft, guest);
    setGuestNote(draft, guest.id, null);
    draft.delete(usagePaths.guest(eventId, guest.id));
    draft.delete(paths.guest(eventId, guest.id));
    countGuest(draft, guest, -1);
  }
}

export const guestDeletionJob: Job = {
  name: 'guestDeletion',
  // Leaves 50 KB of a commit for each guest's messages.
  chunkSize: 200,
  async applyChunk(draft, guestIds) {
    await removeGuests(draft, guestIds);
    await admitFromWaitlist(draft);
  },
};

export async function deleteGuests(
  {eventId, guestIds}: ParsedInput<'deleteGuests'>,
  context: OperationContext,
): Promise<null> {
  await commitJob(context, eventId, guestDeletionJob, async () => ({
    // Each chunk's threads then form one range.
    guestIds: [...guestIds].sort(),
    input: null,
  }));
  await deleteGuestNotifications(context.firestore, eventId, guestIds);
  return null;
}
