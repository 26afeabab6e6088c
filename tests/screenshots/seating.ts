import {paths} from '@foyer/domain/model';
import {createSeatingRule, getSeatPositions} from '@foyer/domain/seating';
import {buildPerson} from '../../dev/seed/people';
import {
  convertToPagePoint,
  getElementCentre,
  startPointerDrag,
} from '../browser/seating/planPointer';
import {
  addGuests,
  addTable,
  createHost,
  createPublishedEvent,
  endEvent,
  seatGuest,
} from '../support';
import type {SceneContext, Scenes} from './runner/scene';

const CATEGORY_NAMES = ['Family', 'Family', 'Friends', 'Work', 'Wedding party'];
const ROUND_SEAT_INDEXES = [1, 5, 6, 7];
const HEAD_SEAT_INDEXES = [1, 2, 3, 4];
const UNSEATED_ROWS = [
  {name: 'Ana Ribeiro', category: 'Friends', partySize: 2},
  {name: 'Émile Laurent', category: 'Wedding party'},
  {name: 'Kofi Boateng', category: 'Work'},
  {
    name: 'Maximiliana Featherstonehaugh-Παπαδοπούλου de la Cruz',
    category: 'Family',
    partySize: 10,
  },
];

async function createWedding({backend}: SceneContext, {isSeated = true} = {}) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const tables = [
    await addTable(host, event, {label: 'Table 1', x: 0, y: 0}),
    await addTable(host, event, {label: 'Table 2', x: 180, y: 0}),
    await addTable(host, event, {label: 'Table 3', x: 0, y: 160}),
    await addTable(host, event, {label: 'Table 4', x: 180, y: 160}),
    await addTable(host, event, {
      label: 'Head table',
      shape: 'long',
      seatCount: 6,
      x: 90,
      y: -130,
      isOneSided: true,
      isReserved: true,
    }),
  ];
  const rows = Array.from({length: 20}, (_, index) => ({
    name: buildPerson(index + 7).name,
    category: CATEGORY_NAMES[index % 5],
    partySize: index < 2 ? 3 : 1,
  }));
  const guests = await addGuests(host, event, [...UNSEATED_ROWS, ...rows]);
  for (const [index, guest] of isSeated
    ? guests.slice(UNSEATED_ROWS.length).entries()
    : []) {
    await seatGuest(
      host,
      guest,
      tables[index % 5],
      (index % 5 === 4 ? HEAD_SEAT_INDEXES : ROUND_SEAT_INDEXES)[
        Math.floor(index / 5)
      ],
    );
  }
  for (const rule of [
    createSeatingRule('apart', guests[2].id, guests[7].id),
    createSeatingRule('together', guests[4].id, guests[5].id),
  ]) {
    await backend.firestore.doc(paths.seatingRule(event.id, rule.id)).set(rule);
  }
  return {host, event, tables, guests};
}

function openSeating(
  {openApp}: SceneContext,
  {host, event},
  route = 'Seating',
) {
  return openApp({user: host, route, params: {eventId: event.id}});
}

export const scenes: Scenes = {
  async designer(context) {
    const {page, press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await capture('filled');
    await press('Search guests');
    await capture('drawer');
    await page.getByLabel('Find a guest').fill('ma');
    await capture('search');
    await page.getByLabel('Find a guest').fill('');
    await press('Ana Ribeiro +1');
    await capture('selected');
    await press('Choose a table');
    await capture('table-list');
    await press('Table 3');
    await capture('choose-seat');
  },

  async drag(context) {
    const {page, waitForText, capture} = context;
    const wedding = await createWedding(context);
    const {tables, guests} = wedding;
    await openSeating(context, wedding);
    await waitForText('4 to seat');
    const seat = await convertToPagePoint(page, getSeatPositions(tables[2])[2]);
    await startPointerDrag(
      page,
      await getElementCentre(page, `guest-grip-${guests[0].id}`),
      seat,
    );
    await waitForText('Table 3, seats 3–4');
    await capture('guest');
  },

  async collision(context) {
    const {page, waitForText, capture} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await startPointerDrag(
      page,
      await convertToPagePoint(page, {x: 0, y: 160}),
      await convertToPagePoint(page, {x: 100, y: 100}),
    );
    await capture();
  },

  async sheets(context) {
    const {press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await press('More seating actions');
    await capture('menu');
    await press('List of tables');
    await press('Table 1');
    await capture('table-guests');
    await press('Edit table');
    await capture('table-layout');
    await press('Decrease seats');
    await waitForText(/Move or unseat/);
    await capture('seats-occupied');
  },

  async landmarks(context) {
    const {press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await press('More seating actions');
    await press('Add a landmark');
    await capture('picker');
    await press('Stage');
    await press('Add a row');
    await press('Add a long table');
    await press('Show the whole plan');
    await waitForText(/^Saved/);
    await capture('added');
    await press('More seating actions');
    await press('List of tables');
    await press('Stage');
    await capture('sheet');
  },

  async proposal(context) {
    const {press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context, {isSeated: false}));
    await waitForText('24 to seat');
    await capture('before');
    await press('Hold tickets');
    await waitForText('Tickets are on hold');
    await press('Seat everyone');
    await waitForText(/^Seats for/);
    await capture('preview');
    await press('Apply');
    await waitForText(/^Send tickets \(\d+\)/);
    await capture('applied');
  },

  async empty(context) {
    const {backend, press, waitForText, capture, navigate} = context;
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    await openSeating(context, {host, event});
    await waitForText('No tables yet');
    await capture('plan');
    await press('Add tables');
    await capture('add-tables');
    await press('Add 6 round tables of 8');
    await waitForText(/^Saved/);
    await capture('tables-added');
    await navigate('SeatingRules', {eventId: event.id});
    await waitForText('No rules yet');
    await capture('rules');
  },

  async rules(context) {
    const {press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context), 'SeatingRules');
    await waitForText('Keep apart');
    await capture('filled');
    await press('Add a rule');
    await capture('new');
    await press(/^First guest/);
    await capture('picker');
  },

  async offline(context) {
    const {press, waitForText, capture, setOffline} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await setOffline();
    await press('Add a row');
    await waitForText(/1 change to save/);
    await capture();
  },

  async readOnly(context) {
    const wedding = await createWedding(context);
    await endEvent(wedding.host, wedding.event);
    await openSeating(context, wedding);
    await context.waitForText(/^Read-only/);
    await context.capture();
  },

  async unavailable(context) {
    const {backend, openApp, navigate, waitForText, capture, holdServer} =
      context;
    const host = await createHost(backend);
    const event = await createPublishedEvent(host, {seatingMode: 'open'});
    await openApp({user: host, route: 'Seating', params: {eventId: event.id}});
    await waitForText('This event has open seating');
    await capture('open-seating');
    await navigate('Seating', {eventId: 'deleted'});
    await waitForText('This event no longer exists.');
    await capture('error');
    await holdServer();
    await navigate('Seating', {eventId: 'pending'});
    await capture('loading');
  },
};
