import {paths} from '@foyer/domain/model';
import {createSeatingRule} from '@foyer/domain/seating';
import {addGuest, seatGuest, setUpTestBackend} from '../../support';
import {createSeatingEvent} from './seatingEvent';

const backend = setUpTestBackend({deliversNotifications: false});
let fixture;
beforeEach(async () => {
  fixture = await createSeatingEvent(backend);
});

const proposeSeating = () =>
  fixture.host.call('proposeSeating', {eventId: fixture.eventId});
const applyProposal = ({fingerprint, placements}) =>
  fixture.host.call('applySeatingProposal', {
    eventId: fixture.eventId,
    fingerprint,
    placements,
  });

it('seats nobody and issues no ticket before the proposal is applied', async () => {
  const {ana, readSeat, readGuest} = fixture;

  expect((await proposeSeating()).placements).toHaveLength(3);
  expect(await readSeat(ana)).toBeNull();
  expect((await readGuest(ana)).ticketCode).toBeNull();
});

it('issues each ticket once, also when the application is repeated', async () => {
  const {eventId, grace, readGuest} = fixture;
  const proposal = await proposeSeating();
  await applyProposal(proposal);
  const guest = await readGuest(grace);

  await applyProposal(proposal);

  expect(guest.seat.seatIndexes).toHaveLength(3);
  expect(await readGuest(grace)).toEqual(guest);
  expect(await backend.readDocument(paths.counters(eventId))).toMatchObject({
    seatedGuestCount: 3,
  });
});

it('omits seated guests, guests who are not coming and reserved tables', async () => {
  const {host, eventId, ana, kofi, grace, tables, updateTable} = fixture;
  await seatGuest(host, ana, tables[0]);
  await updateTable(tables[0], {isReserved: true});
  await host.call('setReply', {
    eventId,
    guestId: kofi.id,
    replyStatus: 'notComing',
  });

  expect(await proposeSeating()).toMatchObject({
    placements: [
      {guestId: grace.id, tableId: tables[1].id, seatIndexes: [0, 1, 2]},
    ],
    unseatedGuests: [],
  });
});

it('names the guests of contradictory rules', async () => {
  const {ana, kofi, grace, saveRule} = fixture;
  await saveRule(createSeatingRule('together', ana.id, kofi.id));
  await saveRule(createSeatingRule('together', kofi.id, grace.id));
  await saveRule(createSeatingRule('apart', ana.id, grace.id));

  const {unseatedGuests} = await proposeSeating();

  expect(unseatedGuests.map(({reason}) => reason)).toEqual([
    'contradictory_rules',
    'contradictory_rules',
    'contradictory_rules',
  ]);
});

it.each([
  [
    'a seat assignment',
    ({host, kofi, tables}) => seatGuest(host, kofi, tables[1], 7),
  ],
  [
    'a new rule',
    ({saveRule, ana, grace}) =>
      saveRule(createSeatingRule('apart', ana.id, grace.id)),
  ],
  ['a new guest', ({host, event}) => addGuest(host, event)],
  [
    'a deleted guest',
    ({host, eventId, kofi}) =>
      host.call('deleteGuests', {eventId, guestIds: [kofi.id]}),
  ],
  [
    'a reserved table',
    ({updateTable, tables}) => updateTable(tables[0], {isReserved: true}),
  ],
])('refuses the whole proposal after %s', async (_, makeChange) => {
  const proposal = await proposeSeating();
  await makeChange(fixture);

  await expect(applyProposal(proposal)).rejects.toMatchObject({
    reason: 'proposal_stale',
  });
  expect(await fixture.readSeat(fixture.ana)).toBeNull();
});

it('accepts a proposal after a table has only been moved', async () => {
  const proposal = await proposeSeating();
  await fixture.updateTable(fixture.tables[0], {y: 400});

  await applyProposal(proposal);

  expect(await fixture.readSeat(fixture.ana)).toMatch(/^Table \d, seat \d$/);
});

it('refuses placements that give a party the wrong number of seats', async () => {
  const {fingerprint} = await proposeSeating();
  const placements = [
    {
      guestId: fixture.ana.id,
      tableId: fixture.tables[0].id,
      seatIndexes: [0, 1],
    },
  ];

  await expect(applyProposal({fingerprint, placements})).rejects.toMatchObject({
    reason: 'proposal_stale',
  });
});
