import {collections, paths} from '@foyer/domain/model';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {waitForPendingWrites} from 'firebase/firestore';
import {FlatList} from 'react-native';
import {
  createGuestUser,
  createHost,
  createPublishedEvent,
  createRequestId,
  endEvent,
  registerGuest,
  setUpTestBackend,
  waitUntil,
} from '../../support';
import {fillFields, press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

const backend = setUpTestBackend({deliversNotifications: false});
let host;
let event;
let user;
let target;

beforeEach(async () => {
  host = await createHost(backend);
  event = await createPublishedEvent(host);
  user = await createGuestUser(backend);
  target = {eventId: event.id, guestId: (await registerGuest(user, event)).id};
});

const getThreadRoute = role => ({route: 'Thread', params: {...target, role}});
const readMessages = () =>
  backend.readCollection(collections.messages(target.eventId, target.guestId));
const sendAsGuest = body =>
  user.call('sendMessage', {
    ...target,
    role: 'guest',
    requestId: createRequestId(),
    body,
  });

async function submitMessage(body) {
  await fillFields({Message: body});
  await press('Send');
}

it('sends a message written offline once, after a restart', async () => {
  const app = await renderApp(backend, {user, ...getThreadRoute('guest')});
  await app.setNetwork('offline');
  await submitMessage('Running late');

  await app.restart(getThreadRoute('guest'));
  await screen.findByText('Will send when you’re online');
  await app.setNetwork('online');

  await screen.findByText(/· Sent$/);
  expect(await readMessages()).toMatchObject([{body: 'Running late'}]);
});

describe('a message written offline with full storage', () => {
  async function submitWithFullStorage() {
    const app = await renderApp(backend, {user, ...getThreadRoute('guest')});
    await app.setNetwork('offline');
    jest
      .spyOn(app.device.storage, 'setItem')
      .mockRejectedValue(new Error('Storage is full'));
    await submitMessage('Running late');
    return app;
  }

  it('warns that closing the app would lose it', async () => {
    await submitWithFullStorage();

    expect(
      await screen.findByText('Keep Foyer open until this is sent'),
    ).toBeOnTheScreen();
  });

  it('is sent from memory after reconnecting', async () => {
    const app = await submitWithFullStorage();

    await app.setNetwork('online');

    await screen.findByText(/· Sent$/);
    expect(await readMessages()).toMatchObject([{body: 'Running late'}]);
  });
});

it('stores a message once when its response is lost', async () => {
  const app = await renderApp(backend, {user, ...getThreadRoute('guest')});
  backend.dropNextResponse('sendMessage');

  await submitMessage('Running late');

  await screen.findByText(/· Sent$/);
  await waitUntil(
    () => ![...app.device.storedItems.values()].join().includes('Running late'),
  );
  expect(await readMessages()).toHaveLength(1);
});

it('shows a read receipt once the host has read the message', async () => {
  await sendAsGuest('Is parking available?');
  await renderApp(backend, {user, ...getThreadRoute('guest')});
  await screen.findByText(/· Sent$/);

  await host.call('markThreadRead', {...target, role: 'host'});

  expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
});

it('marks the thread read when the host opens it', async () => {
  await sendAsGuest('Is parking available?');

  await renderApp(backend, {user: host, ...getThreadRoute('host')});

  const readThread = () =>
    backend.readDocument(paths.thread(target.eventId, target.guestId));
  expect(await waitUntil(async () => (await readThread()).hostReadAt)).toBe(
    (await readMessages())[0].sentAt,
  );
});

it('marks only the thread’s own notifications read', async () => {
  await sendAsGuest('Is parking available?');
  const app = await renderApp(backend, {user: host});
  await screen.findByLabelText('Notifications, 2 unread');

  await app.navigate('Thread', {...target, role: 'host'});
  await screen.findByText('Is parking available?');
  await waitUntil(
    async () =>
      (await backend.readDocument(paths.thread(target.eventId, target.guestId)))
        .hostReadAt,
  );
  await app.goBack();

  expect(
    await screen.findByLabelText('Notifications, 1 unread'),
  ).toBeOnTheScreen();
});

it('loads earlier messages at the end of a page', async () => {
  await Promise.all(
    Array.from({length: 35}, (_, index) => sendAsGuest(`Message ${index}`)),
  );
  await renderApp(backend, {user, ...getThreadRoute('guest')});
  await screen.findByText(/· Sent$/);
  const getList = () => screen.UNSAFE_getByType(FlatList);
  expect(getList().props.data).toHaveLength(30);

  fireEvent(getList(), 'endReached');

  await waitUntil(() => getList().props.data.length > 30);
  expect(getList().props.data).toHaveLength(35);
});

it('keeps a message of 2,001 characters in the field and explains why', async () => {
  await renderApp(backend, {user, ...getThreadRoute('guest')});

  await fillFields({Message: 'x'.repeat(2001)});

  expect(
    screen.getByText('Too long: 2,001 of 2,000 characters'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('keeps a refused message with its reason', async () => {
  const app = await renderApp(backend, {user, ...getThreadRoute('guest')});
  await app.setNetwork('offline');
  await submitMessage('Running late');

  await endEvent(host, event);
  await app.setNetwork('online');

  expect(
    await screen.findByText(
      'Not sent. This event has ended and can’t be changed.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText('Running late')).toBeOnTheScreen();
});

it('lets the host start a thread', async () => {
  await renderApp(backend, {
    user: host,
    route: 'Threads',
    params: {eventId: event.id},
  });

  await press('New message');
  await userEvent.press(await screen.findByText('Ana Ribeiro'));
  await submitMessage('Welcome');

  await screen.findByText(/· Sent$/);
  expect(await readMessages()).toMatchObject([
    {senderRole: 'host', body: 'Welcome'},
  ]);
});

it('sends an announcement after confirmation', async () => {
  await renderApp(backend, {
    user: host,
    route: 'Announcement',
    params: {eventId: event.id},
  });

  await fillFields({Message: 'Doors open at six'});
  await press('Send to 1 guest');
  await press('Send');

  await screen.findByText('Sent to 1 guest');
  expect(await readMessages()).toMatchObject([
    {body: 'Doors open at six', isAnnouncement: true},
  ]);
});

it('opens the thread from its push', async () => {
  const app = await renderApp(backend, {user: host});
  await sendAsGuest('Is parking available?');
  const push = await waitUntil(() =>
    app.device.displayedNotifications.find(({data}) => data.type === 'message'),
  );

  await act(async () => app.device.pressNotification(push.data));

  expect(await screen.findByText('Is parking available?')).toBeOnTheScreen();
  expect(app.getRouteName()).toBe('Thread');
});

it('opens the thread from the list behind the bell', async () => {
  await sendAsGuest('Is parking available?');
  const app = await renderApp(backend, {user: host});

  await press('Notifications, 2 unread');
  await userEvent.press(await screen.findByText('Is parking available?'));
  // An unacknowledged write of readAt would time out during the next test file.
  await waitForPendingWrites(app.client.firestore);

  expect(app.getRouteName()).toBe('Thread');
});
