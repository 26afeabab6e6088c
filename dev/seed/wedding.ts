import {randomUUID} from 'node:crypto';
import type {Guest, Role} from '@foyer/domain/model';
import {HOUR_MS, MINUTE_MS} from '@foyer/domain/time';
import {createOperationCaller} from '../operationClient';
import {checkInGuests} from './checkIns';
import type {SeedContext} from './context';
import {
  completeDetails,
  publishEvent,
  type SeedDetails,
  type SeededEvent,
} from './events';
import {uploadDocument} from './files';
import {buildPerson, selectCyclic} from './people';
import {readGuests} from './readGuests';
import {seedWeddingGuests} from './weddingGuests';
import {seedWeddingSeating} from './weddingSeating';

const ARRIVAL_COUNT = 86;
const ARRIVAL_INTERVAL_MS = 25_000;
const LATE_GUEST_COUNT = 4;
const FREE_CAPACITY = 4;
const DOOR_NAMES = ['Main door', 'Garden gate'];

function buildDetails(): SeedDetails {
  const halfHourMs = 30 * MINUTE_MS;
  const startAt = Math.floor(Date.now() / halfHourMs) * halfHourMs;
  return {
    title: 'Amara & Jonas’s Wedding',
    occasionType: 'wedding',
    startAt,
    endAt: startAt + 8 * HOUR_MS,
    venueName: 'The Orangery',
    venueAddress: '12 Linden Walk, Richmond',
    hostedBy: 'Amara & Jonas',
    description:
      'The ceremony is in the garden, with dinner and dancing in the Orangery afterwards. Bring comfortable shoes for the lawn.',
    capacity: null,
  };
}

/** Leaves a few guests without a seat, and two parties on the waitlist. */
async function seedLateRegistrations(
  {host, settings}: SeedContext,
  {eventId, slug}: SeededEvent,
  details: SeedDetails,
  headcount: number,
) {
  const capacity = headcount + LATE_GUEST_COUNT + FREE_CAPACITY;
  await host.call('updateEvent', {
    eventId,
    details: completeDetails({...details, capacity}),
  });
  const partySizes = [
    ...Array(LATE_GUEST_COUNT).fill(1),
    FREE_CAPACITY + 1,
    FREE_CAPACITY + 2,
  ];
  for (const [index, partySize] of partySizes.entries()) {
    await createOperationCaller(settings.functionsUrl)('registerGuest', {
      ...buildPerson(200 + index),
      slug,
      requestId: randomUUID(),
      partySize,
      joinWaitlist: true,
    });
  }
}

async function seedArrivals(
  {hostClient}: SeedContext,
  eventId: string,
  guests: Guest[],
) {
  const arrivals = guests
    .filter(({ticketCode, userId}) => ticketCode !== null && userId === null)
    .slice(0, ARRIVAL_COUNT)
    .map((guest, index) => ({
      guest,
      scannedAt: Date.now() - (index + 1) * ARRIVAL_INTERVAL_MS,
      deviceName: selectCyclic(DOOR_NAMES, index),
    }));
  await checkInGuests(hostClient, eventId, arrivals);
  // One ticket is also scanned at the other door: a double entry to review.
  await checkInGuests(hostClient, eventId, [
    {
      guest: selectCyclic(arrivals, 0).guest,
      scannedAt: Date.now(),
      deviceName: selectCyclic(DOOR_NAMES, 1),
    },
  ]);
}

async function seedMessages(
  {host, guest}: SeedContext,
  eventId: string,
  guestId: string,
) {
  await host.call('sendAnnouncement', {
    requestId: randomUUID(),
    eventId,
    audience: {type: 'notArrived'},
    body: 'Linden Walk is closed at the north end. Please come in from Park Road.',
  });
  const messages: [Role, string][] = [
    ['guest', 'Thank you! Is parking available?'],
    ['host', 'Yes, behind the Orangery. Follow the signs for the stables.'],
    ['guest', 'Perfect. We’re about ten minutes away.'],
  ];
  for (const [role, body] of messages) {
    await {host, guest}[role].call('sendMessage', {
      requestId: randomUUID(),
      eventId,
      guestId,
      role,
      body,
    });
  }
}

/** A live wedding, with guests still arriving. `guestId` is the demo guest, who has a ticket and has not arrived. */
export async function seedWedding(context: SeedContext) {
  const details = buildDetails();
  const event = await publishEvent(context, details);
  const {eventId} = event;
  const readComingGuests = async () =>
    (await readGuests(context, eventId)).filter(
      guest => guest.replyStatus !== 'notComing',
    );

  const guestId = await seedWeddingGuests(context, event);
  await seedWeddingSeating(context, eventId, await readComingGuests());
  const guests = await readComingGuests();
  const headcount = guests.reduce((sum, guest) => sum + guest.partySize, 0);
  await seedLateRegistrations(context, event, details, headcount);
  await seedArrivals(context, eventId, guests);
  await seedMessages(context, eventId, guestId);
  await uploadDocument(context, eventId, 'Order of the day', [
    'Ceremony in the garden',
    'Drinks on the terrace',
    'Dinner and speeches',
    'First dance',
  ]);
  await uploadDocument(context, eventId, 'Menu', [
    'Braised beef',
    'Sea bass',
    'Mushroom risotto',
  ]);
  return {...event, guestId};
}
