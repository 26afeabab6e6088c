import {collections, paths} from '@foyer/domain/model';
import {getResourceData} from '../../../hooks/resource';
import {useCheckInCounts} from '../../../hooks/useCheckInCounts';
import {useCollection, useDocument} from '../../../hooks/useSubscription';
import {useUnreadMessageCount} from '../../../hooks/useUnreadMessageCount';

export type DashboardFigures = ReturnType<typeof useDashboardFigures>;

/** Reads counters, count queries and small collections; never the guest list. */
export function useDashboardFigures(eventId: string) {
  return {
    counters: getResourceData(useDocument(paths.counters(eventId))),
    checkInCounts: getResourceData(useCheckInCounts(eventId)),
    categoryCount: getResourceData(
      useCollection(collections.categories(eventId)),
    )?.length,
    fileCount: getResourceData(useCollection(collections.files(eventId)))
      ?.length,
    unreadMessageCount: useUnreadMessageCount(eventId),
  };
}
