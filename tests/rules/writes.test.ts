import {getOutcome, setUpRules} from './rulesEnvironment';

const connectAs = setUpRules();

const updateDocument = (userId, path, fields) =>
  getOutcome(connectAs(userId).doc(path).update(fields));
const setDocument = (userId, path, data) =>
  getOutcome(connectAs(userId).doc(path).set(data));

function buildCheckIn(scannedAt) {
  return {
    'scans.first': {
      scannedAt,
      arrivedCount: 1,
      deviceName: 'Door',
      isUndone: false,
    },
    checkedInAt: scannedAt,
    checkedInBy: 'Door',
    arrivedCount: 1,
  };
}

const RULE = {id: 'one', type: 'apart', guestIds: ['ana', 'omar']};
const CONFLICT = {
  id: 'one',
  type: 'revokedTicket',
  guestId: 'ana',
  guestName: 'Ana',
  scannedAt: 1,
  arrivedCount: 1,
  deviceName: 'Door',
  reason: null,
  resolvedAt: null,
};

describe('an update', () => {
  it.each([
    ['users/anaUser', 'anaUser', 'host', {name: 'Ana R', pushEnabled: false}],
    ['notifications/one', 'anaUser', 'omarUser', {readAt: 1}],
    ['events/open', 'host', 'anaUser', {firstCheckInAt: 1}],
    ['events/open/guests/ana', 'host', 'anaUser', buildCheckIn(1)],
    ['events/open/guests/ana', 'host', 'otherHost', buildCheckIn(2)],
    ['events/open/files/menu', 'host', 'anaUser', {name: 'Dinner'}],
  ])(
    'of %s is allowed to %s but not to %s',
    async (path, allowedUser, deniedUser, fields) => {
      expect(await updateDocument(deniedUser, path, fields)).toBe('denied');
      expect(await updateDocument(allowedUser, path, fields)).toBe('allowed');
    },
  );

  it.each([
    ['users/anaUser', {role: 'host'}, 'anaUser'],
    ['users/anaUser', {email: 'other@example.test'}, 'anaUser'],
    ['users/anaUser', {name: ''}, 'anaUser'],
    ['users/anaUser', {name: 'x'.repeat(121)}, 'anaUser'],
    ['users/anaUser', {phone: '1'.repeat(41)}, 'anaUser'],
    ['events/open/files/menu', {name: 'x'.repeat(121)}, 'host'],
    ['users/anaUser', {pushEnabled: 'yes'}, 'anaUser'],
    ['plans/host', {eventLimit: 99}, 'host'],
    ['notifications/one', {status: 'sent'}, 'anaUser'],
    ['events/open', {hostId: 'otherHost'}, 'host'],
    ['events/open', {endAt: 1}, 'host'],
    ['events/open/guests/ana', {ticketCode: 'forged'}, 'host'],
    ['events/open/guests/ana', {arrivedCount: 11}, 'host'],
    ['events/open/guestAccounts/anaUser', {guestIds: ['omar']}, 'anaUser'],
    ['events/open/tables/one', {seats: ['ana']}, 'host'],
    ['events/open/files/menu', {storageKey: 'files/other.pdf'}, 'host'],
    ['events/ended/files/menu', {name: 'Dinner'}, 'host'],
    ['events/deleted/guests/ana', buildCheckIn(1), 'host'],
  ])('of %s with %j is denied to its owner', async (path, fields, owner) => {
    expect(await updateDocument(owner, path, fields)).toBe('denied');
  });
});

describe('a creation', () => {
  it.each([
    ['events/open/seatingRules/one', RULE],
    ['events/open/checkInConflicts/one', CONFLICT],
    ['events/ended/checkInConflicts/one', CONFLICT],
  ])('of %s is allowed to the host but not to a guest', async (path, data) => {
    expect(await setDocument('anaUser', path, data)).toBe('denied');
    expect(await setDocument('host', path, data)).toBe('allowed');
  });

  it.each([
    ['users/host', {role: 'host'}],
    ['events/new', {hostId: 'host'}],
    ['events/open/guests/new', {name: 'Lena'}],
    ['events/open/counters/totals', {headcount: 0}],
    ['events/open/categories/new', {name: 'Family'}],
    ['events/open/threads/ana/messages/new', {body: 'Hello'}],
    ['events/open/seatingRules/one', {...RULE, guestIds: ['ana', 'ana']}],
    ['events/open/checkInConflicts/one', {...CONFLICT, extra: true}],
    ['events/ended/seatingRules/one', RULE],
  ])('of %s with %j is denied to the host', async (path, data) => {
    expect(await setDocument('host', path, data)).toBe('denied');
  });
});

it('accepts 200 scans of a guest and denies the 201st', async () => {
  const addScans = scanIds =>
    updateDocument(
      'host',
      'events/open/guests/ana',
      Object.fromEntries(scanIds.map(id => [`scans.${id}`, {isUndone: true}])),
    );
  const scanIds = Array.from({length: 199}, (_, index) => `scan${index}`);

  expect(await addScans(['first', ...scanIds])).toBe('allowed');
  expect(await addScans(['last'])).toBe('denied');
});

it('keeps a recorded scan from being removed', async () => {
  expect(
    await updateDocument('host', 'events/open/guests/omar', buildCheckIn(1)),
  ).toBe('allowed');
  expect(
    await updateDocument('host', 'events/open/guests/omar', {scans: {}}),
  ).toBe('denied');
});

it('accepts a check-in for an ended event only if it was scanned before the end', async () => {
  const twoHoursAgo = Date.now() - 7_200_000;

  expect(
    await updateDocument(
      'host',
      'events/ended/guests/ana',
      buildCheckIn(Date.now()),
    ),
  ).toBe('denied');
  expect(
    await updateDocument(
      'host',
      'events/ended/guests/ana',
      buildCheckIn(twoHoursAgo),
    ),
  ).toBe('allowed');
});

it('lets the host delete a seating rule but not a guest', async () => {
  const deleteDocument = path =>
    getOutcome(connectAs('host').doc(path).delete());

  expect(await deleteDocument('events/open/seatingRules/two')).toBe('allowed');
  expect(await deleteDocument('events/open/guests/ana')).toBe('denied');
});
