import {paths} from '@foyer/domain/model';
import {useMemo} from 'react';
import {getResourceData} from '../../hooks/resource';
import {useDocument} from '../../hooks/useSubscription';
import {useAppSelector} from '../../store/hooks';
import {selectRoster} from '../../store/rosterSelectors';
import {countRosterGuests, type GuestCounts} from './guestCounts';

/** The server's counters or, until they load, the counts of the cached roster. Null without either. */
export function useGuestCounts(eventId: string): GuestCounts | null {
  const counters = getResourceData(useDocument(paths.counters(eventId)));
  const roster = useAppSelector(state =>
    counters ? null : selectRoster(state, eventId),
  );
  return useMemo(
    () => counters ?? (roster && countRosterGuests(roster)),
    [counters, roster],
  );
}
