import {paths, type Guest} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {createSecret} from '../identifiers';
import {deleteAccountNotifications} from '../notifications/guestNotifications';
import {queueGuestNotification} from '../notifications/queueNotification';
import type {OperationContext} from '../operations/context';
import {consumeRateLimit} from '../rateLimits';
import {queueTicket, replaceTicketCode} from '../tickets';
import {changeParty} from './changeParty';
import {
  assertEmailUnclaimed,
  claimCredentials,
  releaseCredentials,
} from './credentials';
import {assertCategoryExists, requireGuest, setGuestNote} from './guestRecords';
import {readGuests} from './readGuests';
import {validateAnswers} from './validateAnswers';
import {admitFromWaitlist} from './waitlist';

/** The old address loses its link, ticket code and account. A first address replaces nobody, so they stay. */
async function changeEmail(
  draft: EventDraft,
  guest: Guest,
  email: string | null,
): Promise<void> {
  await assertEmailUnclaimed(draft, email);
  await consumeRateLimit(draft, 'hostEnteredEmails', {
    amount: email === null ? 0 : 1,
  });
  const fields: Partial<Guest> = {email, lastEmailStatus: null};
  if (guest.email !== null) {
    await releaseCredentials(draft, guest);
    replaceTicketCode(draft, guest);
    Object.assign(fields, {accessToken: createSecret(), userId: null});
  }
  draft.update(paths.guest(draft.eventId, guest.id), fields);

  const updatedGuest = await requireGuest(draft, guest.id);
  await claimCredentials(draft, updatedGuest);
  if (draft.event.publishedAt === null) {
    return;
  }
  if (updatedGuest.ticketCode !== null) {
    queueTicket(draft, updatedGuest);
  } else if (guest.source === 'self' || guest.invitedAt !== null) {
    queueGuestNotification(draft, updatedGuest, {
      type: guest.replyStatus === 'noReply' ? 'invitation' : 'guestLink',
    });
  }
}

/** Returns the ID of the account that the update unlinked, if any. */
async function applyUpdate(
  draft: EventDraft,
  {eventId, guestId, details}: ParsedInput<'updateGuest'>,
): Promise<string | null> {
  const guest = await requireGuest(draft, guestId);
  const {
    name = guest.name,
    email = guest.email,
    phone = guest.phone,
    categoryId = guest.categoryId,
    partySize = guest.partySize,
  } = details;

  await assertCategoryExists(draft, categoryId);
  const answers = validateAnswers(
    draft,
    {partySize, answers: details.answers ?? {}},
    {isHost: true, storedAnswers: guest.answers},
  );
  await changeParty(draft, guest, {
    partySize,
    companionNames: details.companionNames,
    answers,
  });
  draft.update(paths.guest(eventId, guestId), {name, phone, categoryId});

  if (
    name !== guest.name &&
    (await draft.get(paths.thread(eventId, guestId)))
  ) {
    draft.update(paths.thread(eventId, guestId), {guestName: name});
  }
  if (email !== guest.email) {
    await changeEmail(draft, await requireGuest(draft, guestId), email);
  }
  if (details.note !== undefined) {
    setGuestNote(draft, guestId, details.note);
  }
  await admitFromWaitlist(draft);
  return (await requireGuest(draft, guestId)).userId === null
    ? guest.userId
    : null;
}

export async function updateGuest(
  input: ParsedInput<'updateGuest'>,
  context: OperationContext,
): Promise<null> {
  const unlinkedUserId = await commitEventChange(
    context,
    input.eventId,
    draft => applyUpdate(draft, input),
    {prefetch: [paths.guest(input.eventId, input.guestId)]},
  );
  if (unlinkedUserId !== null) {
    await deleteAccountNotifications(context.firestore, input, unlinkedUserId);
  }
  return null;
}

/** Skips a guest who has been deleted meanwhile. */
export function setGuestCategory(
  {eventId, guestIds, categoryId}: ParsedInput<'setGuestCategory'>,
  context: OperationContext,
): Promise<null> {
  return commitEventChange(context, eventId, async draft => {
    await assertCategoryExists(draft, categoryId);
    for (const guest of await readGuests(draft, guestIds)) {
      draft.update(paths.guest(eventId, guest.id), {categoryId});
    }
    return null;
  });
}
