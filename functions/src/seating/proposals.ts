import {createHash} from 'node:crypto';
import {isEventEnded} from '@foyer/domain/events';
import {collections} from '@foyer/domain/model';
import type {ParsedInput} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {
  applyPlacements,
  buildProposal,
  buildSeatingProblem,
  type ProposalInput,
  type SeatingProposal,
} from '@foyer/domain/seating';
import {readCollection, readEvent} from '../documents';
import type {Services} from '../services';
import {assertAssignedSeating, changeTables} from './changeTables';

function getFingerprint(input: ProposalInput): string {
  return createHash('sha256')
    .update(JSON.stringify(buildSeatingProblem(input)))
    .digest('hex');
}

/** Writes nothing. It runs outside the batcher, so that registrations do not wait for the solver. */
export async function proposeSeating(
  {eventId, seed}: ParsedInput<'proposeSeating'>,
  {firestore, getCurrentTime}: Services,
): Promise<SeatingProposal> {
  const [event, tables, guests, rules] = await Promise.all([
    readEvent(firestore, eventId),
    readCollection(firestore, collections.tables(eventId)),
    readCollection(firestore, collections.guests(eventId)),
    readCollection(firestore, collections.seatingRules(eventId)),
  ]);
  if (isEventEnded(event, getCurrentTime())) {
    throw new RefusalError('event_ended');
  }
  assertAssignedSeating(event);
  const input = {tables, guests, rules};
  return {...buildProposal(input, seed), fingerprint: getFingerprint(input)};
}

export function applySeatingProposal(
  {eventId, fingerprint, placements}: ParsedInput<'applySeatingProposal'>,
  services: Services,
): Promise<null> {
  return changeTables(services, eventId, async (draft, tables) => {
    assertAssignedSeating(draft.event);
    const [guests, rules] = await Promise.all([
      draft.list(collections.guests(eventId)),
      draft.list(collections.seatingRules(eventId)),
    ]);
    const nextTables = applyPlacements(
      tables,
      placements,
      new Map(guests.map(guest => [guest.id, guest])),
    );
    // A retry after a lost response finds its placements applied and the fingerprint changed by them.
    const isRetry = nextTables.every((table, index) => table === tables[index]);
    if (!isRetry && getFingerprint({tables, guests, rules}) !== fingerprint) {
      throw new RefusalError('proposal_stale');
    }
    return nextTables;
  });
}
