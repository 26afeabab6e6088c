import {
  addGuests,
  createGuestUser,
  createHost,
  createPublishedEvent,
  createRequestId,
  endEvent,
  registerGuest,
} from '../support';
import {runWithFailingListeners} from './runner/firestoreFaults';
import type {Scenes} from './runner/scene';

async function createConversation(backend) {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, {
    title: 'Amara & Jonas',
    hostedBy: 'Maya Okafor',
    occasionType: 'wedding',
  });
  const user = await createGuestUser(backend);
  const target = {
    eventId: event.id,
    guestId: (await registerGuest(user, event)).id,
  };
  await addGuests(host, event, [
    {name: 'Chen Wei', category: 'Work'},
    {name: 'Maximiliana Featherstonehaugh-Cholmondeley', category: 'Family'},
    {name: 'Grace Mensah', category: 'Family', email: null},
  ]);
  await host.call('sendAnnouncement', {
    eventId: event.id,
    requestId: createRequestId(),
    audience: {type: 'everyone'},
    body: 'The shuttle leaves the hotel at 16:15.',
  });
  for (const [sender, role, body] of [
    [user, 'guest', 'Is parking available?'],
    [
      host,
      'host',
      'Yes, behind the orangery. Follow the lanterns from the main gate.',
    ],
    [user, 'guest', 'Perfect, thank you!'],
  ]) {
    await sender.call('sendMessage', {
      ...target,
      role,
      body,
      requestId: createRequestId(),
    });
  }
  return {host, event, user, target};
}

export const scenes: Scenes = {
  async threadsUnavailable({
    backend,
    openApp,
    navigate,
    press,
    waitForText,
    holdServer,
    capture,
  }) {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    const params = {eventId: event.id};
    await openApp({user: host});
    await waitForText(event.title);
    await runWithFailingListeners(backend, async () => {
      await navigate('Threads', params);
      await waitForText('This didn’t load');
      await capture('error');
      await holdServer();
      await press('Try again');
      await capture('loading');
    });
  },

  async notificationsUnavailable({
    backend,
    openApp,
    press,
    waitForText,
    holdServer,
    capture,
  }) {
    const user = await createHost(backend);
    await runWithFailingListeners(backend, async () => {
      await openApp({user, route: 'Notifications'});
      await waitForText('This didn’t load');
      await capture('error');
      await holdServer();
      await press('Try again');
      await capture('loading');
    });
  },

  async empty({backend, openApp, navigate, waitForText, capture}) {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    await openApp({user: host, route: 'Threads', params: {eventId: event.id}});
    await waitForText('No messages yet');
    await capture('threads');
    await navigate('Notifications');
    await waitForText('Nothing new');
    await capture('notifications');
  },

  async host({backend, openApp, navigate, press, waitForText, capture}) {
    const {host, event, target} = await createConversation(backend);
    await openApp({user: host, route: 'Threads', params: {eventId: event.id}});
    await waitForText('Send an announcement');
    await capture('threads');
    await press('New message');
    await capture('recipients');
    await press('Close');
    await press('Send an announcement');
    await capture('announcement');
    await press('To: Everyone');
    await capture('audience');
    await navigate('Notifications');
    await waitForText('Is parking available?');
    await capture('notifications');
    await endEvent(host, event);
    await navigate('Thread', {...target, role: 'host'});
    await waitForText('read-only');
    await capture('read-only');
  },

  async guest({
    backend,
    page,
    openApp,
    press,
    waitForText,
    setOffline,
    capture,
  }) {
    const {user, target} = await createConversation(backend);
    await openApp({user, route: 'Thread', params: {...target, role: 'guest'}});
    await waitForText('Perfect, thank you!');
    await capture('thread');
    await setOffline();
    await page
      .getByLabel('Message', {exact: true})
      .fill('We’re ten minutes away.');
    await press('Send');
    await capture('offline');
  },
};
