import {RefusalError} from '@foyer/domain/refusals';
import {useEffect, useMemo} from 'react';
import {useAppDispatch, useAppSelector} from '../store/hooks';
import {selectRoster, type Roster} from '../store/rosterSelectors';
import {
  rosterConnectionReset,
  rosterReleased,
  rosterRetained,
} from '../store/rostersSlice';
import type {Resource} from './resource';
import {useIsOnline} from './useIsOnline';

export type {Roster};

/** An event's guests, seating and categories: live while mounted, and from storage when offline. */
export function useRoster(eventId: string): Resource<Roster> {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const roster = useAppSelector(state => selectRoster(state, eventId));
  const isRestored = useAppSelector(state => state.rosters.isRestored);
  const connection = useAppSelector(state =>
    roster ? undefined : state.rosters.connections[eventId],
  );

  useEffect(() => {
    dispatch(rosterRetained(eventId));
    return () => {
      dispatch(rosterReleased(eventId));
    };
  }, [dispatch, eventId]);

  const isOffline = isRestored && (!isOnline || connection?.status === 'stale');
  const failureReason =
    connection?.status === 'failed' ? connection.reason : null;
  return useMemo(() => {
    if (roster) {
      return {status: 'ready', data: roster};
    }
    if (isOffline) {
      return {status: 'offline'};
    }
    return failureReason
      ? {
          status: 'error',
          error: new RefusalError(failureReason),
          retry: () => dispatch(rosterConnectionReset(eventId)),
        }
      : {status: 'loading'};
  }, [roster, isOffline, failureReason, dispatch, eventId]);
}
