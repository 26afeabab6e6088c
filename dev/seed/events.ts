import {randomUUID} from 'node:crypto';
import type {EventDetails} from '@foyer/domain/events';
import {getLocalTimeZone} from '@foyer/domain/time';
import type {SeedContext} from './context';

export type SeededEvent = {eventId: string; slug: string};
export type SeedDetails = Omit<EventDetails, 'timeZone' | 'registrationOpen'>;

export function completeDetails(details: SeedDetails): EventDetails {
  return {...details, timeZone: getLocalTimeZone(), registrationOpen: true};
}

export function publishEvent(
  {host}: SeedContext,
  details: SeedDetails,
): Promise<SeededEvent> {
  return host.call('createEvent', {
    requestId: randomUUID(),
    details: completeDetails(details),
    publish: true,
  });
}

/** A local time of day, `dayOffset` days from today. */
export function getLocalTime(dayOffset: number, hour: number): number {
  const date = new Date();
  date.setDate(date.getDate() + dayOffset);
  return date.setHours(hour, 0, 0, 0);
}
