import {isEventEnded} from '@foyer/domain/events';
import {paths, type Guest, type Party} from '@foyer/domain/model';
import type {OperationOutput, ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {commitEventChange, type EventDraft} from '../eventChanges';
import {createSecret, deriveId} from '../identifiers';
import type {OperationContext} from '../operations/context';
import {consumeRateLimit} from '../rateLimits';
import {issueOpenSeatingTicket} from './confirmations';
import {assertEmailUnclaimed, claimCredentials} from './credentials';
import {
  assertCanAdmit,
  assertCategoryExists,
  insertGuest,
  raiseCapacityFor,
  setGuestNote,
} from './guestRecords';
import {validateAnswers} from './validateAnswers';

/** Stores a guest whom the host entered. Nobody is emailed. */
export async function insertHostEnteredGuest(
  draft: EventDraft,
  fields: Party & Pick<Guest, 'id' | 'categoryId' | 'source'>,
): Promise<void> {
  const guest = {...fields, userId: null, accessToken: createSecret()};
  await consumeRateLimit(draft, 'hostEnteredEmails', {
    amount: guest.email === null ? 0 : 1,
  });
  await claimCredentials(draft, guest);
  insertGuest(draft, {
    ...guest,
    replyStatus: guest.source === 'walkIn' ? 'coming' : 'noReply',
  });
  await issueOpenSeatingTicket(draft, guest.id);
}

export async function addGuest(
  {
    eventId,
    requestId,
    details,
    source,
    arrivedAt,
    raiseCapacity,
  }: ParsedInput<'addGuest'>,
  context: OperationContext,
): Promise<OperationOutput<'addGuest'>> {
  const isWalkIn = source === 'walkIn';
  const guestId = isWalkIn ? requestId : deriveId(requestId, details);
  const guestPath = paths.guest(eventId, guestId);
  const {note, ...fields} = details;

  async function admitGuest(draft: EventDraft): Promise<void> {
    if (await draft.get(guestPath)) {
      return;
    }
    if (
      isEventEnded(
        draft.event,
        isWalkIn ? Math.min(arrivedAt ?? draft.now, draft.now) : draft.now,
      )
    ) {
      throw new RefusalError('event_ended');
    }
    await assertEmailUnclaimed(draft, fields.email);
    if (raiseCapacity) {
      raiseCapacityFor(draft, fields.partySize);
    }
    await assertCanAdmit(draft, fields.partySize);
    await assertCategoryExists(draft, fields.categoryId);
    await insertHostEnteredGuest(draft, {
      ...fields,
      id: guestId,
      source,
      answers: validateAnswers(draft, fields, {isHost: true}),
    });
    if (note !== null) {
      setGuestNote(draft, guestId, note);
    }
  }

  await commitEventChange(context, eventId, admitGuest, {
    prefetch: [guestPath],
    allowEnded: true,
  });
  return {guestId};
}
