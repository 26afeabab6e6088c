import {collections, type SeatingMode} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {mergeQuestions, type QuestionInput} from '@foyer/domain/questions';
import {commitEventChange, type EventDraft} from '../eventChanges';
import type {OperationContext} from '../operations/context';
import {syncTickets} from '../tickets';

/** The tables keep their guests, so switching back restores the plan. */
async function changeSeatingMode(
  draft: EventDraft,
  seatingMode: SeatingMode,
): Promise<void> {
  draft.updateEvent({seatingMode, ticketsHeld: false});
  const guests = await draft.list(collections.guests(draft.eventId));
  // A guest who has not replied gets the ticket on confirming.
  const comingIds = guests
    .filter(({replyStatus}) => replyStatus === 'coming')
    .map(({id}) => id);
  await syncTickets(draft, comingIds, {notify: true});
  await syncTickets(
    draft,
    guests.map(({id}) => id),
    {notify: false},
  );
}

async function changeQuestions(
  draft: EventDraft,
  questions: readonly QuestionInput[],
): Promise<void> {
  const [guests, waitlist] = await Promise.all([
    draft.list(collections.guests(draft.eventId)),
    draft.list(collections.waitlist(draft.eventId)),
  ]);
  draft.updateEvent({
    questions: mergeQuestions(draft.event.questions, questions, [
      ...guests,
      ...waitlist,
    ]),
  });
}

export function updateEventOptions(
  {
    eventId,
    seatingMode,
    questions,
    ...options
  }: ParsedInput<'updateEventOptions'>,
  context: OperationContext,
): Promise<null> {
  return commitEventChange(context, eventId, async draft => {
    const {
      maxPartySize = draft.event.maxPartySize,
      waitlistEnabled = draft.event.waitlistEnabled,
    } = options;
    draft.updateEvent({maxPartySize, waitlistEnabled});
    if (seatingMode !== undefined && seatingMode !== draft.event.seatingMode) {
      await changeSeatingMode(draft, seatingMode);
    }
    if (questions !== undefined) {
      await changeQuestions(draft, questions);
    }
    return null;
  });
}
