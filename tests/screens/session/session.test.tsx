import {paths} from '@foyer/domain/model';
import {screen, waitFor} from '@testing-library/react-native';
import {signOut} from 'firebase/auth';
import {
  createGuestUser,
  createHost,
  createPublishedEvent,
  setUpTestBackend,
  updateStoredEvent,
  waitUntil,
} from '../../support';
import {renderApp} from '../../support/renderApp';

const backend = setUpTestBackend();
let host;
let event;

beforeEach(async () => {
  host = await createHost(backend);
  event = await createPublishedEvent(host, {title: 'Spring Seminar'});
});

it('removes the cached events from the phone at sign-out', async () => {
  const app = await renderApp(backend, {user: host});
  const isEventStored = () =>
    [...app.device.storedItems.values()].join().includes('Spring Seminar');
  await waitUntil(isEventStored);

  await signOut(app.client.auth);

  await waitUntil(() => !isEventStored());
  await waitFor(() => expect(app.getRouteName()).toBe('Welcome'));
});

describe('an account that is deleted from another phone', () => {
  let user;
  let app;
  const listAppKeys = () =>
    [...app.device.storedItems.keys()].filter(key => key.startsWith('foyer/'));

  beforeEach(async () => {
    user = await createGuestUser(backend);
    app = await renderApp(backend, {user});
    await screen.findByText('No events yet');
    await waitUntil(() => listAppKeys().some(key => key.includes('/durable/')));
  });

  it('returns to Welcome with an explanation', async () => {
    await user.call('deleteAccount', {});

    expect(
      await screen.findByText('Your account has been deleted'),
    ).toBeOnTheScreen();
    await waitFor(() => expect(app.getRouteName()).toBe('Welcome'));
    expect(app.client.auth.currentUser).toBeNull();
  });

  it('loses its cached and durable values once the phone is online', async () => {
    await app.setNetwork('offline');
    await user.call('deleteAccount', {});
    await app.restart();

    await app.setNetwork('online');

    await waitFor(() => expect(listAppKeys()).toEqual([]));
  });

  it('returns to Welcome without cached values at the next launch', async () => {
    await app.quit();
    await user.call('deleteAccount', {});

    await app.restart();

    await waitFor(() => expect(app.getRouteName()).toBe('Welcome'));
    await waitFor(() =>
      expect(listAppKeys().filter(key => key.includes('/cache/'))).toEqual([]),
    );
  });
});

describe('the cached copy of a picked file', () => {
  let app;
  let file;

  beforeEach(async () => {
    app = await renderApp(backend, {user: host});
    await screen.findByText('Spring Seminar');
    app.device.queuePickedFile({name: 'guests.csv', content: 'Name\nAda'});
    file = await app.device.pickers.pickCsvFile();
  });

  it('is deleted at sign-out', async () => {
    await signOut(app.client.auth);
    await waitFor(() => expect(app.getRouteName()).toBe('Welcome'));

    await expect(app.device.files.readBytes(file)).rejects.toThrow(
      'No picked file',
    );
  });

  it('is deleted at the next launch', async () => {
    await app.restart();
    await screen.findByText('Spring Seminar');

    await expect(app.device.files.readBytes(file)).rejects.toThrow(
      'No picked file',
    );
  });
});

it('launches when every cached value is corrupt', async () => {
  const app = await renderApp(backend, {user: host});
  await screen.findByText('Spring Seminar');
  await app.quit();
  const {storedItems} = app.device;
  [...storedItems.keys()]
    .filter(key => key.startsWith('foyer/'))
    .forEach(key => storedItems.set(key, '{"formatVers'));

  await app.restart();

  expect(await screen.findByText('Spring Seminar')).toBeOnTheScreen();
});

it('resumes an interrupted deletion at launch', async () => {
  await updateStoredEvent(host, event, {deletedAt: Date.now()});

  await renderApp(backend, {user: host});

  await waitUntil(
    async () => (await backend.readDocument(paths.event(event.id))) === null,
  );
  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

it('says so when the event of an open screen is deleted', async () => {
  await renderApp(backend, {
    user: host,
    route: 'Files',
    params: {eventId: event.id},
  });
  await screen.findByText('No files yet');

  await host.call('deleteEvent', {
    eventId: event.id,
    confirmationTitle: 'Spring Seminar',
  });

  expect(
    await screen.findByText('This event no longer exists.'),
  ).toBeOnTheScreen();
});
