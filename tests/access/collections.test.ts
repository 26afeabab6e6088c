import path from 'node:path';
import {paths} from '@foyer/domain/model';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import {connectAsAccount} from '../../dev/connectAsAccount';
import {getOutcome} from '../rules/rulesEnvironment';
import {setUpTestBackend} from '../support';
import {
  ACTORS,
  createScenario,
  GUEST,
  HOST,
  HOST_AND_GUEST,
  listAllowedActors,
  MEMBERS,
  NOBODY,
} from './scenario';

const HOST_READS = {get: HOST, list: HOST};
const MEMBERS_READ = {get: MEMBERS, list: MEMBERS};
const OWN_RECORD = {get: HOST_AND_GUEST, list: HOST};
const HOST_WRITES = {...HOST_READS, create: HOST, update: HOST};

// Each placeholder belongs to `guest` or the host's event. An omitted action is
// denied to everyone. `list` is unfiltered. `update` writes `change`.
const CASES = [
  ['users/:userId', {get: GUEST, update: GUEST}, {name: 'Ana R'}],
  ['plans/:hostId', {get: HOST}, {eventLimit: 99}],
  ['notifications/sample', {get: GUEST, update: GUEST}, {readAt: 1}],
  ['events/:eventId', {get: MEMBERS, update: HOST}, {firstCheckInAt: 1}],
  [
    'events/:eventId/guests/:guestId',
    {...OWN_RECORD, update: HOST},
    {arrivedCount: 1},
  ],
  ['events/:eventId/waitlist/:guestId', OWN_RECORD, {sequenceNumber: 0}],
  ['events/:eventId/threads/:guestId', OWN_RECORD, {hostUnread: 0}],
  [
    'events/:eventId/threads/:guestId/messages/sample',
    {get: HOST_AND_GUEST, list: HOST_AND_GUEST},
    {body: 'Edited'},
  ],
  [
    'events/:eventId/guestAccounts/:userId',
    {get: GUEST},
    {guestIds: ['other']},
  ],
  ['events/:eventId/guestNotes/:guestId', HOST_READS, {note: 'Edited'}],
  ['events/:eventId/categories/sample', HOST_READS, {name: 'Edited'}],
  ['events/:eventId/counters/totals', HOST_READS, {headcount: 0}],
  ['events/:eventId/revokedTickets/sample', HOST_READS, {revokedAt: 1}],
  ['events/:eventId/tables/:tableId', MEMBERS_READ, {seats: []}],
  ['events/:eventId/landmarks/sample', MEMBERS_READ, {x: 1}],
  [
    'events/:eventId/files/:fileId',
    {...MEMBERS_READ, update: HOST},
    {name: 'Edited.png'},
  ],
  [
    'events/:eventId/seatingRules/sample',
    {...HOST_WRITES, delete: HOST},
    {type: 'apart'},
  ],
  ['events/:eventId/checkInConflicts/sample', HOST_WRITES, {resolvedAt: 1}],
  ['events/:eventId/emailClaims/sample', {}, {guestId: 'other'}],
  ['events/:eventId/rateLimits/event', {}, {announcements: null}],
  ['events/:eventId/locks/commitPriority', {}, {expiresAt: 0}],
  ['events/:eventId/jobs/sample', {}, {nextIndex: 0}],
  ['events/:eventId/arrivalReminders/sample', {}, {sentAt: 0}],
  ['events/:eventId/storedObjects/sample', {}, {storageKey: 'other'}],
  ['rateLimits/:hostId', {}, {hostInitiatedEmails: null}],
  ['slugs/:slug', {}, {eventId: 'other'}],
  ['accessTokens/:accessToken', {}, {guestId: 'other'}],
  ['outbox/sample', {}, {notificationIds: []}],
];

const backend = setUpTestBackend({deliversNotifications: false});
const clients = {};
let identifiers;

beforeAll(async () => {
  setLogLevel('silent');
  const scenario = await createScenario(backend);
  const {actors, event, guestRecord} = scenario;
  identifiers = {
    ...scenario,
    userId: actors.guest.userId,
    hostId: actors.host.userId,
    slug: event.slug,
    accessToken: guestRecord.accessToken,
  };
  for (const actorName of ACTORS) {
    const account = actorName === 'stranger' ? null : actors[actorName];
    clients[actorName] = await connectAsAccount(backend.settings, account);
  }
});
afterAll(() =>
  Promise.all(Object.values(clients).map(client => client.close())),
);

const getCollectionId = documentPath => documentPath.split('/').at(-2);

function buildSample(documentPath) {
  const {userId, guestId} = identifiers;
  const samples = {
    notifications: {userId, deliveredAt: null, readAt: null},
    seatingRules: {type: 'together', guestIds: [guestId, 'other']},
    checkInConflicts: {
      type: 'doubleEntry',
      guestId,
      guestName: 'Ana',
      scannedAt: 1,
      arrivedCount: 1,
      deviceName: 'Door',
      reason: null,
      resolvedAt: null,
    },
  };
  return {id: 'sample', ...samples[getCollectionId(documentPath)]};
}

it('has a case for every collection of the model', () => {
  const coveredIds = CASES.map(([template]) => getCollectionId(template));
  const modelIds = Object.values(paths).map(buildPath =>
    getCollectionId(buildPath('a', 'b', 'c')),
  );

  expect(coveredIds).toEqual(expect.arrayContaining(modelIds));
});

it.each(CASES)('limits access to %s', async (template, grants, change) => {
  const documentPath = template.replace(
    /:(\w+)/g,
    (_match, name) => identifiers[name],
  );
  const data =
    (await backend.readDocument(documentPath)) ?? buildSample(documentPath);
  const restoreDocument = () => backend.firestore.doc(documentPath).set(data);
  const actions = {
    get: firestore => getDoc(doc(firestore, documentPath)),
    list: firestore =>
      getDocs(collection(firestore, path.posix.dirname(documentPath))),
    create: firestore =>
      setDoc(doc(firestore, `${documentPath}-new`), {
        ...data,
        id: `${data.id}-new`,
      }),
    update: firestore => updateDoc(doc(firestore, documentPath), change),
    delete: firestore => deleteDoc(doc(firestore, documentPath)),
  };

  const actualGrants = {};
  for (const [actionName, runAction] of Object.entries(actions)) {
    actualGrants[actionName] = await listAllowedActors(async actorName => {
      await restoreDocument();
      await backend.firestore.doc(`${documentPath}-new`).delete();
      return (
        (await getOutcome(runAction(clients[actorName].firestore))) ===
        'allowed'
      );
    });
  }

  expect(actualGrants).toEqual({
    get: NOBODY,
    list: NOBODY,
    create: NOBODY,
    update: NOBODY,
    delete: NOBODY,
    ...grants,
  });
});
