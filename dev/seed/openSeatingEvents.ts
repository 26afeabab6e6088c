import {randomUUID} from 'node:crypto';
import {paths} from '@foyer/domain/model';
import {HOUR_MS, MINUTE_MS} from '@foyer/domain/time';
import {requestJson} from '../fetchOrThrow';
import {checkInGuests} from './checkIns';
import type {SeedContext} from './context';
import {getLocalTime, publishEvent, type SeedDetails} from './events';
import {uploadBanner, uploadDocument} from './files';
import {buildPerson} from './people';
import {readGuests} from './readGuests';

async function publishWithGuests(
  context: SeedContext,
  details: SeedDetails,
  guestCount: number,
) {
  const event = await publishEvent(context, details);
  const {eventId} = event;
  await context.host.call('updateEventOptions', {eventId, seatingMode: 'open'});
  await context.host.call('importGuests', {
    eventId,
    requestId: randomUUID(),
    rows: Array.from({length: guestCount}, (_, index) =>
      buildPerson(300 + index),
    ),
  });
  return event;
}

/** A published seminar with free capacity. `guestId` is the demo guest. */
export async function seedSeminar(context: SeedContext) {
  const {guest} = context;
  const event = await publishWithGuests(
    context,
    {
      title: 'Designing for Everyone',
      occasionType: 'seminar',
      startAt: getLocalTime(21, 14),
      endAt: getLocalTime(21, 18),
      venueName: 'Harbour Hall',
      venueAddress: '4 Quay Street, Bristol',
      hostedBy: 'Harbour Design Forum',
      description:
        'An afternoon of talks and practical sessions on accessible products. Coffee is served from half an hour before the start.',
      capacity: 250,
    },
    47,
  );
  await uploadBanner(context, event.eventId);
  await uploadDocument(context, event.eventId, 'Programme', [
    '14:00  Welcome',
    '14:15  Talks',
    '16:00  Workshops',
    '17:30  Questions',
  ]);
  const {guestId} = await guest.call('registerGuest', {
    slug: event.slug,
    requestId: randomUUID(),
    name: guest.name,
    email: guest.email,
  });
  return {...event, guestId};
}

/** An ended event is read-only, so it is filled first and then moved into the past. */
export async function seedEndedBirthday(context: SeedContext) {
  const startAt = getLocalTime(-30, 19);
  const details: SeedDetails = {
    title: 'Leo’s 40th Birthday',
    occasionType: 'birthday',
    startAt,
    endAt: Date.now() + HOUR_MS,
    venueName: 'The Boathouse',
    venueAddress: null,
    hostedBy: null,
    description: 'Dinner, cake and a very short speech.',
    capacity: null,
  };
  const event = await publishWithGuests(context, details, 24);
  const {eventId} = event;
  const guests = await readGuests(context, eventId);
  await checkInGuests(
    context.hostClient,
    eventId,
    guests.slice(2).map((guest, index) => ({
      guest,
      scannedAt: startAt + index * MINUTE_MS,
      deviceName: 'Main door',
    })),
  );
  // No operation moves an event into the past, so this one write is an administrator's.
  const {firestoreEmulatorHost, projectId} = context.settings;
  await requestJson(
    'PATCH',
    `http://${firestoreEmulatorHost}/v1/projects/${projectId}/databases/(default)/documents/${paths.event(eventId)}?updateMask.fieldPaths=endAt`,
    {fields: {endAt: {integerValue: startAt + 4 * HOUR_MS}}},
  );
  return event;
}
