import {createSeatingRule} from '@foyer/domain/seating';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createSeatingEvent} from '../../functions/seating/seatingEvent';
import {addGuest, seatGuest, setUpTestBackend} from '../../support';
import {press} from '../../support/interactions';
import {DRAWER_POINT, fireDrag, fireTap, openDesigner} from './designer';

const backend = setUpTestBackend({deliversNotifications: false});
let fixture;
beforeEach(async () => {
  fixture = await createSeatingEvent(backend);
});

const expectSeat = (guest, expected) =>
  waitFor(async () => expect(await fixture.readSeat(guest)).toBe(expected));

it('swaps two guests when one is dragged onto the other', async () => {
  const {host, ana, kofi, tables} = fixture;
  await seatGuest(host, ana, tables[0], 0);
  await seatGuest(host, kofi, tables[1], 4);
  const {getSeatPoint} = await openDesigner(backend, fixture);

  await fireDrag(
    'plan-pan',
    getSeatPoint(tables[0], 1),
    getSeatPoint(tables[1], 5),
  );

  await expectSeat(ana, 'Table 2, seat 5');
  await expectSeat(kofi, 'Table 1, seat 1');
  expect(await screen.findByText('Send updated tickets (2)')).toBeOnTheScreen();
});

it('unseats a guest who is dragged to the drawer, after confirmation', async () => {
  const {host, ana, tables} = fixture;
  await seatGuest(host, ana, tables[0]);
  const {getSeatPoint} = await openDesigner(backend, fixture);

  await fireDrag('plan-pan', getSeatPoint(tables[0], 1), DRAWER_POINT);
  await screen.findByText(/Their ticket will stop working/);
  await press('Unseat');

  await expectSeat(ana, null);
});

it('seats a guest with a tap on the guest and a tap on a seat', async () => {
  const {getSeatPoint} = await openDesigner(backend, fixture);

  await press(/Kofi Boateng/);
  await fireTap(getSeatPoint(fixture.tables[1], 6));

  await expectSeat(fixture.kofi, 'Table 2, seat 6');
});

it('seats a guest through labelled buttons alone', async () => {
  await openDesigner(backend, fixture);

  await press(/Grace Mensah/);
  await press('Choose a table');
  await press(/Table 2/);
  await press(/Seat 4/);

  await expectSeat(fixture.grace, 'Table 2, seats 3–5');
});

it('adds seats for a party that does not fit, if the host agrees', async () => {
  const {grace, tables, updateTable, readTable} = fixture;
  await updateTable(tables[0], {seatCount: 2});
  const {dragFromDrawer} = await openDesigner(backend, fixture);

  await dragFromDrawer(grace, await readTable(tables[0]), 1);
  await press('Add 1 seat');

  await expectSeat(grace, 'Table 1, seats 1–3');
});

it('warns about a drop that breaks a rule, and keeps it', async () => {
  const {host, ana, kofi, tables, saveRule} = fixture;
  await saveRule(createSeatingRule('apart', ana.id, kofi.id));
  await seatGuest(host, ana, tables[0]);
  const {dragFromDrawer} = await openDesigner(backend, fixture);
  await screen.findByText('Work · keep apart from 1');

  await dragFromDrawer(kofi, tables[0], 5);

  expect(
    await screen.findByText(
      'Ana Ribeiro and Kofi Boateng should be kept apart, but share a table.',
    ),
  ).toBeOnTheScreen();
  await expectSeat(kofi, 'Table 1, seat 5');
});

it('finds a seated guest by search', async () => {
  await seatGuest(fixture.host, fixture.kofi, fixture.tables[1], 3);
  await openDesigner(backend, fixture);

  await press('Search guests');
  fireEvent.changeText(screen.getByLabelText('Find a guest'), 'boat');

  expect(await screen.findByText('Work · Table 2, seat 4')).toBeOnTheScreen();
});

it('filters the drawer by category', async () => {
  await openDesigner(backend, fixture);

  await press('Search guests');
  fireEvent.press(screen.getByRole('radio', {name: 'Work'}));

  await waitFor(() => expect(screen.queryByText('Ana Ribeiro')).toBeNull());
  expect(screen.getByText('Kofi Boateng')).toBeOnTheScreen();
});

it('leaves a guest who is not coming out of the drawer', async () => {
  await fixture.host.call('setReply', {
    eventId: fixture.eventId,
    guestId: fixture.kofi.id,
    replyStatus: 'notComing',
  });

  await openDesigner(backend, fixture);

  expect(screen.getByText('2 to seat')).toBeOnTheScreen();
  expect(screen.queryByText('Kofi Boateng')).toBeNull();
});

describe('saving', () => {
  it('shows an offline drop at once and saves it on reconnection', async () => {
    const {app, dragFromDrawer} = await openDesigner(backend, fixture);
    await app.setNetwork('offline');

    await dragFromDrawer(fixture.ana, fixture.tables[0], 2);
    await screen.findByText('Offline · 1 change to save');
    expect(screen.getByText('2 to seat')).toBeOnTheScreen();
    await app.setNetwork('online');

    await expectSeat(fixture.ana, 'Table 1, seat 2');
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
    await expectSeat(fixture.ana, 'Table 1, seat 2');
  });

  it('saves an offline drop after the host has left the designer', async () => {
    const {app, dragFromDrawer} = await openDesigner(backend, fixture);
    await app.setNetwork('offline');
    await dragFromDrawer(fixture.ana, fixture.tables[0], 2);
    await press('Back');

    await app.setNetwork('online');

    await expectSeat(fixture.ana, 'Table 1, seat 2');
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

    await expectSeat(kofi, 'Table 1, seat 2');
    await expectSeat(ana, 'Table 2, seat 5');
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
});

describe('Seat everyone', () => {
  it('seats everyone with tickets held, and issues the tickets on sending', async () => {
    const {ana, readGuest} = fixture;
    await openDesigner(backend, fixture);
    await press('Hold tickets');
    await screen.findByText('Tickets are on hold');

    await press('Seat everyone');
    await screen.findByText('Seats for 3 guests');
    await press('Apply');
    await screen.findByText('Everyone is seated');
    expect((await readGuest(ana)).ticketCode).toBeNull();
    await press('Send tickets (3)');
    await press('Send');

    await screen.findByText('Sent 3 tickets.');
    expect((await readGuest(ana)).ticketCode).toEqual(expect.any(String));
  });

  it('names a guest who could not be seated, and why', async () => {
    await addGuest(fixture.host, fixture.event, {
      name: 'Chen Wei',
      partySize: 9,
    });
    await openDesigner(backend, fixture);

    await press('Seat everyone');

    expect(
      await screen.findByText('Their party is bigger than any table'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Chen Wei +8')).toBeOnTheScreen();
  });

  it('offers a new proposal in place of a stale one', async () => {
    await openDesigner(backend, fixture);
    await press('Seat everyone');
    await screen.findByText('Seats for 3 guests');
    await addGuest(fixture.host, fixture.event, {name: 'Chen Wei'});

    await press('Apply');
    await press('Suggest again');

    expect(await screen.findByText('Seats for 4 guests')).toBeOnTheScreen();
  });
});
