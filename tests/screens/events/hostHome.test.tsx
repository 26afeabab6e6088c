import {paths} from '@foyer/domain/model';
import {screen, waitFor} from '@testing-library/react-native';
import {
  addGuests,
  createHost,
  createPublishedEvent,
  endEvent,
  setUpTestBackend,
} from '../../support';
import {press} from '../../support/interactions';
import {renderApp} from '../../support/renderApp';

const backend = setUpTestBackend();

let host;
beforeEach(async () => {
  host = await createHost(backend);
});

it('shows an event’s status and counts', async () => {
  const event = await createPublishedEvent(host);
  const [guest] = await addGuests(host, event, 3);
  await backend.firestore
    .doc(paths.guest(event.id, guest.id))
    .update({checkedInAt: Date.now()});

  await renderApp(backend, {user: host});

  expect(await screen.findByText('3 registered')).toBeOnTheScreen();
  expect(await screen.findByText('1 checked in')).toBeOnTheScreen();
  expect(screen.getByText('Published')).toBeOnTheScreen();
});

it('lists an ended event under Past only', async () => {
  await endEvent(host, await createPublishedEvent(host));
  await renderApp(backend, {user: host});
  await screen.findByText('Nothing coming up');

  await press('Past', 'tab');

  expect(screen.getByText('Spring Seminar')).toBeOnTheScreen();
});

it('leads to the host’s own tickets', async () => {
  const app = await renderApp(backend, {user: host});

  await press('Your tickets');

  expect(app.getRouteName()).toBe('GuestHome');
});

it('asks for the notification permission only once there is an event', async () => {
  const app = await renderApp(backend, {
    user: host,
    device: {notificationPermission: 'notAsked'},
  });
  await screen.findByText('No events yet');
  expect(app.device.state.notificationPermission).toBe('notAsked');

  await createPublishedEvent(host);

  await waitFor(() =>
    expect(app.device.state.notificationPermission).toBe('granted'),
  );
});
