import {getOutcome, setUpRules} from './rulesEnvironment';

const connectAs = setUpRules();

const getDocument = (userId, path) =>
  getOutcome(connectAs(userId).doc(path).get());
const listCollection = (userId, path) =>
  getOutcome(connectAs(userId).collection(path).get());

it.each([
  ['users/anaUser', 'anaUser', 'host'],
  ['plans/host', 'host', 'otherHost'],
  ['notifications/one', 'anaUser', 'omarUser'],
  ['events/open', 'host', 'otherHost'],
  ['events/open', 'anaUser', null],
  ['events/open', 'lenaUser', 'otherHost'],
  ['events/open/guests/ana', 'anaUser', 'omarUser'],
  ['events/open/waitlist/ana', 'anaUser', 'omarUser'],
  ['events/open/threads/ana', 'anaUser', 'omarUser'],
  ['events/open/guestAccounts/anaUser', 'anaUser', 'omarUser'],
  ['events/open/guestNotes/ana', 'host', 'anaUser'],
  ['events/open/counters/totals', 'host', 'anaUser'],
])(
  'lets %s be read by %s but not by %s',
  async (path, allowedUser, deniedUser) => {
    expect(await getDocument(allowedUser, path)).toBe('allowed');
    expect(await getDocument(deniedUser, path)).toBe('denied');
  },
);

it.each([
  ['events/open/guests', 'host', 'anaUser'],
  ['events/open/guests', 'host', 'otherHost'],
  ['events/open/waitlist', 'host', 'anaUser'],
  ['events/open/threads', 'host', 'anaUser'],
  ['events/open/threads/ana/messages', 'anaUser', 'omarUser'],
  ['events/open/threads/ana/messages', 'host', 'otherHost'],
  ['events/open/categories', 'host', 'anaUser'],
  ['events/open/revokedTickets', 'host', 'anaUser'],
  ['events/open/seatingRules', 'host', 'anaUser'],
  ['events/open/checkInConflicts', 'host', 'anaUser'],
  ['events/open/files', 'anaUser', 'otherHost'],
  ['events/open/tables', 'anaUser', 'otherHost'],
  ['events/open/landmarks', 'anaUser', null],
  ['events/open/files', 'anaUser', 'lenaUser'],
  ['events/open/tables', 'anaUser', 'lenaUser'],
  ['events/held/tables', 'host', 'anaUser'],
  ['events/held/landmarks', 'host', 'anaUser'],
])(
  'lets %s be listed by %s but not by %s',
  async (path, allowedUser, deniedUser) => {
    expect(await listCollection(allowedUser, path)).toBe('allowed');
    expect(await listCollection(deniedUser, path)).toBe('denied');
  },
);

it.each([
  'events/open/emailClaims',
  'events/open/rateLimits',
  'events/open/storedObjects',
  'slugs',
  'accessTokens',
  'outbox',
  'rateLimits',
  'users',
  'events',
])('lets not even a host list %s', async path => {
  expect(await listCollection('host', path)).toBe('denied');
});

it('lets a host query only their own events', async () => {
  const queryEvents = userId =>
    getOutcome(
      connectAs(userId)
        .collection('events')
        .where('hostId', '==', 'host')
        .get(),
    );

  expect(await queryEvents('host')).toBe('allowed');
  expect(await queryEvents('otherHost')).toBe('denied');
});

it('lets an account query only its own registrations', async () => {
  const queryAccounts = userId =>
    getOutcome(
      connectAs(userId)
        .collectionGroup('guestAccounts')
        .where('userId', '==', 'anaUser')
        .get(),
    );

  expect(await queryAccounts('anaUser')).toBe('allowed');
  expect(await queryAccounts('omarUser')).toBe('denied');
});

it('shows an event that is marked for deletion only to its host', async () => {
  expect(await getDocument('host', 'events/deleted')).toBe('allowed');
  expect(await getDocument('anaUser', 'events/deleted')).toBe('denied');
});

it('hides the guests of an event that is marked for deletion', async () => {
  expect(await listCollection('host', 'events/ended/guests')).toBe('allowed');
  expect(await listCollection('host', 'events/deleted/guests')).toBe('denied');
});
