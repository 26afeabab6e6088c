import type {Event, Question} from '@foyer/domain/model';
import {createHost, createRequestId} from './accountFixtures';
import {createPublishedEvent} from './eventFixtures';
import {addGuest} from './guestFixtures';
import {addTable, seatGuest} from './seatingFixtures';
import type {TestBackend} from './startTestBackend';

export const MEAL_QUESTION: Question = {
  id: 'meal',
  label: 'Main course',
  type: 'choice',
  choices: ['Fish', 'Beef', 'Risotto'].map(label => ({
    id: label.toLowerCase(),
    label,
    isArchived: false,
  })),
  isRequired: true,
  scope: 'person',
  isArchived: false,
};

export const ALLERGY_QUESTION: Question = {
  id: 'allergy',
  label: 'Any allergies?',
  type: 'text',
  choices: [],
  isRequired: false,
  scope: 'party',
  isArchived: false,
};

/** A wedding with two questions and four tables. Ana and her companion hold seats 3–4 of Table 3. */
export async function createSeatedWedding(
  backend: TestBackend,
  overrides: Partial<Event> = {},
) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, {
    title: 'Amara & Jonas',
    occasionType: 'wedding',
    startAt: Date.UTC(new Date().getUTCFullYear() + 1, 5, 12, 15),
    venueName: 'Orangery Hall',
    venueAddress: 'Schlossallee 4, Potsdam',
    hostedBy: 'Amara and Jonas',
    description:
      'We’re getting married, and we’d love you to be there.\n\nThe ceremony is in the garden, with dinner and dancing afterwards.',
    questions: [MEAL_QUESTION, ALLERGY_QUESTION],
    ...overrides,
  });
  const tables = [];
  for (const position of [
    {x: 0, y: 0},
    {x: 200, y: 0},
    {x: 0, y: 200},
    {x: 200, y: 200},
  ]) {
    tables.push(await addTable(host, event, position));
  }
  await addTable(host, event, {
    label: 'Head table',
    shape: 'long',
    seatCount: 6,
    isOneSided: true,
    x: 100,
    y: -160,
  });
  await host.call('changeLayout', {
    eventId: event.id,
    changes: [
      {
        type: 'addLandmark',
        id: createRequestId(),
        fields: {
          type: 'danceFloor',
          label: 'Dance floor',
          x: 400,
          y: 100,
          width: 160,
          height: 200,
          rotation: 0,
        },
      },
    ],
  });
  const unseatedGuest = await addGuest(host, event, {
    partySize: 2,
    companionNames: ['Rui Ribeiro'],
    answers: {meal: ['fish', 'risotto'], allergy: ['Walnuts']},
  });
  return {
    host,
    event,
    tables,
    guest: await seatGuest(host, unseatedGuest, tables[2], 2),
  };
}
