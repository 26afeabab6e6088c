import {
  addGuests,
  createGuestUser,
  createHost,
  createPublishedEvent,
  createRequestId,
  endEvent,
  registerGuest,
} from '../support';
import {captureErrorAndLoading} from './runner/firestoreFaults';
import type {Scenes} from './runner/scene';

const LONG_MESSAGE =
  'The shuttle leaves the hotel at 16:15 and returns every half hour from 23:00. If you drive, park behind the orangery and follow the lanterns. 接驳车16:15从酒店出发。';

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
  async threadsUnavailable(context) {
    const user = await createHost(context.backend);
    const event = await createPublishedEvent(user);
    await context.openApp({user});
    await context.waitForText(event.title);
    await captureErrorAndLoading(context, () =>
      context.navigate('Threads', {eventId: event.id}),
    );
  },

  async notificationsUnavailable(context) {
    const user = await createHost(context.backend);
    await captureErrorAndLoading(context, () =>
      context.openApp({user, route: 'Notifications'}),
    );
  },

  async empty({backend, openApp, navigate, waitForText, capture}) {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    await openApp({user: host, route: 'Threads', params: {eventId: event.id}});
    await waitForText('No messages yet');
    await capture('threads');
    const [guest] = await addGuests(host, event, [
      {name: 'Grace Mensah', email: null},
    ]);
    await navigate('Thread', {
      eventId: event.id,
      guestId: guest.id,
      role: 'host',
    });
    await waitForText('This guest has no email');
    await capture('thread');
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
    await navigate('Threads', {eventId: event.id});
    await capture('threads-read-only');
  },

  async hostOffline({
    backend,
    page,
    openApp,
    press,
    waitForText,
    setOffline,
    failServer,
    capture,
  }) {
    const {host, event} = await createConversation(backend);
    await openApp({user: host, route: 'Threads', params: {eventId: event.id}});
    await press('Send an announcement');
    await press('Send to 3 guests');
    await capture('announcement-invalid');
    await page.getByLabel('Message', {exact: true}).fill(LONG_MESSAGE);
    await failServer();
    await press('Send to 3 guests');
    await press('Send');
    await waitForText(/can’t be reached/);
    await capture('announcement-failed');
    await setOffline();
    await press('Back');
    await press('Discard');
    await capture('threads');
  },

  async threadUnavailable(context) {
    const {host, event, target} = await createConversation(context.backend);
    await context.openApp({user: host});
    await context.waitForText(event.title);
    await captureErrorAndLoading(context, () =>
      context.navigate('Thread', {...target, role: 'host'}),
    );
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
    const {host, event, user, target} = await createConversation(backend);
    await openApp({user, route: 'Thread', params: {...target, role: 'guest'}});
    await waitForText('Perfect, thank you!');
    await capture('thread');
    await setOffline();
    await page.getByLabel('Message', {exact: true}).fill(LONG_MESSAGE);
    await capture('long-draft');
    await press('Send');
    await capture('offline');
    await endEvent(host, event);
    await setOffline(false);
    await waitForText('Not sent');
    await capture('refused');
  },
};
