import type {CheckInCounts} from '@foyer/domain/checkIn';
import {getEventStatus} from '@foyer/domain/events';
import {useIsFocused} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {pollCheckInCounts} from '../api/checkIns';
import {getCorrectedTime} from '../store/clockSlice';
import {selectHostEvent} from '../store/eventsSlice';
import {useAppSelector} from '../store/hooks';
import {
  getRosterCounts,
  selectIsRosterLive,
  selectRoster,
} from '../store/rosterSelectors';
import {getResourceData, type Resource} from './resource';
import {useIsOnline} from './useIsOnline';
import {useSubscription, type Subscribe} from './useSubscription';

/**
 * Never downloads guests. A roster that is already live supplies the counts; otherwise count queries
 * do, on focus and, while the event is live, every 10 s.
 */
export function useCheckInCounts(eventId: string): Resource<CheckInCounts> {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isRosterLive = useAppSelector(state =>
    selectIsRosterLive(state, eventId),
  );
  const rosterCounts = useAppSelector(state => {
    const roster = selectRoster(state, eventId);
    return roster && getRosterCounts(roster);
  });
  const isEventLive = useAppSelector(state => {
    const event = selectHostEvent(state, eventId);
    return (
      event !== undefined &&
      getEventStatus(event, getCorrectedTime(state)) === 'live'
    );
  });

  const subscribe = useCallback<Subscribe<CheckInCounts>>(
    (backend, observer) =>
      pollCheckInCounts(backend, eventId, observer, {isRepeated: isEventLive}),
    [eventId, isEventLive],
  );
  const queriedCounts = useSubscription(
    isFocused && isOnline && !isRosterLive ? subscribe : null,
  );

  // A screen stays visible while it loses focus, so its counts must not fall back to loading.
  const [lastResult, setLastResult] = useState<{
    eventId: string;
    counts: CheckInCounts;
  } | null>(null);
  const currentCounts =
    isRosterLive || !isOnline ? rosterCounts : getResourceData(queriedCounts);
  if (currentCounts && currentCounts !== lastResult?.counts) {
    setLastResult({eventId, counts: currentCounts});
  }
  const counts =
    currentCounts ??
    (lastResult?.eventId === eventId ? lastResult.counts : rosterCounts);
  return counts ? {status: 'ready', data: counts} : queriedCounts;
}
