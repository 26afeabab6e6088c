import type {EventDetails} from '@foyer/domain/events';
import {
  DAY_MS,
  getTimeFromZonedFields,
  getZonedFields,
  HOUR_MS,
} from '@foyer/domain/time';

const DEFAULT_LEAD_TIME_MS = 7 * DAY_MS;
const DEFAULT_START_HOUR = 18;
const DEFAULT_DURATION_MS = 3 * HOUR_MS;

/** The given time of day, a week after `now`. */
export function getDefaultStartAt(
  now: number,
  timeZone: string,
  {hour, minute} = {hour: DEFAULT_START_HOUR, minute: 0},
): number {
  return getTimeFromZonedFields(
    {...getZonedFields(now + DEFAULT_LEAD_TIME_MS, timeZone), hour, minute},
    timeZone,
  );
}

export function createDefaultDetails(
  now: number,
  timeZone: string,
  hostedBy: string | null,
): EventDetails {
  const startAt = getDefaultStartAt(now, timeZone);
  return {
    title: '',
    occasionType: 'social',
    startAt,
    endAt: startAt + DEFAULT_DURATION_MS,
    timeZone,
    venueName: '',
    venueAddress: null,
    hostedBy,
    description: '',
    capacity: null,
    registrationOpen: true,
  };
}
