import {collections, paths} from '@foyer/domain/model';
import {addGuests, seatGuest, setUpTestBackend} from '../../support';
import {createSeatingEvent} from './seatingEvent';

const backend = setUpTestBackend({
  instanceCount: 3,
  deliversNotifications: false,
});
let fixture;
beforeEach(async () => {
  fixture = await createSeatingEvent(backend);
});

async function countTicketNotifications({id}) {
  const notifications = await backend.readCollection(
    collections.notifications(),
  );
  return notifications.filter(
    ({guestId, type, channel}) =>
      guestId === id && type === 'ticket' && channel === 'email',
  ).length;
}

it('gives a party its seats and one ticket', async () => {
  const {host, eventId, grace, tables} = fixture;

  const guest = await seatGuest(host, grace, tables[0], 2);

  expect(guest).toMatchObject({
    ticketCode: expect.any(String),
    seat: {tableLabel: 'Table 1', seatIndexes: [1, 2, 3]},
  });
  expect(await backend.readDocument(paths.counters(eventId))).toMatchObject({
    seatedGuestCount: 1,
  });
  expect(await countTicketNotifications(grace)).toBe(1);
});

it('keeps the code of a moved guest and sends no email', async () => {
  const {host, ana, tables} = fixture;
  const {ticketCode} = await seatGuest(host, ana, tables[0]);

  expect(await seatGuest(host, ana, tables[1], 4)).toMatchObject({
    ticketCode,
    seat: {tableLabel: 'Table 2', seatIndexes: [4]},
  });
  expect(await countTicketNotifications(ana)).toBe(1);
});

it('swaps two guests once, also when the request is repeated', async () => {
  const {host, eventId, ana, kofi, tables, readGuest} = fixture;
  const anaCode = (await seatGuest(host, ana, tables[0], 0)).ticketCode;
  const kofiCode = (await seatGuest(host, kofi, tables[1], 5)).ticketCode;
  const swap = {
    eventId,
    guestId: ana.id,
    tableId: tables[1].id,
    seatIndex: 5,
    swapGuestId: kofi.id,
  };

  await host.call('assignSeat', swap);
  await host.call('assignSeat', swap);

  expect(await readGuest(ana)).toMatchObject({
    ticketCode: anaCode,
    seat: {tableLabel: 'Table 2', seatIndexes: [5]},
  });
  expect(await readGuest(kofi)).toMatchObject({
    ticketCode: kofiCode,
    seat: {tableLabel: 'Table 1', seatIndexes: [0]},
  });
});

it.each([['unseatGuests'], ['deleteGuests']])(
  'frees the seat and revokes the ticket on %s',
  async operationName => {
    const {host, eventId, ana, tables, readSeat} = fixture;
    const {ticketCode} = await seatGuest(host, ana, tables[0]);

    await host.call(operationName, {eventId, guestIds: [ana.id]});

    expect(await readSeat(ana)).toBeNull();
    expect(
      await backend.readDocument(paths.revokedTicket(eventId, ticketCode)),
    ).toMatchObject({guestId: ana.id});
    expect(await backend.readDocument(paths.counters(eventId))).toMatchObject({
      seatedGuestCount: 0,
    });
  },
);

it('issues a new code to a guest who is seated again', async () => {
  const {host, eventId, ana, tables} = fixture;
  const {ticketCode} = await seatGuest(host, ana, tables[0]);
  await host.call('unseatGuests', {eventId, guestIds: [ana.id]});

  expect([null, ticketCode]).not.toContain(
    (await seatGuest(host, ana, tables[0])).ticketCode,
  );
});

it('issues no ticket while tickets are held', async () => {
  const {host, eventId, ana, tables} = fixture;
  await host.call('holdTickets', {eventId});

  expect(await seatGuest(host, ana, tables[0])).toMatchObject({
    ticketCode: null,
    seat: null,
  });
});

it('refuses a guest who is not coming', async () => {
  const {host, eventId, ana, tables} = fixture;
  await host.call('setReply', {
    eventId,
    guestId: ana.id,
    replyStatus: 'notComing',
  });

  await expect(seatGuest(host, ana, tables[0])).rejects.toMatchObject({
    reason: 'seating_guest_not_coming',
  });
});

it('refuses a seat that the table does not have', async () => {
  await expect(
    seatGuest(fixture.host, fixture.ana, fixture.tables[0], 8),
  ).rejects.toMatchObject({reason: 'seat_not_found'});
});

it('refuses seats in an event with open seating', async () => {
  const {host, eventId, ana, tables} = fixture;
  await host.call('updateEventOptions', {eventId, seatingMode: 'open'});

  await expect(seatGuest(host, ana, tables[0])).rejects.toMatchObject({
    reason: 'seating_is_open',
  });
});

describe('races between instances', () => {
  it('leaves a guest whom two phones move with one seat and the same code', async () => {
    const {host, ana, tables, readTables, readGuest} = fixture;
    const {ticketCode} = await seatGuest(host, ana, tables[0]);

    await Promise.all([
      seatGuest(host, ana, tables[1], 3),
      seatGuest(host, ana, tables[0], 6),
    ]);

    const storedTables = await readTables();
    const {seat, ticketCode: storedCode} = await readGuest(ana);
    expect(storedTables.flatMap(table => table.seats).filter(Boolean)).toEqual([
      ana.id,
    ]);
    expect(
      storedTables.find(table => table.id === seat.tableId).seats[
        seat.seatIndexes[0]
      ],
    ).toBe(ana.id);
    expect(storedCode).toBe(ticketCode);
  });

  it('gives a seat and a ticket to one of ten guests dropped on it', async () => {
    const {host, event, eventId, tables, readTable} = fixture;
    const guests = await addGuests(host, event, 10);

    const results = await Promise.allSettled(
      guests.map(guest => seatGuest(host, guest, tables[0], 2)),
    );

    const ticketHolders = (
      await backend.readCollection(collections.guests(eventId))
    ).filter(guest => guest.ticketCode);
    expect(
      results.filter(result => result.reason?.reason === 'seat_taken'),
    ).toHaveLength(9);
    expect(ticketHolders.map(guest => guest.id)).toEqual([
      (await readTable(tables[0])).seats[2],
    ]);
  });

  it('either seats a guest or removes that seat', async () => {
    const {host, ana, tables, updateTable} = fixture;

    const results = await Promise.allSettled([
      seatGuest(host, ana, tables[0], 7),
      updateTable(tables[0], {seatCount: 4}),
    ]);

    expect(results.map(result => result.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });
});
