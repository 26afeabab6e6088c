import {paths} from '@foyer/domain/model';
import {act, screen} from '@testing-library/react-native';
import {
  addGuest,
  createGuestUser,
  registerGuest,
  setUpTestBackend,
} from '../../support';
import {press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';
import {createEventAndUser} from './support';

const backend = setUpTestBackend();

it('tells a new guest how to join an event', async () => {
  await renderApp(backend, {user: await createGuestUser(backend)});

  expect(
    await screen.findByText('Open a registration link to join an event.'),
  ).toBeOnTheScreen();
});

it('opens the registration link inside a pasted message', async () => {
  const {event, user} = await createEventAndUser(backend);
  await renderApp(backend, {
    user,
    device: {clipboardText: `Join us! https://foyer.test/r/${event.slug}.`},
  });

  await press('Join an event');
  await press('Paste link');

  expect(
    await screen.findByRole('button', {name: 'Register'}),
  ).toBeOnTheScreen();
});

it('refuses pasted text without a link', async () => {
  await renderApp(backend, {
    user: await createGuestUser(backend),
    device: {clipboardText: 'hello'},
  });

  await press('Join an event');
  await press('Paste link');

  expect(await screen.findByText(/That isn’t a Foyer link/)).toBeOnTheScreen();
});

it('opens a scanned registration code after refusing a foreign one', async () => {
  const {event, user} = await createEventAndUser(backend);
  const {device} = await renderApp(backend, {user, route: 'LinkScanner'});
  await screen.findByTestId('scanner-view');

  await act(async () => device.scanCode('WIFI:S:Cafe;;'));
  expect(
    screen.getByText('That isn’t a Foyer registration code.'),
  ).toBeOnTheScreen();
  await act(async () => device.scanCode(`https://foyer.test/r/${event.slug}`));

  expect(
    await screen.findByRole('button', {name: 'Register'}),
  ).toBeOnTheScreen();
});

it('offers the settings when the camera is blocked', async () => {
  const {device} = await renderApp(backend, {
    user: await createGuestUser(backend),
    route: 'LinkScanner',
    device: {cameraPermission: 'blocked'},
  });

  await press('Open settings');

  expect(device.state.openSettingsCount).toBe(1);
});

it('lists a web registration made with the account’s verified email', async () => {
  const {event, user} = await createEventAndUser(backend);
  await registerGuest(backend, event, {email: user.email});

  await renderApp(backend, {user});

  expect(await screen.findByText('Spring Seminar')).toBeOnTheScreen();
});

it('links a guest page only once the user confirms it', async () => {
  const {host, event, user} = await createEventAndUser(backend);
  const guest = await addGuest(host, event);
  const readUserId = async () =>
    (await backend.readDocument(paths.guest(event.id, guest.id))).userId;
  await renderApp(backend, {
    user,
    device: {initialUrl: `foyer://g/${guest.accessToken}`},
  });
  await screen.findByText('Add to my events');
  expect(await readUserId()).toBeNull();

  await press('Add to my events');

  expect(await screen.findByText('Message host')).toBeOnTheScreen();
  expect(await readUserId()).toBe(user.userId);
});

it('refuses the link of a guest who belongs to another account', async () => {
  const {event, user} = await createEventAndUser(backend);
  const {accessToken} = await registerGuest(
    await createGuestUser(backend),
    event,
  );
  await renderApp(backend, {user, route: 'GuestLink', params: {accessToken}});

  await press('Add to my events');

  expect(
    await screen.findByText(
      'This registration already belongs to another Foyer account.',
    ),
  ).toBeOnTheScreen();
});

it('shows the guest’s web page to someone without an account', async () => {
  const accessToken = 'a'.repeat(32);
  const {device, client} = await renderApp(backend, {
    device: {initialUrl: `https://other.test/g/${accessToken}`},
  });

  await press('Continue without an account');

  await screen.findByTestId('web-view');
  expect(device.viewState.documentView.url).toBe(
    `${client.publicBaseUrl}/g/${accessToken}`,
  );
});
