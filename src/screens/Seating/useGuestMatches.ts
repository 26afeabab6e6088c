import type {Guest} from '@foyer/domain/model';
import {buildSearchIndex, searchGuests} from '@foyer/domain/search';
import {useDeferredValue, useMemo} from 'react';

/** Builds the index only once there is a query, since the guest list changes with every drop. */
export function useGuestMatches(guests: Guest[], query: string): Guest[] {
  const deferredQuery = useDeferredValue(query.trim());
  const hasQuery = deferredQuery !== '';
  const index = useMemo(
    () => (hasQuery ? buildSearchIndex(guests) : null),
    [guests, hasQuery],
  );
  return useMemo(
    () => (index ? searchGuests(index, deferredQuery) : guests),
    [guests, index, deferredQuery],
  );
}
