import {isDeepStrictEqual} from 'node:util';
import {
  buildSeatIndex,
  paths,
  type DocumentPath,
  type SeatingTable,
} from '@foyer/domain/model';
import type {EventDraft} from '../eventChanges';

/** Stages the difference between two lists of documents. An unchanged document is the same object in both. */
export function stageDocuments<Document extends {id: string}>(
  draft: EventDraft,
  getPath: (eventId: string, id: string) => DocumentPath<Document>,
  previousDocuments: readonly Document[],
  nextDocuments: readonly Document[],
): void {
  const previousSet = new Set(previousDocuments);
  const nextIds = new Set(nextDocuments.map(({id}) => id));
  for (const document of nextDocuments.filter(next => !previousSet.has(next))) {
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
  const previousSeats = buildSeatIndex(previousTables);
  const nextSeats = buildSeatIndex(nextTables);
  if (nextSeats.size !== draft.counters.seatedGuestCount) {
    draft.updateCounters({seatedGuestCount: nextSeats.size});
  }
  return [...new Set([...previousSeats.keys(), ...nextSeats.keys()])].filter(
    guestId =>
      !isDeepStrictEqual(previousSeats.get(guestId), nextSeats.get(guestId)),
  );
}
