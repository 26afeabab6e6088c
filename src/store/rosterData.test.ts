import {deriveCheckInFields} from '@foyer/domain/checkIn';
import {applyRosterChange, EMPTY_ROSTER_DOCUMENTS} from './rosterData';

function buildGuest(id, name, scans = {}) {
  return {id, name, partySize: 1, ...deriveCheckInFields(scans, 1)};
}

function receiveGuests(
  roster,
  documents,
  {isComplete = false, removedIds = []} = {},
) {
  return applyRosterChange(roster, {
    guests: {isComplete, documents, removedIds},
  });
}

const ROSTER = receiveGuests(EMPTY_ROSTER_DOCUMENTS, [
  buildGuest('1', 'Zed'),
  buildGuest('2', 'émile'),
  buildGuest('3', 'Adam'),
]);
const getNames = roster => roster.guests.map(guest => guest.name);

it('keeps name order when guests are added, renamed and removed', () => {
  const roster = receiveGuests(
    ROSTER,
    [buildGuest('4', 'Zoe'), buildGuest('1', 'Bea'), buildGuest('5', 'Aaron')],
    {removedIds: ['3']},
  );

  expect(getNames(roster)).toEqual(['Aaron', 'Bea', 'émile', 'Zoe']);
});

it('removes a guest whom a complete snapshot lacks', () => {
  expect(
    getNames(
      receiveGuests(ROSTER, [buildGuest('2', 'émile')], {isComplete: true}),
    ),
  ).toEqual(['émile']);
});

it('keeps the list’s identity when a reconnect delivers equal guests', () => {
  const copies = JSON.parse(JSON.stringify(ROSTER.guests));

  expect(receiveGuests(ROSTER, copies, {isComplete: true}).guests).toBe(
    ROSTER.guests,
  );
});

it('keeps a confirmed check-in when an older snapshot arrives', () => {
  const scan = {
    scannedAt: 1000,
    arrivedCount: 1,
    deviceName: 'Front',
    isUndone: false,
  };
  const roster = receiveGuests(ROSTER, [buildGuest('3', 'Adam', {scan})]);

  expect(
    receiveGuests(roster, [buildGuest('3', 'Adam')]).guests[0].checkedInAt,
  ).toBe(1000);
});
