import {DAY_MS} from '@foyer/domain/time';
import {createDraftEvent, createPublishedEvent, endEvent} from '../../support';
import type {Scenes} from '../runner/scene';
import {createLiveWedding, createVerifiedHost, LONG_TITLE} from './fixtures';

/** Too far ahead for the app to keep the guest list by itself. */
const UNCACHED_START_AT = Date.now() + 90 * DAY_MS;

export const dashboardScenes: Scenes = {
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
    await capture('live-full', {height: 1500});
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

  async offlineLaunch({
    backend,
    openApp,
    press,
    waitForText,
    capture,
    relaunchOffline,
  }) {
    const host = await createVerifiedHost(backend);
    const event = await createLiveWedding(host);
    await createPublishedEvent(host, {
      title: 'Summer Seminar',
      startAt: UNCACHED_START_AT,
    });
    await openApp({
      user: host,
      route: 'EventDashboard',
      params: {eventId: event.id},
    });
    await waitForText('Ready offline');
    await relaunchOffline();
    await waitForText('Check-in still works');
    await capture('home');
    await press(event.title);
    await capture('dashboard', {height: 1000});
    await press('Edit event');
    await capture('editor');
  },

  async loading({
    backend,
    openApp,
    navigate,
    waitForText,
    capture,
    holdServer,
  }) {
    const host = await createVerifiedHost(backend);
    const event = await createPublishedEvent(host, {
      startAt: UNCACHED_START_AT,
    });
    await openApp({user: host});
    await waitForText('0 registered');
    await holdServer();
    await navigate('EventDashboard', {eventId: 'pending'});
    await capture('dashboard');
    await navigate('EventDashboard', {eventId: event.id});
    await capture('figures', {height: 1100});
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
    await waitForText('67%');
    await capture('ended');
    await navigate('EventDashboard', {eventId: 'deleted'});
    await waitForText('No longer available');
    await capture('deleted');
    await navigate('EventEditor', {eventId: ended.id});
    await waitForText('To hold it again');
    await capture('editor-read-only');
  },
};
