import {screen} from '@testing-library/react-native';
import {createSeatingEvent} from '../../functions/seating/seatingEvent';
import {seatGuest, setUpTestBackend} from '../../support';
import {press} from '../../support/interactions';
import {expectSeat, fireDrag, openDesigner} from './designer';

const backend = setUpTestBackend({deliversNotifications: false});
let fixture;
beforeEach(async () => {
  fixture = await createSeatingEvent(backend);
});

it('shows an offline drop at once and saves it on reconnection', async () => {
  const {app, dragFromDrawer} = await openDesigner(backend, fixture);
  await app.setNetwork('offline');

  await dragFromDrawer(fixture.ana, fixture.tables[0], 2);
  await screen.findByText('Offline · 1 change to save');
  expect(screen.getByText('2 to seat')).toBeOnTheScreen();
  await app.setNetwork('online');

  await expectSeat(fixture, fixture.ana, 'Table 1, seat 2');
});

it('rolls back a drop that the server refuses, with the reason', async () => {
  const {host, ana, kofi, tables} = fixture;
  const {app, dragFromDrawer} = await openDesigner(backend, fixture);
  await app.setNetwork('offline');
  await dragFromDrawer(ana, tables[0], 2);
  await seatGuest(host, kofi, tables[0], 1);

  await app.setNetwork('online');

  expect(
    await screen.findByText(
      'Seating change not saved. Someone else has that seat.',
    ),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Ana Ribeiro')).toBeOnTheScreen();
});

it('retries a drop whose response was lost', async () => {
  const {dragFromDrawer} = await openDesigner(backend, fixture);
  backend.dropNextResponse('assignSeat');

  await dragFromDrawer(fixture.ana, fixture.tables[0], 2);

  expect(await screen.findByText('Saved · 1 of 3 seated')).toBeOnTheScreen();
  await expectSeat(fixture, fixture.ana, 'Table 1, seat 2');
});

it('saves an offline drop after the host has left the designer', async () => {
  const {app, dragFromDrawer} = await openDesigner(backend, fixture);
  await app.setNetwork('offline');
  await dragFromDrawer(fixture.ana, fixture.tables[0], 2);
  await press('Back');

  await app.setNetwork('online');

  await expectSeat(fixture, fixture.ana, 'Table 1, seat 2');
});

it('saves offline drops in order after the app was killed', async () => {
  const {ana, kofi, tables} = fixture;
  const {app, dragFromDrawer, getSeatPoint} = await openDesigner(
    backend,
    fixture,
  );
  await app.setNetwork('offline');
  await dragFromDrawer(ana, tables[0], 2);
  await fireDrag(
    'plan-pan',
    getSeatPoint(tables[0], 2),
    getSeatPoint(tables[1], 5),
  );
  await dragFromDrawer(kofi, tables[0], 2);
  await screen.findByText('Offline · 3 changes to save');

  await app.restart();
  await app.setNetwork('online');

  await expectSeat(fixture, kofi, 'Table 1, seat 2');
  await expectSeat(fixture, ana, 'Table 2, seat 5');
});

it('reports the refusal of a drop from before the app was killed', async () => {
  const {host, ana, kofi, tables} = fixture;
  const {app, dragFromDrawer} = await openDesigner(backend, fixture);
  await app.setNetwork('offline');
  await dragFromDrawer(ana, tables[0], 2);
  await seatGuest(host, kofi, tables[0], 1);

  await app.restart();
  await app.setNetwork('online');

  expect(
    await screen.findByText(
      'Seating change not saved. Someone else has that seat.',
    ),
  ).toBeOnTheScreen();
});

describe('with full storage', () => {
  async function dropOffline() {
    const designer = await openDesigner(backend, fixture);
    await designer.app.setNetwork('offline');
    const setItem = jest
      .spyOn(designer.app.device.storage, 'setItem')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await designer.dragFromDrawer(fixture.ana, fixture.tables[0], 2);
    return {...designer, setItem};
  }

  it('warns until the server has the drop', async () => {
    const {app} = await dropOffline();
    expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();

    await app.setNetwork('online');

    await screen.findByText('Saved · 1 of 3 seated');
    expect(screen.queryByText(/storage is full/)).toBeNull();
  });

  it('stops warning once a later write stores the queue', async () => {
    const {dragFromDrawer, setItem} = await dropOffline();
    await screen.findByText(/storage is full/);
    setItem.mockRestore();

    await dragFromDrawer(fixture.kofi, fixture.tables[0], 5);

    await screen.findByText('Offline · 2 changes to save');
    expect(screen.queryByText(/storage is full/)).toBeNull();
  });
});
