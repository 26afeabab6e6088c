import {collections} from '@foyer/domain/model';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createSeatingEvent} from '../../functions/seating/seatingEvent';
import {endEvent, seatGuest, setUpTestBackend} from '../../support';
import {press} from '../../support/interactions';
import {fireDrag, fireTap, openDesigner} from './designer';

const backend = setUpTestBackend({deliversNotifications: false});
let fixture;
beforeEach(async () => {
  fixture = await createSeatingEvent(backend);
});

const expectTable = (table, fields) =>
  waitFor(async () =>
    expect(await fixture.readTable(table)).toMatchObject(fields),
  );
const expectTableCount = tableCount =>
  waitFor(async () =>
    expect(await fixture.readTables()).toHaveLength(tableCount),
  );

it('snaps a dragged table to the grid, and undo returns it', async () => {
  const [table] = fixture.tables;
  const {getPoint} = await openDesigner(backend, fixture);

  await fireDrag('plan-pan', getPoint(table), getPoint({x: 7, y: 153}));
  await expectTable(table, {x: 0, y: 160});
  await press('Undo layout change');

  await expectTable(table, {x: 0, y: 0});
});

it('discards unsaved changes, and leaves nothing of them to undo', async () => {
  const {app, getPoint} = await openDesigner(backend, fixture);
  await app.setNetwork('offline');
  await fireDrag(
    'plan-pan',
    getPoint(fixture.tables[0]),
    getPoint({x: 0, y: 160}),
  );
  await screen.findByText('Offline · 1 change to save');

  await press('More seating actions');
  await press('Discard unsaved changes');
  await press('Discard');

  await screen.findByText('Offline · 0 of 3 seated');
  expect(
    screen.getByRole('button', {name: 'Undo layout change'}),
  ).toBeDisabled();
});

it('adds many tables at once and undoes them in one step', async () => {
  await openDesigner(backend, fixture);

  await press('More seating actions');
  await press('Add many tables');
  await press('Add 6 round tables of 8');
  await expectTableCount(8);
  await press('Undo layout change');

  await expectTableCount(2);
});

it('renames, resizes, rotates and reserves a table', async () => {
  const [table] = fixture.tables;
  const {getPoint} = await openDesigner(backend, fixture);

  await fireTap(getPoint(table));
  await press('Increase seats');
  await press('Rotate 15° left');
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Oak');
  await press('Close');

  await expectTable(table, {
    label: 'Oak',
    seatCount: 9,
    rotation: 345,
    isReserved: true,
  });
});

it('duplicates a table without its guests', async () => {
  const {host, ana, tables, readTables} = fixture;
  await seatGuest(host, ana, tables[0]);
  const {getPoint} = await openDesigner(backend, fixture);

  await fireTap(getPoint(tables[0]));
  fireEvent.press(await screen.findByText('Edit table'));
  await press('Duplicate');

  await expectTableCount(3);
  expect(
    (await readTables()).find(({label}) => label === 'Table 3').seats,
  ).toEqual(Array(8).fill(null));
});

it('blocks the deletion of a table with guests, naming them', async () => {
  await seatGuest(fixture.host, fixture.ana, fixture.tables[0]);
  const {getPoint} = await openDesigner(backend, fixture);

  await fireTap(getPoint(fixture.tables[0]));
  fireEvent.press(await screen.findByText('Edit table'));
  await press('Delete');

  expect(
    await screen.findByText(
      'Those seats at Table 1 are taken. Move or unseat Ana Ribeiro first.',
    ),
  ).toBeOnTheScreen();
});

it('adds a landmark', async () => {
  await openDesigner(backend, fixture);

  await press('More seating actions');
  await press(/Add a landmark/);
  await press('Dance floor');

  await waitFor(async () =>
    expect(
      await backend.readCollection(collections.landmarks(fixture.eventId)),
    ).toMatchObject([{label: 'Dance floor'}]),
  );
});

it('adds and deletes a rule', async () => {
  const {eventId, ana, kofi} = fixture;
  const readRules = () =>
    backend.readCollection(collections.seatingRules(eventId));
  await openDesigner(backend, fixture);
  await press('More seating actions');
  await press(/Seating rules/);

  await press('Add a rule');
  fireEvent.press(await screen.findByText('Keep apart'));
  await press(/First guest/);
  await press(/Ana Ribeiro/);
  await press(/Second guest/);
  await press(/Kofi Boateng/);
  await press('Save rule');
  await waitFor(async () =>
    expect(await readRules()).toMatchObject([
      {type: 'apart', guestIds: [ana.id, kofi.id]},
    ]),
  );
  await press('Delete the rule for Ana Ribeiro and Kofi Boateng');

  await waitFor(async () => expect(await readRules()).toEqual([]));
});

it('offers no edit once the event has ended', async () => {
  await endEvent(fixture.host, fixture.event);
  const {getPoint} = await openDesigner(backend, fixture);

  await fireDrag(
    'plan-pan',
    getPoint(fixture.tables[0]),
    getPoint({x: 0, y: 160}),
  );

  expect(screen.getByText('Read-only · 0 of 3 seated')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {
      name: /Seat everyone|Add a round table|Undo/,
    }),
  ).toBeNull();
});
