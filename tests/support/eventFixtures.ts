import type {EventDetails} from '@foyer/domain/events';
import {paths, type Event} from '@foyer/domain/model';
import {DAY_MS, HOUR_MS} from '@foyer/domain/time';
import {createRequestId, type TestUser} from './accountFixtures';

export function buildEventDetails(
  overrides: Partial<EventDetails> = {},
): EventDetails {
  const startAt = overrides.startAt ?? Date.now() + 7 * DAY_MS;
  return {
    title: 'Spring Seminar',
    occasionType: 'seminar',
    startAt,
    endAt: startAt + 4 * HOUR_MS,
    timeZone: 'Europe/Berlin',
    venueName: 'Harbour Hall',
    venueAddress: null,
    hostedBy: null,
    description: '',
    capacity: null,
    registrationOpen: true,
    ...overrides,
  };
}

/** Writes fields directly, for a state that no operation produces. */
export async function updateStoredEvent(
  {backend}: TestUser,
  event: Pick<Event, 'id'>,
  fields: Partial<Event>,
): Promise<Event> {
  await backend.firestore.doc(paths.event(event.id)).update(fields);
  return backend.readDocument(paths.event(event.id));
}

async function createEvent(
  host: TestUser,
  overrides: Partial<Event>,
  publish: boolean,
): Promise<Event> {
  const {eventId} = await host.call('createEvent', {
    requestId: createRequestId(),
    details: buildEventDetails(overrides),
    publish,
  });
  // createEvent ignores options such as seatingMode, so they are stored here.
  return updateStoredEvent(host, {id: eventId}, {id: eventId, ...overrides});
}

/** `overrides` may hold any field of the event document. */
export function createPublishedEvent(
  host: TestUser,
  overrides: Partial<Event> = {},
) {
  return createEvent(host, overrides, true);
}

export function createDraftEvent(
  host: TestUser,
  overrides: Partial<Event> = {},
) {
  return createEvent(host, overrides, false);
}

/** Moves the event into the past, so that it has ended for the server, the rules and the app. */
export function endEvent(host: TestUser, event: Pick<Event, 'id'>) {
  const endAt = Date.now() - DAY_MS;
  return updateStoredEvent(host, event, {startAt: endAt - 4 * HOUR_MS, endAt});
}
