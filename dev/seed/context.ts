import {randomUUID} from 'node:crypto';
import type {EventDetails} from '@foyer/domain/events';
import {getLocalTimeZone} from '@foyer/domain/time';
import type {Backend} from '../../src/api/backend';
import type {Account} from '../accounts';
import type {BackendSettings} from '../backendSettings';

export type SeedContext = {
  settings: BackendSettings;
  host: Account;
  guest: Account;
  hostClient: Backend;
};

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
