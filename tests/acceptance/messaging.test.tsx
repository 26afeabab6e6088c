import {screen} from '@testing-library/react-native';
import {createInAppPushSender} from '../../functions/src/notifications/inAppPushSender';
import {
  createGuestUser,
  createHost,
  createPublishedEvent,
  readEmails,
  registerGuest,
  setUpTestBackend,
  waitUntil,
} from '../support';
import {fillFields, press} from '../support/interactions';
import {renderApp} from '../support/renderApp';

const backend = setUpTestBackend({
  deliversNotifications: false,
  overrideServices: ({firestore}) => ({
    pushSender: createInAppPushSender(firestore),
  }),
});

it('11. Messaging: a guest’s message gives the host an unread badge and a push', async () => {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const user = await createGuestUser(backend, {name: 'Ana Ribeiro'});
  const guest = await registerGuest(user, event);
  const guestApp = await renderApp(backend, {
    user,
    route: 'GuestEvent',
    params: {eventId: event.id, guestId: guest.id},
  });

  await press('Message host');
  await fillFields({Message: 'Is parking available?'});
  await press('Send');
  await screen.findByText(/· Sent$/);
  await guestApp.quit();

  const hostApp = await renderApp(backend, {
    user: host,
    route: 'Threads',
    params: {eventId: event.id},
  });
  expect(await screen.findByLabelText('1 unread')).toBeOnTheScreen();
  await waitUntil(() =>
    hostApp.device.displayedNotifications.some(
      ({body}) => body === 'Is parking available?',
    ),
  );
  expect(await readEmails(backend, host.email)).toEqual([]);
});
