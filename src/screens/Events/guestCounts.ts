import type {EventCounters} from '@foyer/domain/model';

/** Guests who have not declined. */
export function getRegisteredCount({
  guestCount,
  notComingCount,
}: EventCounters): number {
  return guestCount - notComingCount;
}

export function getUnseatedCount(counters: EventCounters): number {
  return getRegisteredCount(counters) - counters.seatedGuestCount;
}
