import {paths} from '@foyer/domain/model';
import {
  addGuests,
  addTable,
  createHost,
  createPublishedEvent,
  seatGuest,
  type TestBackend,
} from '../../support';
import type {SceneContext} from '../runner/scene';

export const LONG_NAME =
  'Maria del Carmen Alexandra Wolfeschlegelsteinhausen-Bergerdorff y Fernández';
const MEAL_QUESTION = {
  id: 'meal',
  label: 'Main course',
  type: 'choice',
  choices: [
    {id: 'fish', label: 'Fish', isArchived: false},
    {id: 'risotto', label: 'Risotto', isArchived: false},
  ],
  isRequired: true,
  scope: 'person',
  isArchived: false,
} as const;

export async function createWedding(backend: TestBackend, overrides = {}) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, {
    title: 'Amara & Jonas',
    occasionType: 'wedding',
    questions: [MEAL_QUESTION],
    ...overrides,
  });
  const guests = await addGuests(host, event, [
    {name: 'Adam Novak', category: 'Family'},
    {
      name: 'Ana Ribeiro',
      category: 'Friends',
      partySize: 2,
      email: 'ana@example.test',
      phone: '07700 900123',
    },
    {name: 'Chen Wei', category: 'Work'},
    {name: 'Grace Mensah', category: 'Family', partySize: 4},
    {name: 'Émile Laurent', category: 'Wedding party'},
    {name: 'Inés Muñoz', category: 'Friends'},
    {name: LONG_NAME, category: 'Friends of the bride’s family from Porto'},
    {name: '王小明', email: null},
  ]);
  const [adam, ana, chen, grace, , ines] = guests;
  const eventId = event.id;
  if (event.seatingMode === 'assigned') {
    for (const guest of [adam, ana, chen, grace]) {
      await seatGuest(host, guest, await addTable(host, event));
    }
  }
  for (const [guest, arrivedCount] of [
    [adam, 1],
    [grace, 2],
  ]) {
    await backend.firestore
      .doc(paths.guest(eventId, guest.id))
      .update({checkedInAt: Date.now(), arrivedCount});
  }
  await host.call('setReply', {
    eventId,
    guestId: ines.id,
    replyStatus: 'notComing',
  });
  const details = {
    companionNames: ['Rui Ribeiro'],
    answers: {meal: ['fish', 'risotto']},
    note: 'Needs step-free access.',
  };
  await host.call('updateGuest', {eventId, guestId: ana.id, details});
  return {host, event, ana, params: {eventId}};
}

export async function openEmptyEvent(
  {backend, openApp}: SceneContext,
  route: string,
  plan?: object,
) {
  const host = await createHost(backend, {plan});
  const {id: eventId} = await createPublishedEvent(host, {
    title: 'Amara & Jonas',
  });
  await openApp({user: host, route, params: {eventId}});
  return {eventId};
}
