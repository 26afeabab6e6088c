import type {Guest} from '@foyer/domain/model';
import {
  buildSearchIndex,
  filterGuests,
  searchGuests,
  type GuestFilters,
} from '@foyer/domain/search';
import {useCallback, useMemo, useState} from 'react';
import type {Roster} from '../../../hooks/useRoster';

export const NO_GUESTS: Guest[] = [];

export function useGuestSearch(roster: Roster | undefined) {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<GuestFilters>({});

  const index = useMemo(
    () =>
      buildSearchIndex(
        roster
          ? filterGuests(roster.guests, filters, roster.seatsByGuestId)
          : NO_GUESTS,
      ),
    [roster, filters],
  );
  const matches = useMemo(() => searchGuests(index, query), [index, query]);

  const clearSearch = useCallback(() => {
    setQuery('');
    setFilters({});
  }, []);

  return {query, setQuery, filters, setFilters, matches, clearSearch};
}

export type GuestSearch = ReturnType<typeof useGuestSearch>;
