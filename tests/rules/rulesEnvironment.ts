import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {initializeTestEnvironment} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';

const HOUR_MS = 3_600_000;

function buildEventDocuments(eventId, fields) {
  const guest = {
    name: 'Ana',
    ticketCode: null,
    scans: {},
    checkedInAt: null,
    checkedInBy: null,
    arrivedCount: 0,
  };
  const documents = {
    '': {
      hostId: 'host',
      endAt: Date.now() + HOUR_MS,
      deletedAt: null,
      firstCheckInAt: null,
      ticketsHeld: false,
      ...fields,
    },
    '/guests/ana': guest,
    '/guests/omar': guest,
    '/guestAccounts/anaUser': {userId: 'anaUser', guestIds: ['ana']},
    '/guestAccounts/omarUser': {userId: 'omarUser', guestIds: ['omar']},
    '/waitlist/lena': {name: 'Lena'},
    '/guestAccounts/lenaUser': {userId: 'lenaUser', guestIds: ['lena']},
    '/files/menu': {name: 'Menu', storageKey: 'files/menu.pdf'},
    '/tables/one': {seats: [null]},
  };
  return Object.entries(documents).map(([suffix, data]) => [
    `events/${eventId}${suffix}`,
    data,
  ]);
}

/**
 * Loads the real rules. The accounts are `host`, `otherHost`, `anaUser`, `omarUser` and
 * `lenaUser`. The events, each with the guests `ana` and `omar` and the waiting party `lena`, are
 * `open`, `held`, `ended` and `deleted`.
 */
export function setUpRules() {
  let environment;

  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 13)}`,
      firestore: {
        rules: readFileSync(
          path.join(__dirname, '../../firestore.rules'),
          'utf8',
        ),
      },
    });
    const documents = [
      ...buildEventDocuments('open', {}),
      ...buildEventDocuments('held', {ticketsHeld: true}),
      ...buildEventDocuments('ended', {endAt: Date.now() - 13 * HOUR_MS}),
      ...buildEventDocuments('deleted', {deletedAt: Date.now()}),
      [
        'users/anaUser',
        {
          role: 'guest',
          name: 'Ana',
          email: 'ana@example.test',
          phone: null,
          pushEnabled: true,
          registrationAlertsEnabled: true,
          messageEmailsEnabled: true,
        },
      ],
      ['plans/host', {eventLimit: 3}],
      [
        'notifications/one',
        {userId: 'anaUser', status: 'queued', deliveredAt: null, readAt: null},
      ],
    ];
    await environment.withSecurityRulesDisabled(context => {
      const firestore = context.firestore();
      return Promise.all(
        documents.map(([documentPath, data]) =>
          firestore.doc(documentPath).set(data),
        ),
      );
    });
  });
  afterAll(() => environment.cleanup());

  return userId =>
    (userId === null
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(userId)
    ).firestore();
}

/** Resolves `allowed` or `denied`, and rejects on any other error. */
export async function getOutcome(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') {
      return 'denied';
    }
    throw error;
  }
}
