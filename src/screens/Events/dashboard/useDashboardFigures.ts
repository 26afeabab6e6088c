import {needsInvitation} from '@foyer/domain/admission';
import {collections} from '@foyer/domain/model';
import {getResourceData} from '../../../hooks/resource';
import {useCheckInCounts} from '../../../hooks/useCheckInCounts';
import {useCollection} from '../../../hooks/useSubscription';
import {useUnreadMessageCount} from '../../../hooks/useUnreadMessageCount';
import {useAppSelector} from '../../../store/hooks';
import {selectRoster} from '../../../store/rosterSelectors';
import {useGuestCounts} from '../useGuestCounts';

export type DashboardFigures = ReturnType<typeof useDashboardFigures>;

/** Reads counters, count queries and small collections; never downloads the guest list. */
export function useDashboardFigures(eventId: string) {
  const cachedCategoryCount = useAppSelector(
    state => state.rosters.cached[eventId]?.documents.categories.length,
  );
  const uninvitedCount = useAppSelector(
    state =>
      selectRoster(state, eventId)?.guests.filter(needsInvitation).length ?? 0,
  );
  const files = useCollection(collections.files(eventId));
  return {
    /** The server cannot be reached, so a missing figure is not about to load. */
    isOffline: files.status === 'offline',
    /** 0 until this phone has opened the guest list. */
    uninvitedCount,
    counters: useGuestCounts(eventId),
    checkInCounts: getResourceData(useCheckInCounts(eventId)),
    categoryCount:
      getResourceData(useCollection(collections.categories(eventId)))?.length ??
      cachedCategoryCount,
    fileCount: getResourceData(files)?.length,
    unreadMessageCount: useUnreadMessageCount(eventId),
  };
}
