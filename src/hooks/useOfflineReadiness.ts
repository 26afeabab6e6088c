import {useAppSelector} from '../store/hooks';

/** The time as of which the event's roster is stored on this phone; null if it is not. */
export function useOfflineReadiness(
  eventId: string,
): {updatedAt: number} | null {
  const updatedAt = useAppSelector(state => state.rosters.savedAt[eventId]);
  return updatedAt === undefined ? null : {updatedAt};
}
