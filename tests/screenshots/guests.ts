import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {collections, paths} from '@foyer/domain/model';
import {
  addGuests,
  addTable,
  createHost,
  createPublishedEvent,
  endEvent,
  seatGuest,
  type TestBackend,
} from '../support';
import type {SceneContext, Scenes} from './runner/scene';

const FIXTURE_DIRECTORY = join(
  __dirname,
  '../../packages/domain/src/csv/fixtures',
);
const LONG_NAME =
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
const WEDDING_CSV = `First Name,Last Name,Email,Mobile,Group,Postcode,RSVP
Omar,Haddad,omar@example.test,,Neighbours,N1 9GU,Yes
Rana,Haddad,omar@example.test,,Neighbours,N1 9GU,Yes
Sami,Haddad,,,Neighbours,N1 9GU,
Noor,Patel,noor@example.test,07700 900321,Choir,E8 3DL,Yes
Lena,Fischer,,,Choir,,
Priya,Nair,priya@,,Choir,,Yes
Theo,Marsh,theo@example.test,,Friends,,Declined`;

async function createWedding(backend: TestBackend, overrides = {}) {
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

async function openEmptyEvent(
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

export const scenes: Scenes = {
  async list({
    backend,
    page,
    openApp,
    press,
    waitForText,
    capture,
    setOffline,
  }) {
    const {host, params} = await createWedding(backend);
    await openApp({user: host, route: 'Guests', params});
    await waitForText('Adam Novak');
    await capture('filled');
    await press('Category');
    await capture('filter');
    await press('Family');
    await page.getByLabel('Search guests').fill('zzz');
    await capture('no-match');
    await press('Show everyone');
    await press('More guest actions');
    await capture('menu');
    await press('Select guests');
    await press('Ana Ribeiro +1');
    await press('Chen Wei');
    await capture('selection');
    await press('Delete');
    await capture('delete');
    await press('Cancel');
    await press('Back');
    await setOffline();
    await waitForText(/You’re offline/);
    await capture('offline');
  },

  async sheet({backend, page, openApp, press, waitForText, capture}) {
    const {host, ana, params} = await createWedding(backend);
    await openApp({
      user: host,
      route: 'Guests',
      params: {...params, guestId: ana.id},
    });
    await waitForText('Needs step-free access.');
    await capture('ticketed');
    await press('Edit guest');
    await page.getByLabel('Private note (optional)').waitFor();
    await capture('editor', {height: 1200});
  },

  async ended({backend, openApp, navigate, press, waitForText, capture}) {
    const {host, event, params} = await createWedding(backend, {
      seatingMode: 'open',
    });
    await endEvent(host, event);
    await openApp({user: host, route: 'Guests', params});
    await waitForText(/read-only/);
    await capture('list');
    await press(LONG_NAME);
    await capture('sheet');
    await navigate('Categories', params);
    await capture('categories');
  },

  async empty(context) {
    const {navigate, press, waitForText, capture, holdServer} = context;
    const params = await openEmptyEvent(context, 'Guests');
    await waitForText('No guests yet');
    await capture('list');
    await press('Add guest');
    await press('Add to list');
    await waitForText('Enter a name');
    await capture('editor-invalid');
    await navigate('Categories', params);
    await waitForText('No categories yet');
    await capture('categories');
    await navigate('Export', params);
    await waitForText('Nothing to export yet');
    await capture('export');
    await navigate('Guests', {eventId: 'missing'});
    await waitForText('No longer available');
    await capture('error');
    await holdServer();
    await navigate('Guests', {eventId: 'pending'});
    await capture('loading');
  },

  async categories({backend, openApp, press, waitForText, capture}) {
    const {host, event, params} = await createWedding(backend);
    const family = (
      await backend.readCollection(collections.categories(event.id))
    ).find(({name}) => name === 'Family');
    const details = {
      ...family,
      inChargeName: 'Tunde Okafor',
      inChargePhone: '07700 900456',
    };
    await host.call('updateCategory', {
      ...params,
      categoryId: family.id,
      details,
    });
    await openApp({user: host, route: 'Categories', params});
    await waitForText(/Tunde Okafor/);
    await capture('filled');
    await press('Family');
    await capture('editor');
  },

  async export({backend, openApp, press, waitForText, capture, failServer}) {
    const {host, params} = await createWedding(backend);
    await openApp({user: host, route: 'Export', params});
    await waitForText('Main course');
    await capture('filled');
    await failServer();
    await press('Export 8 guests');
    await waitForText(/Try again/i);
    await capture('error');
  },

  async import(context) {
    const {press, waitForText, capture, queuePickedFile} = context;
    await openEmptyEvent(context, 'CsvImport');
    await waitForText('Bring your guest list');
    await capture('pick');
    queuePickedFile(
      'guests.csv',
      'text/csv',
      readFileSync(join(FIXTURE_DIRECTORY, 'windows-1252.csv')),
    );
    await press('Choose a CSV file');
    await waitForText('This file can’t be imported');
    await capture('refused');
    queuePickedFile('wedding-guests.csv', 'text/csv', WEDDING_CSV);
    await press('Choose another file');
    await waitForText('Match the columns');
    await capture('mapping');
    await press('Postcode');
    await capture('fields');
    await press('Don’t import');
    await press('Continue');
    await waitForText('Check before you import');
    await capture('preview');
    await press('Ready');
    await capture('ready');
    await press('Import 2 guests');
    await waitForText('2 guests added');
    await capture('summary');
    await press('Add 2 to their parties');
    await waitForText('Added to Omar’s party');
    await capture('recovered');
    await press('Add to a party…');
    await capture('party-picker');
  },

  async planLimit(context) {
    const {press, waitForText, capture, queuePickedFile} = context;
    await openEmptyEvent(context, 'CsvImport', {guestLimitPerEvent: 2});
    queuePickedFile(
      'guests.csv',
      'text/csv',
      readFileSync(join(FIXTURE_DIRECTORY, 'plain.csv')),
    );
    await press('Choose a CSV file');
    await press('Continue');
    await waitForText(/Basic plan/);
    await capture('preview');
  },
};
