import {
  addGuests,
  addTable,
  createDraftEvent,
  createHost,
  createPublishedEvent,
  endEvent,
  registerGuest,
  seatGuest,
  type TestBackend,
} from '../support';
import type {SceneContext, Scenes} from './runner/scene';

const LONG_NAME =
  'Maria del Carmen Alexandra Wolfeschlegelsteinhausen-Bergerdorff y Fernández';
const ROUTES = [
  'EventOptions',
  'Questions',
  'Answers',
  'Invitations',
  'Waitlist',
];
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

async function createWedding(backend: TestBackend) {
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

async function openWedding({backend, openApp}: SceneContext, route: string) {
  const wedding = await createWedding(backend);
  await openApp({user: wedding.host, route, params: wedding.params});
  return wedding;
}

async function captureRoutes(
  {navigate, page, capture}: SceneContext,
  params: object,
) {
  for (const route of ROUTES) {
    await navigate(route, params);
    await page.waitForTimeout(1500);
    await capture(route);
  }
}

export const scenes: Scenes = {
  async options(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'EventOptions');
    await waitForText('Send tickets (4)');
    await capture('filled');
    await press('Open seating');
    await capture('switch-mode');
    await press('Cancel');
    await press('Send tickets (4)');
    await capture('send-tickets');
  },

  async questions(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'Questions');
    await waitForText('No longer asked');
    await capture('filled');
    await press('Preview');
    await press('Increase party size');
    await press('Trout');
    await capture('preview', {height: 1200});
    await press('Edit');
    await press('Main course');
    await waitForText('Edit question');
    await capture('editor');
    await press('Back');
    await press('Add question');
    await press('Save question');
    await waitForText('Enter a question');
    await capture('editor-invalid');
  },

  async answers(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'Answers');
    await waitForText('Braised beef');
    await capture('filled');
    await press('Show all 4');
    await capture('all-texts');
  },

  async invitations(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'Invitations');
    await waitForText('Not invited');
    await capture('filled');
    await press('Not coming: 0');
    await capture('nobody-declined');
    await press('Send invitations (1)');
    await capture('confirm');
  },

  async draftInvitations({backend, openApp, waitForText, capture}) {
    const host = await createHost(backend);
    const event = await createDraftEvent(host);
    await addGuests(host, event, 3);
    await openApp({
      user: host,
      route: 'Invitations',
      params: {eventId: event.id},
    });
    await waitForText('Publish event');
    await capture();
  },

  async waitlist(context) {
    const {waitForText, press, capture} = context;
    await openWedding(context, 'Waitlist');
    await waitForText('Kofi Boateng +1');
    await capture('filled');
    await press('Admit Kofi Boateng');
    await capture('raise-capacity');
  },

  async empty(context) {
    const host = await createHost(context.backend);
    const {id: eventId} = await createPublishedEvent(host);
    await context.openApp({user: host});
    await captureRoutes(context, {eventId});
  },

  async readOnly(context) {
    const {host, event, params} = await openWedding(context, 'EventOptions');
    await endEvent(host, event);
    await context.waitForText('read-only');
    await captureRoutes(context, params);
  },

  async offline(context) {
    const {params} = await openWedding(context, 'EventOptions');
    await context.waitForText('Send tickets (4)');
    await context.setOffline();
    await captureRoutes(context, params);
  },

  async loading(context) {
    const {params} = await openWedding(context, 'Questions');
    await context.waitForText('No longer asked');
    await context.holdServer();
    await context.navigate('Waitlist', params);
    await context.capture();
  },

  async deletedEvent({backend, openApp, waitForText, capture}) {
    const user = await createHost(backend);
    await openApp({user, route: 'Questions', params: {eventId: 'deleted'}});
    await waitForText('no longer exists');
    await capture();
  },
};
