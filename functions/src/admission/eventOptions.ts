import {collections} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {mergeQuestions, type QuestionInput} from '@foyer/domain/questions';
import type {EventDraft} from '../eventChanges';
import {commitJob, DEFAULT_CHUNK_SIZE, type Job} from '../jobs';
import type {OperationContext} from '../operations/context';
import {syncTickets} from '../tickets';
import {readGuests} from './readGuests';

/** The tables keep their guests, so switching back restores the plan. */
export const seatingModeJob: Job = {
  name: 'seatingMode',
  chunkSize: DEFAULT_CHUNK_SIZE,
  async applyChunk(draft, guestIds) {
    // A guest who has not replied gets the ticket email on confirming.
    const comingIds = (await readGuests(draft, guestIds))
      .filter(({replyStatus}) => replyStatus === 'coming')
      .map(({id}) => id);
    await syncTickets(draft, comingIds, {notify: true});
    await syncTickets(draft, guestIds, {notify: false});
  },
};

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

export async function updateEventOptions(
  {
    eventId,
    seatingMode,
    questions,
    ...options
  }: ParsedInput<'updateEventOptions'>,
  context: OperationContext,
): Promise<null> {
  await commitJob(context, eventId, seatingModeJob, async draft => {
    const {
      maxPartySize = draft.event.maxPartySize,
      waitlistEnabled = draft.event.waitlistEnabled,
    } = options;
    draft.updateEvent({maxPartySize, waitlistEnabled});
    if (questions !== undefined) {
      await changeQuestions(draft, questions);
    }
    if (seatingMode === undefined || seatingMode === draft.event.seatingMode) {
      return {guestIds: [], input: null};
    }
    draft.updateEvent({seatingMode, ticketsHeld: false});
    const guests = await draft.list(collections.guests(eventId));
    return {guestIds: guests.map(({id}) => id), input: null};
  });
  return null;
}
