import {
  addGuests,
  addTable,
  createHost,
  createPublishedEvent,
  registerGuest,
  seatGuest,
  type TestBackend,
} from '../../support';

const LONG_NAME =
  'Maria del Carmen Alexandra Wolfeschlegelsteinhausen-Bergerdorff y Fernández';
const QUESTIONS = [
  {
    id: 'meal',
    label: 'Main course',
    type: 'choice',
    choices: [
      {id: 'trout', label: 'Trout'},
      {id: 'beef', label: 'Braised beef'},
      {id: 'risotto', label: 'Wild mushroom risotto (vegan)'},
    ],
    isRequired: true,
    scope: 'person',
  },
  {
    id: 'diet',
    label:
      'Does anyone in your party have an allergy that the kitchen should know about?',
    type: 'text',
    choices: [],
    isRequired: false,
    scope: 'party',
  },
  {
    id: 'song',
    label: 'Song request',
    type: 'text',
    choices: [],
    isRequired: false,
    scope: 'party',
  },
];
const REPLIES = [
  {meal: ['trout'], diet: ['Hazelnuts'], song: ['September']},
  {meal: ['beef', 'risotto'], diet: ['Rui is coeliac']},
  {meal: ['trout', 'trout', 'beef', 'trout'], diet: ['No shellfish']},
  {meal: ['risotto'], diet: ['Lactose']},
];

export async function createWedding(backend: TestBackend) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, {
    title: 'Amara & Jonas',
    occasionType: 'wedding',
    capacity: 14,
    waitlistEnabled: true,
    maxPartySize: 4,
  });
  const eventId = event.id;
  await host.call('updateEventOptions', {eventId, questions: QUESTIONS});
  await host.call('holdTickets', {eventId});
  const guests = await addGuests(host, event, [
    {name: 'Adam Novak', category: 'Family'},
    {name: 'Ana Ribeiro', category: 'Friends', partySize: 2},
    {name: 'Grace Mensah', category: 'Family', partySize: 4},
    {name: 'Chen Wei', category: 'Work'},
    {
      name: 'Émile Laurent',
      category: 'Friends',
      partySize: 2,
      email: 'emile@example.test',
    },
    {name: LONG_NAME, category: 'Family'},
    {name: '王小明', email: null},
  ]);
  await host.call('sendInvitations', {eventId});
  await addGuests(host, event, [
    {
      name: 'Inés Muñoz',
      category: 'Work',
      partySize: 2,
      email: 'ines@example.test',
    },
  ]);
  for (const [index, answers] of REPLIES.entries()) {
    await host.call('setReply', {
      eventId,
      guestId: guests[index].id,
      replyStatus: 'coming',
      answers,
    });
    await seatGuest(host, guests[index], await addTable(host, event));
  }
  for (const party of [
    {name: 'Kofi Boateng', partySize: 2},
    {name: 'Noor Patel'},
    {name: LONG_NAME},
  ]) {
    await registerGuest(backend, event, {
      ...party,
      joinWaitlist: true,
      answers: {meal: ['beef', 'beef']},
    });
  }
  await host.call('updateEventOptions', {
    eventId,
    questions: QUESTIONS.slice(0, 2),
  });
  return {host, event, params: {eventId}};
}
