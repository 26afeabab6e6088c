import {renderCoverSvg} from '@foyer/domain/covers';
import {OCCASION_LABELS, OCCASION_TYPES, paths} from '@foyer/domain/model';
import {DAY_MS, HOUR_MS} from '@foyer/domain/time';
import {
  addGuests,
  addTable,
  createDraftEvent,
  createHost,
  createPublishedEvent,
  endEvent,
  seatGuest,
} from '../support';
import {runWithFailingListeners} from './runner/firestoreFaults';
import type {Scenes} from './runner/scene';

const LONG_TITLE =
  'The Twenty-Fifth Annual General Meeting and Gala Dinner of the International Society of Orchard Keepers and Beekeepers';
const FULL_HEIGHT = {height: 1400};

const createVerifiedHost = (backend, options = {}) =>
  createHost(backend, {isEmailVerified: true, ...options});

async function createLiveWedding(host) {
  const event = await createPublishedEvent(host, {
    title: 'Amara & Jonas',
    occasionType: 'wedding',
    startAt: Math.floor(Date.now() / HOUR_MS) * HOUR_MS,
    venueName: 'Orangery Hall',
    venueAddress: 'Gartenstraße 12, Potsdam',
    capacity: 180,
  });
  const guests = await addGuests(host, event, 14);
  const table = await addTable(host, event, {seatCount: 12});
  for (const [seatIndex, guest] of guests.slice(0, 12).entries()) {
    await seatGuest(host, guest, table, seatIndex);
  }
  for (const guest of guests.slice(0, 8)) {
    await host.backend.firestore
      .doc(paths.guest(event.id, guest.id))
      .update({checkedInAt: Date.now(), arrivedCount: 1});
  }
  return event;
}

/** A bright picture is the hardest background for a white title. */
async function createBrightBanner(page) {
  const bannerPage = await page.context().newPage();
  await bannerPage.setContent(renderCoverSvg('brand'));
  const bytes = await bannerPage.locator('svg').screenshot();
  await bannerPage.close();
  return bytes;
}

export const scenes: Scenes = {
  async emptyHome({backend, openApp, waitForText, capture}) {
    await openApp({user: await createHost(backend, {isEmailVerified: false})});
    await waitForText('No events yet');
    await capture();
  },

  async homeUnavailable({
    backend,
    openApp,
    press,
    waitForText,
    holdServer,
    capture,
  }) {
    const user = await createVerifiedHost(backend);
    await runWithFailingListeners(backend, async () => {
      await openApp({user});
      await waitForText('This didn’t load');
      await capture('error');
      await holdServer();
      await press('Try again');
      await capture('loading');
    });
  },

  async home({backend, openApp, press, waitForText, capture, setOffline}) {
    const host = await createVerifiedHost(backend);
    await createLiveWedding(host);
    await createPublishedEvent(host, {
      title: 'Summer Seminar',
      venueName: 'City Library',
    });
    await createDraftEvent(host, {
      title: 'Theo turns 40',
      occasionType: 'birthday',
      startAt: Date.now() + 40 * DAY_MS,
    });
    await openApp({user: host});
    await waitForText('8 checked in');
    await capture('filled');
    await setOffline();
    await press('Past');
    await capture('offline-past');
    await setOffline(false);
    await press('New event');
    await waitForText('Upgrade needed');
    await capture('plan-limit');
  },

  async covers({backend, openApp, waitForText, capture}) {
    const host = await createVerifiedHost(backend, {plan: {eventLimit: 6}});
    for (const occasionType of OCCASION_TYPES) {
      await createPublishedEvent(host, {
        occasionType,
        title:
          occasionType === 'meeting'
            ? LONG_TITLE
            : OCCASION_LABELS[occasionType],
      });
    }
    await openApp({user: host});
    await waitForText('Wedding');
    await capture('all', {height: 1700});
  },

  async editor({backend, page, openApp, press, waitForText, capture}) {
    await openApp({
      user: await createVerifiedHost(backend),
      route: 'EventEditor',
    });
    await waitForText('Add banner');
    await capture('empty', FULL_HEIGHT);
    await press('Publish');
    await waitForText('Enter a title');
    await capture('invalid');
    await page.getByLabel('Title').fill('Theo turns 40');
    await press('Birthday');
    await press(/^Time zone:/);
    await page.getByRole('searchbox').fill('united');
    await capture('time-zone');
    await press('Close');
    await press('Back');
    await waitForText('Discard your changes?');
    await capture('discard');
  },

  async banner({
    backend,
    page,
    openApp,
    press,
    waitForText,
    capture,
    queuePickedFile,
  }) {
    const host = await createVerifiedHost(backend);
    await openApp({user: host, route: 'EventEditor'});
    await page.getByLabel('Title').fill('Spring Seminar');
    queuePickedFile('banner.png', 'image/png', await createBrightBanner(page));
    await press('Add banner');
    await waitForText('Change banner');
    backend.fileServer.setAvailable(false);
    await press('Publish');
    await waitForText(/but its banner isn’t/);
    await capture('failed');
    backend.fileServer.setAvailable(true);
    await press('Try again');
    await waitForText('Registration is open');
    await capture('dashboard');
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 400);
    await capture('scrolled');
    await page.mouse.wheel(0, -400);
    await capture('tablet', {width: 1024, height: 900});
  },

  async editorSave({
    backend,
    page,
    openApp,
    press,
    waitForText,
    capture,
    failServer,
  }) {
    const host = await createVerifiedHost(backend);
    const event = await createLiveWedding(host);
    await openApp({
      user: host,
      route: 'EventEditor',
      params: {eventId: event.id},
    });
    await page.getByLabel('Venue').fill('Palm House');
    await waitForText('Tell guests');
    await failServer();
    await press('Save changes');
    await waitForText(/can’t be reached/);
    await capture('failed');
  },

  async dashboard({backend, openApp, press, waitForText, capture, setOffline}) {
    const host = await createVerifiedHost(backend);
    const event = await createLiveWedding(host);
    await openApp({
      user: host,
      route: 'EventDashboard',
      params: {eventId: event.id},
    });
    await waitForText('2 to seat');
    await waitForText('67%');
    await capture('live');
    await capture('live-full', FULL_HEIGHT);
    await press('Save QR');
    await capture('qr');
    await press('Close');
    await press('More actions');
    await capture('menu');
    await press('Duplicate event');
    await capture('duplicate');
    await press('Close');
    await press('More actions');
    await press('Delete event');
    await capture('delete');
    await press('Close');
    await setOffline();
    await waitForText(/Figures will update/);
    await capture('offline');
  },

  async loading({
    backend,
    openApp,
    navigate,
    waitForText,
    capture,
    holdServer,
  }) {
    await openApp({user: await createVerifiedHost(backend)});
    await waitForText('No events yet');
    await holdServer();
    await navigate('EventDashboard', {eventId: 'pending'});
    await capture();
  },

  async dashboardStages({
    backend,
    openApp,
    navigate,
    press,
    waitForText,
    capture,
  }) {
    const host = await createVerifiedHost(backend);
    const draft = await createDraftEvent(host, {
      title: LONG_TITLE,
      occasionType: 'meeting',
      seatingMode: 'open',
    });
    const ended = await endEvent(host, await createLiveWedding(host));
    await openApp({
      user: host,
      route: 'EventDashboard',
      params: {eventId: draft.id},
    });
    await waitForText('Add your first guests');
    await capture('draft');
    await press('Publish event');
    await waitForText('Registration is open');
    await capture('published');
    await navigate('EventDashboard', {eventId: ended.id});
    await waitForText('2 to seat');
    await waitForText('67%');
    await capture('ended');
    await navigate('EventDashboard', {eventId: 'deleted'});
    await waitForText('No longer available');
    await capture('deleted');
  },
};
