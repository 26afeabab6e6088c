import {collections} from '@foyer/domain/model';
import {getResourceData} from '../../../hooks/resource';
import {useCheckInCounts} from '../../../hooks/useCheckInCounts';
import {useCollection} from '../../../hooks/useSubscription';
import {useUnreadMessageCount} from '../../../hooks/useUnreadMessageCount';
import {useAppSelector} from '../../../store/hooks';
import {useGuestCounts} from '../useGuestCounts';

export type DashboardFigures = ReturnType<typeof useDashboardFigures>;

/** Reads counters, count queries and small collections; never downloads the guest list. */
export function useDashboardFigures(eventId: string) {
  const cachedCategoryCount = useAppSelector(
    state => state.rosters.cached[eventId]?.documents.categories.length,
  );
  return {
    counters: useGuestCounts(eventId),
    checkInCounts: getResourceData(useCheckInCounts(eventId)),
    categoryCount:
      getResourceData(useCollection(collections.categories(eventId)))?.length ??
      cachedCategoryCount,
    fileCount: getResourceData(useCollection(collections.files(eventId)))
      ?.length,
    unreadMessageCount: useUnreadMessageCount(eventId),
  };
}
