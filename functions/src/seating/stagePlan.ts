import {isDeepStrictEqual} from 'node:util';
import {
  buildSeatIndex,
  paths,
  type DocumentPath,
  type SeatingTable,
} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges';

/** An unchanged document is the same object in both lists. */
function omitShared<Document>(
  documents: readonly Document[],
  otherDocuments: readonly Document[],
): Document[] {
  const otherSet = new Set(otherDocuments);
  return documents.filter(document => !otherSet.has(document));
}

/** Stages the difference between two lists of documents. */
export function stageDocuments<Document extends {id: string}>(
  draft: EventDraft,
  getPath: (eventId: string, id: string) => DocumentPath<Document>,
  previousDocuments: readonly Document[],
  nextDocuments: readonly Document[],
): void {
  const nextIds = new Set(nextDocuments.map(({id}) => id));
  for (const document of omitShared(nextDocuments, previousDocuments)) {
    draft.set(getPath(draft.eventId, document.id), document);
  }
  for (const {id} of previousDocuments.filter(
    previous => !nextIds.has(previous.id),
  )) {
    draft.delete(getPath(draft.eventId, id));
  }
}

/** Stages the changed tables and the seated count. Returns the guests whose seats or table label changed. */
export function stageTables(
  draft: EventDraft,
  previousTables: readonly SeatingTable[],
  nextTables: readonly SeatingTable[],
): string[] {
  stageDocuments(draft, paths.table, previousTables, nextTables);
  // A party sits at one table, so only the changed tables can hold an affected guest.
  const previousSeats = buildSeatIndex(omitShared(previousTables, nextTables));
  const nextSeats = buildSeatIndex(omitShared(nextTables, previousTables));
  if (nextSeats.size !== previousSeats.size) {
    draft.updateCounters({
      seatedGuestCount:
        draft.counters.seatedGuestCount + nextSeats.size - previousSeats.size,
    });
  }
  return [...new Set([...previousSeats.keys(), ...nextSeats.keys()])].filter(
    guestId =>
      !isDeepStrictEqual(previousSeats.get(guestId), nextSeats.get(guestId)),
  );
}
