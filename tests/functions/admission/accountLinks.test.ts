import {collections} from '@foyer/domain/model';
import {removeAccountRegistrations} from '../../../functions/src/admission/removeAccountRegistrations';
import {
  addGuest,
  createDraftEvent,
  createGuestUser,
  endEvent,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {expectConsistentEvent, setUpEvent} from './helpers';

const backend = setUpTestBackend({deliversNotifications: false});

describe('linkRegistrations', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])(
    'with isEmailVerified=%s links %i registration',
    async (isEmailVerified, linkedCount) => {
      const {event} = await setUpEvent(backend);
      const user = await createGuestUser(backend, {isEmailVerified});
      await registerGuest(backend, event, {email: user.email});

      expect(await user.call('linkRegistrations', {})).toEqual({linkedCount});
      await expectConsistentEvent(backend, event.id);
    },
  );

  it('does not reveal a draft', async () => {
    const {host} = await setUpEvent(backend);
    const user = await createGuestUser(backend, {isEmailVerified: true});
    await addGuest(host, await createDraftEvent(host), {email: user.email});

    expect(await user.call('linkRegistrations', {})).toEqual({linkedCount: 0});
  });
});

describe('linkGuestPage', () => {
  it('never replaces an existing link', async () => {
    const {event, readGuest} = await setUpEvent(backend);
    const guest = await registerGuest(backend, event);
    const [firstUser, secondUser] = await Promise.all([
      createGuestUser(backend),
      createGuestUser(backend),
    ]);
    const {accessToken} = guest;

    await firstUser.call('linkGuestPage', {accessToken});
    await expect(
      secondUser.call('linkGuestPage', {accessToken}),
    ).rejects.toMatchObject({reason: 'linked_to_other_account'});

    expect(await readGuest(guest)).toMatchObject({userId: firstUser.userId});
  });

  it('refuses an unknown token', async () => {
    const user = await createGuestUser(backend);

    await expect(
      user.call('linkGuestPage', {accessToken: 'unknown'}),
    ).rejects.toMatchObject({reason: 'link_not_found'});
  });
});

describe('removeAccountRegistrations', () => {
  it('removes the guest and their name from an ended event', async () => {
    const {host, event, listGuests, listEmailTypes} = await setUpEvent(
      backend,
      {seatingMode: 'open'},
    );
    const user = await createGuestUser(backend);
    await registerGuest(user, event);
    await endEvent(host, event);

    await removeAccountRegistrations(backend.services, event.id, user.userId);

    expect(await listGuests()).toEqual([]);
    expect(await listEmailTypes()).toEqual([]);
    expect(
      await backend.readCollection(collections.revokedTickets(event.id)),
    ).toMatchObject([{guestName: 'Deleted guest'}]);
    await expectConsistentEvent(backend, event.id);
  });
});
