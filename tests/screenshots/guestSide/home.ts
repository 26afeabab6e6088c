import {
  addTable,
  createGuestUser,
  createHost,
  createPublishedEvent,
  endEvent,
  registerGuest,
  seatGuest,
} from '../../support';
import {runWithFailingListeners} from '../runner/firestoreFaults';
import type {Scenes} from '../runner/scene';
import {
  createEvent,
  LONG_EVENT_TEXT,
  LONG_PARTY,
  SEMINAR,
  sendHostMessage,
  TALL_VIEWPORT,
  WEDDING,
} from './fixtures';

export const homeScenes: Scenes = {
  async homeEmpty({backend, openApp, waitForText, press, capture, page}) {
    await openApp({user: await createGuestUser(backend)});
    await waitForText('No events yet');
    await capture();
    await press('Join an event');
    await capture('join');
    await page.getByLabel('Registration link').fill('https://example.test');
    await press('Open link');
    await capture('join-invalid');
  },

  async home({backend, openApp, waitForText, capture, setOffline}) {
    const user = await createGuestUser(backend);
    const {host, event} = await createEvent(backend, WEDDING);
    const guest = await registerGuest(user, event, {partySize: 2});
    await seatGuest(host, guest, await addTable(host, event), 2);
    await sendHostMessage({host, event}, guest.id, 'See you there!');
    await registerGuest(
      user,
      await createPublishedEvent(host, {...SEMINAR, ...LONG_EVENT_TEXT}),
      LONG_PARTY,
    );
    const pastEvent = await createPublishedEvent(host, {
      title: 'Leo turns 40',
      occasionType: 'birthday',
    });
    await registerGuest(user, pastEvent);
    await endEvent(host, pastEvent);
    await openApp({user});
    await waitForText('Past');
    await waitForText('1 new message');
    await capture('filled', TALL_VIEWPORT);
    await setOffline();
    await capture('offline');
  },

  async homeUnverified({backend, openApp, waitForText, capture}) {
    await openApp({
      user: await createGuestUser(backend, {isEmailVerified: false}),
    });
    await waitForText('No events yet');
    await capture();
  },

  async homeStates(context) {
    const {backend, openApp, waitForText, press, capture} = context;
    const user = await createGuestUser(backend);
    await runWithFailingListeners(backend, async () => {
      await openApp({user});
      await waitForText('Try again');
      await capture('error');
      await context.holdServer();
      await press('Try again');
      await capture('loading');
      await context.setOffline();
      await capture('offline');
    });
  },

  async homeOfHost({backend, openApp, waitForText, capture}) {
    const user = await createHost(backend);
    await registerGuest(user, (await createEvent(backend, WEDDING)).event);
    await openApp({user, route: 'GuestHome'});
    await waitForText('Upcoming');
    await waitForText('Awaiting seat');
    await capture();
  },

  async scanner(context) {
    const {backend, openApp, waitForText, capture} = context;
    await openApp({user: await createGuestUser(backend), route: 'LinkScanner'});
    await waitForText('Point the camera');
    await capture();
    await context.showQrCode('https://example.test');
    await waitForText('isn’t a Foyer');
    await capture('foreign-code');
    await context.blockCamera();
    await openApp({route: 'LinkScanner'});
    await waitForText('Open settings');
    await capture('blocked');
  },
};
