import type {Event} from '../model';
import {HOUR_MS} from '../time/zonedTime';

/** firestore.rules applies the same delay. */
export const LOCK_DELAY_MS = 12 * HOUR_MS;

export type EventStatus = 'draft' | 'published' | 'live' | 'ended';

/** The time at which the event ends and becomes read-only. */
export function getLockTime(event: Pick<Event, 'endAt'>): number {
  return event.endAt + LOCK_DELAY_MS;
}

export function isEventEnded(
  event: Pick<Event, 'endAt'>,
  now: number,
): boolean {
  return now >= getLockTime(event);
}

export function getEventStatus(
  event: Pick<Event, 'startAt' | 'endAt' | 'publishedAt' | 'firstCheckInAt'>,
  now: number,
): EventStatus {
  if (isEventEnded(event, now)) {
    return 'ended';
  }
  if (event.publishedAt === null) {
    return 'draft';
  }
  return now >= event.startAt || event.firstCheckInAt !== null
    ? 'live'
    : 'published';
}
