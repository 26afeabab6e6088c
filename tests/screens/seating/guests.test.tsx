import {createSeatingRule} from '@foyer/domain/seating';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createSeatingEvent} from '../../functions/seating/seatingEvent';
import {addGuest, seatGuest, setUpTestBackend} from '../../support';
import {press} from '../../support/interactions';
import {
  DRAWER_POINT,
  expectSeat,
  fireDrag,
  fireTap,
  openDesigner,
} from './designer';

const backend = setUpTestBackend({deliversNotifications: false});
let fixture;
beforeEach(async () => {
  fixture = await createSeatingEvent(backend);
});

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

  await expectSeat(fixture, ana, 'Table 2, seat 5');
  await expectSeat(fixture, kofi, 'Table 1, seat 1');
  expect(await screen.findByText('Send updated tickets (2)')).toBeOnTheScreen();
});

it('unseats a guest who is dragged to the drawer, after confirmation', async () => {
  const {host, ana, tables} = fixture;
  await seatGuest(host, ana, tables[0]);
  const {getSeatPoint} = await openDesigner(backend, fixture);

  await fireDrag('plan-pan', getSeatPoint(tables[0], 1), DRAWER_POINT);
  await screen.findByText(/Their ticket will stop working/);
  await press('Unseat');

  await expectSeat(fixture, ana, null);
});

it('seats a guest with a tap on the guest and a tap on a seat', async () => {
  const {getSeatPoint} = await openDesigner(backend, fixture);

  await press(/Kofi Boateng/);
  await fireTap(getSeatPoint(fixture.tables[1], 6));

  await expectSeat(fixture, fixture.kofi, 'Table 2, seat 6');
});

it('seats a guest through labelled buttons alone', async () => {
  await openDesigner(backend, fixture);

  await press(/Grace Mensah/);
  await press('Choose a table');
  await press(/Table 2/);
  await press(/Seat 4/);

  await expectSeat(fixture, fixture.grace, 'Table 2, seats 3–5');
});

it('lists the tables with room for a party first', async () => {
  await fixture.updateTable(fixture.tables[0], {seatCount: 2});
  await openDesigner(backend, fixture);

  await press(/Grace Mensah/);
  await press('Choose a table');

  expect(
    screen.getAllByText(/seats free/).map(text => text.props.children),
  ).toEqual(['8 seats free', '2 seats free']);
});

it('adds seats for a party that does not fit, if the host agrees', async () => {
  const {grace, tables, updateTable, readTable} = fixture;
  await updateTable(tables[0], {seatCount: 2});
  const {dragFromDrawer} = await openDesigner(backend, fixture);

  await dragFromDrawer(grace, await readTable(tables[0]), 1);
  await press('Add 1 seat');

  await expectSeat(fixture, grace, 'Table 1, seats 1–3');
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
  await expectSeat(fixture, kofi, 'Table 1, seat 5');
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

  it('says that applying sends tickets', async () => {
    await openDesigner(backend, fixture);

    await press('Seat everyone');
    await screen.findByText('Applying sends 3 tickets');
    await press('Apply');

    expect(
      await screen.findByText('Seated 3 guests. Tickets are on their way.'),
    ).toBeOnTheScreen();
  });

  it('names a guest who could not be seated, and why', async () => {
    await addGuest(fixture.host, fixture.event, {
      name: 'Chen Wei',
      partySize: 9,
    });
    await openDesigner(backend, fixture);

    await press('Seat everyone');
    await press('1 guest couldn’t be seated');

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
