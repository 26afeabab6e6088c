import {paths} from '@foyer/domain/model';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  addTicketedGuest,
  createGuestUser,
  createHost,
  createPublishedEvent,
  endEvent,
  setUpTestBackend,
} from '../../support';
import {fillFields, press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {openScanner, scanCode} from '../door/doorScreen';

const backend = setUpTestBackend();

const openSettings = (user, device) =>
  renderApp(backend, {user, route: 'Settings', device});
const readProfile = ({userId}) => backend.readDocument(paths.user(userId));

it('saves the name and phone', async () => {
  const host = await createHost(backend);
  await openSettings(host);

  await press(/Maya Okafor/);
  await fillFields({Name: ' Maya Chen ', 'Phone (optional)': '07700900123'});
  await press('Save profile');
  await screen.findByText('Profile saved');

  expect(await readProfile(host)).toMatchObject({
    name: 'Maya Chen',
    phone: '07700900123',
  });
});

it.each([
  ['Push notifications', 'pushEnabled'],
  ['New registrations', 'registrationAlertsEnabled'],
  ['Message emails', 'messageEmailsEnabled'],
])('turns off "%s"', async (label, field) => {
  const host = await createHost(backend);
  await openSettings(host);

  fireEvent(await screen.findByLabelText(label), 'valueChange', false);

  await waitFor(async () =>
    expect((await readProfile(host))[field]).toBe(false),
  );
});

it('offers the phone’s settings when notifications are denied', async () => {
  const app = await openSettings(await createHost(backend), {
    notificationPermission: 'denied',
  });

  await press('Open phone settings');

  expect(app.device.state.openSettingsCount).toBe(1);
});

it('counts only active events towards the plan', async () => {
  const host = await createHost(backend);
  await createPublishedEvent(host);
  await endEvent(host, await createPublishedEvent(host));

  await openSettings(host);

  expect(await screen.findByText('1 of 3 active events')).toBeOnTheScreen();
});

it('opens Host Home after a guest becomes a host', async () => {
  await openSettings(await createGuestUser(backend));

  await press('Become a host');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

it('returns to Welcome after sign-out', async () => {
  const app = await openSettings(await createHost(backend));

  await press('Sign out');
  await press('Sign out');

  await waitFor(() => expect(app.getRouteName()).toBe('Welcome'));
});

it('leaves no back button on Welcome after sign-out', async () => {
  await openSettings(await createHost(backend));

  await press('Sign out');
  await press('Sign out');
  await screen.findByText('I’m hosting');

  expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
});

it('warns about unsynced check-ins before sign-out', async () => {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const guest = await addTicketedGuest(host, event);
  const app = await openScanner(host, event);
  await app.setNetwork('offline');
  await scanCode(app, guest);
  await screen.findByText('Ana Ribeiro');
  await app.navigate('Settings');

  await press('Sign out');

  expect(
    await screen.findByText('1 check-in not synced yet'),
  ).toBeOnTheScreen();
});

it('warns about unsynced seating changes before sign-out', async () => {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const app = await renderApp(backend, {
    user: host,
    route: 'Seating',
    params: {eventId: event.id},
  });
  await screen.findByText('No tables yet');
  await app.setNetwork('offline');
  await press('Add a round table');
  await app.navigate('Settings');

  await press('Sign out');

  expect(
    await screen.findByText('1 seating change not synced yet'),
  ).toBeOnTheScreen();
});

describe('account deletion', () => {
  async function submitDeletion(user, password) {
    const app = await openSettings(user);
    await press('Delete account');
    await fillFields({Password: password});
    await press('Delete my account');
    return app;
  }

  it('refuses an incorrect password', async () => {
    const host = await createHost(backend);

    await submitDeletion(host, 'incorrect');

    expect(
      await screen.findByText('That isn’t your password'),
    ).toBeOnTheScreen();
    expect(await readProfile(host)).not.toBeNull();
  });

  it('removes the account’s unsynced values from the phone', async () => {
    const user = await createGuestUser(backend);
    const key = `foyer/durable/${user.userId}/unsent`;
    const storedItems = new Map([[key, '{}']]);
    await openSettings(user, {storedItems});
    await press('Delete account');
    await fillFields({Password: user.password});

    await press('Delete my account');
    await screen.findByText('Your account has been deleted');

    expect(storedItems.has(key)).toBe(false);
  });

  it('removes the profile and events, and signs out', async () => {
    const host = await createHost(backend);
    // An ended event has no listeners on Host Home. The emulator fails a commit that revokes
    // a listener on a closed gRPC stream, and reauthentication closes the stream.
    const event = await endEvent(host, await createPublishedEvent(host));

    const app = await submitDeletion(host, host.password);
    await screen.findByText('Your account has been deleted');

    expect(await readProfile(host)).toBeNull();
    expect(await backend.readDocument(paths.event(event.id))).toBeNull();
    expect(app.client.auth.currentUser).toBeNull();
  });
});
