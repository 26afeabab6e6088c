import {applyScans} from '@foyer/domain/checkIn';
import type {Guest} from '@foyer/domain/model';
import {compareNames} from '@foyer/domain/search';
import isEqual from 'fast-deep-equal';
import type {
  CollectionChange,
  RosterChange,
  RosterDocuments,
} from '../api/roster';

export const EMPTY_ROSTER_DOCUMENTS: RosterDocuments = {
  guests: [],
  tables: [],
  landmarks: [],
  categories: [],
  revokedTickets: [],
  checkInConflicts: [],
};

type ListRules<T> = {
  getSortName: (document: T) => string;
  merge?: (storedDocument: T, receivedDocument: T) => T;
};

/** Uses binary search, because sorting 10,000 guests again for each new one would block the scanner. */
export function insertByName<T extends {id: string}>(
  sortedDocuments: readonly T[],
  addedDocuments: readonly T[],
  getSortName: (document: T) => string,
): T[] {
  const compareDocuments = (left: T, right: T) =>
    compareNames(getSortName(left), getSortName(right)) ||
    (left.id < right.id ? -1 : 1);
  const documents = [...sortedDocuments];
  let startIndex = 0;
  for (const document of [...addedDocuments].sort(compareDocuments)) {
    let endIndex = documents.length;
    while (startIndex < endIndex) {
      const middleIndex = Math.floor((startIndex + endIndex) / 2);
      if (compareDocuments(documents[middleIndex]!, document) < 0) {
        startIndex = middleIndex + 1;
      } else {
        endIndex = middleIndex;
      }
    }
    documents.splice(startIndex++, 0, document);
  }
  return documents;
}

/** Keeps the identity of each unchanged document, and of `storedDocuments` if none changed. */
function applyCollectionChange<T extends {id: string}>(
  storedDocuments: T[],
  change: CollectionChange<T> | undefined,
  {getSortName, merge = (_stored, received) => received}: ListRules<T>,
): T[] {
  if (!change) {
    return storedDocuments;
  }
  const receivedById = new Map(
    change.documents.map(document => [document.id, document]),
  );
  const removedIds = new Set(change.removedIds);
  const documents: T[] = [];
  let isChanged = false;

  for (const stored of storedDocuments) {
    const received = receivedById.get(stored.id);
    if (received && getSortName(received) !== getSortName(stored)) {
      receivedById.set(stored.id, merge(stored, received));
    } else if (received) {
      receivedById.delete(stored.id);
      const merged = merge(stored, received);
      const isSame = isEqual(stored, merged);
      documents.push(isSame ? stored : merged);
      isChanged ||= !isSame;
    } else if (change.isComplete || removedIds.has(stored.id)) {
      isChanged = true;
    } else {
      documents.push(stored);
    }
  }

  if (receivedById.size > 0) {
    return insertByName(documents, [...receivedById.values()], getSortName);
  }
  return isChanged ? documents : storedDocuments;
}

// A snapshot can predate a check-in that the server has already confirmed to this phone.
function mergeGuest(storedGuest: Guest, receivedGuest: Guest): Guest {
  return applyScans(receivedGuest, storedGuest.scans);
}

export function applyRosterChange(
  stored: RosterDocuments,
  change: RosterChange,
): RosterDocuments {
  const byName = {getSortName: ({name}: {name: string}) => name};
  const byLabel = {getSortName: ({label}: {label: string}) => label};
  const byId = {getSortName: () => ''};
  return {
    guests: applyCollectionChange(stored.guests, change.guests, {
      ...byName,
      merge: mergeGuest,
    }),
    tables: applyCollectionChange(stored.tables, change.tables, byLabel),
    landmarks: applyCollectionChange(
      stored.landmarks,
      change.landmarks,
      byLabel,
    ),
    categories: applyCollectionChange(
      stored.categories,
      change.categories,
      byName,
    ),
    revokedTickets: applyCollectionChange(
      stored.revokedTickets,
      change.revokedTickets,
      byId,
    ),
    checkInConflicts: applyCollectionChange(
      stored.checkInConflicts,
      change.checkInConflicts,
      byId,
    ),
  };
}
