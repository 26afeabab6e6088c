import {paths} from '@foyer/domain/model';
import {
  addTable,
  createGuestUser,
  createHost,
  createPublishedEvent,
  createRequestId,
  createUser,
  registerGuest,
  seatGuest,
  setUpTestBackend,
} from '../../support';
import {findDocumentsContaining} from '../events/findDocuments';
import {addFile, listStoredKeys} from '../files/fileFixtures';

const backend = setUpTestBackend();

describe('createProfile', () => {
  it('gives a new account the basic plan', async () => {
    const {userId, call} = await createUser(backend, null);

    await call('createProfile', {name: 'Maya', role: 'host'});

    expect(await backend.readDocument(paths.plan(userId))).toEqual({
      userId,
      tier: 'basic',
      eventLimit: 3,
      guestLimitPerEvent: 300,
    });
  });

  it('leaves an existing profile unchanged', async () => {
    const user = await createGuestUser(backend, {name: 'Ana'});

    expect(
      await user.call('createProfile', {name: 'Other', role: 'host'}),
    ).toMatchObject({name: 'Ana', role: 'guest'});
  });
});

it('lets a guest become a host', async () => {
  const user = await createGuestUser(backend);

  await user.call('becomeHost', {});

  expect(await createPublishedEvent(user)).toMatchObject({hostId: user.userId});
});

describe('deleteAccount', () => {
  it('requires a recent sign-in', async () => {
    const host = await createHost(backend);
    backend.clock.advance(6 * 60_000);

    await expect(host.call('deleteAccount', {})).rejects.toMatchObject({
      reason: 'recent_login_required',
    });
  });

  it('removes a host’s events, files and sign-in', async () => {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    await registerGuest(backend, event);
    await addFile(host, event);
    await backend.outbox.flush();

    await host.call('deleteAccount', {});

    expect(
      await findDocumentsContaining(backend.firestore, host.userId),
    ).toEqual([]);
    expect(await findDocumentsContaining(backend.firestore, event.id)).toEqual(
      [],
    );
    expect(listStoredKeys(backend, event)).toEqual([]);
    await expect(
      backend.services.auth.getUser(host.userId),
    ).rejects.toMatchObject({code: 'auth/user-not-found'});
  });

  it('removes a guest’s personal data from other hosts’ events', async () => {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    const user = await createGuestUser(backend, {name: 'Lena Fischer'});
    const guest = await seatGuest(
      host,
      await registerGuest(user, event),
      await addTable(host, event),
    );
    await user.call('sendMessage', {
      eventId: event.id,
      guestId: guest.id,
      role: 'guest',
      requestId: createRequestId(),
      body: 'Lena Fischer here',
    });
    await backend.outbox.flush();

    await user.call('deleteAccount', {});

    for (const personalValue of [user.userId, user.email, 'Lena Fischer']) {
      expect(
        await findDocumentsContaining(backend.firestore, personalValue),
      ).toEqual([]);
    }
  });
});
