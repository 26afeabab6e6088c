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

export function sortByName<T extends {id: string}>(
  documents: T[],
  getSortName: (document: T) => string,
): T[] {
  return documents.sort(
    (left, right) =>
      compareNames(getSortName(left), getSortName(right)) ||
      (left.id < right.id ? -1 : 1),
  );
}

/** Keeps the identity of each unchanged document, and of `storedDocuments` if none changed. */
function applyCollectionChange<T extends {id: string}>(
  storedDocuments: T[],
  change: CollectionChange<T> | undefined,
  {getSortName, merge}: ListRules<T>,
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
  let isSorted = true;

  for (const stored of storedDocuments) {
    const received = receivedById.get(stored.id);
    if (received) {
      receivedById.delete(stored.id);
      const merged = merge?.(stored, received) ?? received;
      const document = isEqual(stored, merged) ? stored : merged;
      documents.push(document);
      isChanged ||= document !== stored;
      isSorted &&= getSortName(document) === getSortName(stored);
    } else if (change.isComplete || removedIds.has(stored.id)) {
      isChanged = true;
    } else {
      documents.push(stored);
    }
  }

  if (receivedById.size > 0 || !isSorted) {
    return sortByName([...documents, ...receivedById.values()], getSortName);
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
