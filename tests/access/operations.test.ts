import {operations} from '@foyer/domain/operations';
import {RefusalError} from '@foyer/domain/refusals';
import {uploadFile} from '../../dev/uploadFile';
import {setUpTestBackend} from '../support';
import {buildOperationCases} from './operationCases';
import {
  createImage,
  createScenario,
  expireRecentLogins,
  HOST,
  listAllowedActors,
} from './scenario';

const backend = setUpTestBackend({deliversNotifications: false});

let scenario;
beforeAll(async () => {
  scenario = await createScenario(backend);
});
beforeEach(() => expireRecentLogins(backend));

/** A refusal for another reason, such as `title_mismatch`, shows that access was granted. */
async function isGranted(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (!(error instanceof RefusalError) || error.reason === 'invalid_input') {
      throw error;
    }
    return !['permission_denied', 'unauthenticated'].includes(error.reason);
  }
}

function callAs(actorName, operationName, role) {
  const [, input] = buildOperationCases(scenario, role)[operationName];
  return scenario.actors[actorName].call(operationName, input);
}

it('has a case for every operation', () => {
  expect(Object.keys(buildOperationCases(scenario)).sort()).toEqual(
    Object.keys(operations).sort(),
  );
});

it.each(Object.keys(operations))('grants %s to its actors only', async name => {
  const [expectedActors] = buildOperationCases(scenario)[name];

  const allowedActors = await listAllowedActors(actorName =>
    isGranted(
      callAs(actorName, name, /guest/i.test(actorName) ? 'guest' : 'host'),
    ),
  );

  expect(allowedActors).toEqual(expectedActors);
});

it.each([
  ['sendMessage', 'guest', 'host'],
  ['sendMessage', 'host', 'guest'],
  ['markThreadRead', 'guest', 'host'],
  ['markThreadRead', 'host', 'guest'],
])(
  'refuses %s by the %s in the role of the %s',
  async (name, actorName, role) => {
    await expect(callAs(actorName, name, role)).rejects.toMatchObject({
      reason: 'permission_denied',
    });
  },
);

it.each([
  ['a banner', undefined],
  ['an event file', 'Map.png'],
])('lets only the host upload %s', async (_purpose, name) => {
  const upload = {eventId: scenario.eventId, bytes: await createImage(), name};

  const allowedActors = await listAllowedActors(
    async actorName =>
      (
        await uploadFile(
          backend.settings,
          scenario.actors[actorName].idToken,
          upload,
        )
      ).ok,
  );

  expect(allowedActors).toEqual(HOST);
});
