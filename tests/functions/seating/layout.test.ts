import {collections} from '@foyer/domain/model';
import {addTable, endEvent, seatGuest, setUpTestBackend} from '../../support';
import {createSeatingEvent} from './seatingEvent';

const backend = setUpTestBackend({
  instanceCount: 2,
  deliversNotifications: false,
});
let fixture;
beforeEach(async () => {
  fixture = await createSeatingEvent(backend);
});

it('blocks only the seat count that would remove an occupied seat', async () => {
  const {host, ana, tables, updateTable, readTable} = fixture;
  await seatGuest(host, ana, tables[0], 6);

  await updateTable(tables[0], {seatCount: 10});
  await updateTable(tables[0], {seatCount: 7});

  await expect(updateTable(tables[0], {seatCount: 6})).rejects.toMatchObject({
    reason: 'seats_occupied',
    details: {guestNames: 'Ana Ribeiro'},
  });
  expect((await readTable(tables[0])).seats).toEqual([
    null,
    null,
    null,
    null,
    null,
    null,
    ana.id,
  ]);
});

it('refuses to delete a table with guests, naming them', async () => {
  const {host, eventId, ana, grace, tables} = fixture;
  await seatGuest(host, ana, tables[0], 0);
  await seatGuest(host, grace, tables[0], 4);

  const request = host.call('changeLayout', {
    eventId,
    changes: [{type: 'deleteItem', id: tables[0].id}],
  });

  await expect(request).rejects.toMatchObject({
    reason: 'seats_occupied',
    details: {guestNames: 'Ana Ribeiro, Grace Mensah'},
  });
});

it.each([
  ['items_overlap', {x: 100}],
  ['items_overlap', {seatCount: 20, x: 20}],
  ['table_label_taken', {label: 'table 2'}],
  ['invalid_input', {seatCount: 21}],
  ['invalid_input', {label: ' '}],
  ['invalid_input', {x: 1e9}],
])('refuses with %s the table fields %j', async (reason, fields) => {
  const {tables, updateTable, readTable} = fixture;

  await expect(updateTable(tables[0], fields)).rejects.toMatchObject({reason});
  expect(await readTable(tables[0])).toEqual(tables[0]);
});

it('accepts one of two simultaneous moves to the same position', async () => {
  const {tables, updateTable} = fixture;

  const results = await Promise.allSettled(
    tables.map(table => updateTable(table, {x: 0, y: 400})),
  );

  expect(
    results.map(result => result.reason?.reason ?? 'saved').sort(),
  ).toEqual(['items_overlap', 'saved']);
});

it('stores none of the changes of a request that has an invalid one', async () => {
  const {host, eventId} = fixture;
  const stage = {
    type: 'stage',
    label: 'Stage',
    x: 0,
    width: 200,
    height: 80,
    rotation: 0,
  };
  const changes = [-400, 0].map(y => ({
    type: 'addLandmark',
    id: `stage${y}`,
    fields: {...stage, y},
  }));

  await expect(
    host.call('changeLayout', {eventId, changes}),
  ).rejects.toMatchObject({reason: 'items_overlap'});
  expect(await backend.readCollection(collections.landmarks(eventId))).toEqual(
    [],
  );
});

it('keeps the guests of a table whose addition is retried', async () => {
  const {host, eventId, ana, tables, readSeat} = fixture;
  await seatGuest(host, ana, tables[0]);

  await host.call('changeLayout', {
    eventId,
    changes: [{type: 'addTable', id: tables[0].id, fields: tables[0]}],
  });

  expect(await readSeat(ana)).toBe('Table 1, seat 1');
});

it('puts the new name of a table on its tickets', async () => {
  const {host, ana, tables, updateTable, readGuest} = fixture;
  const {ticketCode} = await seatGuest(host, ana, tables[0]);

  await updateTable(tables[0], {label: 'Oak'});

  expect(await readGuest(ana)).toMatchObject({
    ticketCode,
    seat: {tableLabel: 'Oak'},
  });
});

it('refuses changes to an ended event', async () => {
  await endEvent(fixture.host, fixture.event);

  await expect(addTable(fixture.host, fixture.event)).rejects.toMatchObject({
    reason: 'event_ended',
  });
});
