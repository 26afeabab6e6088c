import type {PartyAdditionResult} from '@foyer/domain/admission';
import {MAX_PARTY_SIZE, paths} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {getErrorMessage, RefusalError} from '@foyer/domain/refusals';
import {foldText} from '@foyer/domain/search';
import {commitEventChange, type EventDraft} from '../eventChanges';
import type {OperationContext} from '../operations/context';
import {changeParty} from './changeParty';
import {requireGuest} from './guestRecords';

type Addition = ParsedInput<'addToParties'>['additions'][number];

async function addToParty(
  draft: EventDraft,
  {guestId, name, partySize: addedSize}: Addition,
): Promise<void> {
  const guest = await requireGuest(draft, guestId);
  if (
    [guest.name, ...guest.companionNames].some(
      memberName => foldText(memberName) === foldText(name),
    )
  ) {
    return;
  }
  const partySize = guest.partySize + addedSize;
  if (partySize > MAX_PARTY_SIZE) {
    throw new RefusalError('party_too_large', {maxPartySize: MAX_PARTY_SIZE});
  }
  const existingNames = Array.from(
    {length: guest.partySize - 1},
    (_, index) => guest.companionNames[index] ?? '',
  );
  await changeParty(draft, guest, {
    partySize,
    companionNames: [...existingNames, name],
  });
}

/** A refused addition is reported and does not stop the others. */
export function addToParties(
  {eventId, additions}: ParsedInput<'addToParties'>,
  context: OperationContext,
): Promise<PartyAdditionResult> {
  async function applyAdditions(
    draft: EventDraft,
  ): Promise<PartyAdditionResult> {
    const refusedAdditions: PartyAdditionResult['refusedAdditions'] = [];
    for (const [additionIndex, addition] of additions.entries()) {
      try {
        await addToParty(draft, addition);
      } catch (error) {
        if (!(error instanceof RefusalError)) {
          throw error;
        }
        refusedAdditions.push({
          additionIndex,
          reason: error.reason,
          message: getErrorMessage(error),
        });
      }
    }
    return {
      addedCount: additions.length - refusedAdditions.length,
      refusedAdditions,
    };
  }

  return commitEventChange(context, eventId, applyAdditions, {
    prefetch: additions.map(({guestId}) => paths.guest(eventId, guestId)),
  });
}
