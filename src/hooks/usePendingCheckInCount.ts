import {
  selectEventEntries,
  selectQueueEntries,
} from '../store/checkInQueueSlice';
import {useAppSelector} from '../store/hooks';

/** The number of guests with unsynced check-ins on this phone, of one event or of all. */
export function usePendingCheckInCount(eventId?: string): number {
  return useAppSelector(
    state =>
      (eventId === undefined
        ? selectQueueEntries(state)
        : Object.keys(selectEventEntries(state, eventId))
      ).length,
  );
}
