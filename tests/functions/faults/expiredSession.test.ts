import {collections} from '@foyer/domain/model';
import {createOperationCaller} from '../../../dev/operationClient';
import {uploadFile} from '../../../dev/uploadFile';
import {
  createHost,
  createPublishedEvent,
  createRequestId,
  setUpTestBackend,
} from '../../support';
import {createPngBytes} from '../files/fileFixtures';

const backend = setUpTestBackend({deliversNotifications: false});

let host;
let eventId;
let expiredToken;
beforeAll(async () => {
  host = await createHost(backend);
  eventId = (await createPublishedEvent(host)).id;
  // The Auth emulator's tokens are unsigned, so this is the host's token two hours on.
  const [header, payload] = host.idToken.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const expiredClaims = {
    ...claims,
    iat: claims.iat - 7200,
    exp: claims.exp - 7200,
  };
  expiredToken = `${header}.${Buffer.from(JSON.stringify(expiredClaims)).toString('base64url')}.`;
});

it('adds a guest once when the request is repeated after a new sign-in', async () => {
  const input = {
    eventId,
    requestId: createRequestId(),
    details: {name: 'Ana Ribeiro'},
  };
  const callWithExpiredToken = createOperationCaller(
    backend.settings.functionsUrl,
    expiredToken,
  );

  await expect(callWithExpiredToken('addGuest', input)).rejects.toThrow(
    'UNAUTHENTICATED',
  );
  expect(await backend.readCollection(collections.guests(eventId))).toEqual([]);
  await host.call('addGuest', input);

  expect(
    await backend.readCollection(collections.guests(eventId)),
  ).toMatchObject([{name: 'Ana Ribeiro'}]);
});

it('stores no upload', async () => {
  const response = await uploadFile(backend.settings, expiredToken, {
    eventId,
    bytes: await createPngBytes(),
  });

  expect(response.status).toBe(401);
  expect(backend.fileServer.files.size).toBe(0);
});
