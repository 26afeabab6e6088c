import {paths, type Guest, type ReplyStatus} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import type {OperationContext} from '../operations/context';
import {consumeRateLimit, usagePaths} from '../rateLimits';
import {queueTicket} from '../tickets';
import {changeParty} from './changeParty';
import {confirmAttendance, notifyHost} from './confirmations';
import {requireGuest} from './guestRecords';
import {validateAnswers} from './validateAnswers';
import {admitFromWaitlist} from './waitlist';

type Reply = ParsedInput<'setReply'>;

async function assertGuestCanReply(
  draft: EventDraft,
  guest: Guest,
  {replyStatus, partySize = guest.partySize}: Reply,
): Promise<void> {
  if (replyStatus === 'noReply') {
    throw new RefusalError('permission_denied');
  }
  if (partySize > guest.partySize) {
    throw new RefusalError('party_too_large', {maxPartySize: guest.partySize});
  }
  await consumeRateLimit(draft, 'guestReplies', {guestId: guest.id});
}

/** `guest` is the record before the reply. */
async function announceGuestReply(
  draft: EventDraft,
  guest: Guest,
  replyStatus: ReplyStatus,
): Promise<void> {
  if (replyStatus === 'notComing') {
    notifyHost(
      draft,
      'cancellation',
      guest,
      guest.replyStatus === 'coming' ? 'cancelled' : 'can’t come',
    );
    return;
  }
  await confirmAttendance(draft, guest.id);
  notifyHost(
    draft,
    'registration',
    await requireGuest(draft, guest.id),
    'is coming',
  );
}

async function applyReply(
  draft: EventDraft,
  reply: Reply,
  isHost: boolean,
): Promise<null> {
  const guest = await requireGuest(draft, reply.guestId);
  const {replyStatus, companionNames, partySize = guest.partySize} = reply;
  if (!isHost) {
    await assertGuestCanReply(draft, guest, reply);
  }
  const isDeclining = replyStatus === 'notComing';
  if (isDeclining && guest.checkedInAt !== null) {
    throw new RefusalError('guest_checked_in');
  }

  const answers = isDeclining
    ? guest.answers
    : validateAnswers(
        draft,
        {partySize, answers: reply.answers ?? {}},
        {isHost, storedAnswers: guest.answers},
      );
  await changeParty(draft, guest, {
    replyStatus,
    partySize,
    companionNames,
    answers,
  });

  if (replyStatus !== guest.replyStatus && !isHost) {
    await announceGuestReply(draft, guest, replyStatus);
  } else if (
    replyStatus !== guest.replyStatus &&
    replyStatus === 'coming' &&
    draft.event.seatingMode === 'open' &&
    draft.event.publishedAt !== null
  ) {
    queueTicket(draft, await requireGuest(draft, guest.id));
  }
  await admitFromWaitlist(draft);
  return null;
}

/** The web page calls this without a caller, for the guest of an access token. */
export function setReply(
  reply: Reply,
  context: OperationContext,
): Promise<null> {
  const {eventId, guestId} = reply;
  return commitEventChange(
    context,
    eventId,
    draft =>
      applyReply(draft, reply, context.caller?.userId === draft.event.hostId),
    {
      prefetch: [
        paths.guest(eventId, guestId),
        usagePaths.guest(eventId, guestId),
      ],
    },
  );
}
