import {buildTicketPayload} from '@foyer/domain/checkIn';
import {createDoorEvent, getTicketPayload} from '../door/doorFixtures';
import {addGuest, endEvent} from '../support';
import {
  LONG_NAME,
  openWedding,
  storeConflict,
  storeScans,
} from './fixtures/doorWedding';
import {fillStorage} from './fixtures/fillStorage';
import {runWithFailingListeners} from './runner/firestoreFaults';
import type {Scenes} from './runner/scene';

const SYNC_FAILURE_TIMEOUT_MS = 60_000;
const ROUTES_BY_STATE_PREFIX = {
  scanner: 'Scanner',
  attendance: 'Attendance',
  conflicts: 'CheckInConflicts',
};

export const scenes: Scenes = {
  async scanner(context) {
    const {capture, waitForText, showQrCode, setOffline, press} = context;
    const {guests} = await openWedding(context, 'Scanner');
    async function captureScan(
      content: string,
      expectedText: string,
      stateName: string,
    ) {
      await showQrCode(content);
      await waitForText(expectedText);
      await capture(stateName);
    }
    await waitForText('Up to date');
    await capture('idle');
    await captureScan(getTicketPayload(guests[0]), 'Ana Ribeiro', 'accepted');
    await press('Undo');
    await waitForText('Check-in undone');
    await capture('undone');
    await setOffline();
    await captureScan(getTicketPayload(guests[3]), LONG_NAME, 'long-name');
    await captureScan(
      getTicketPayload(guests[1]),
      'Already checked in',
      'repeat-offline',
    );
    await captureScan(
      getTicketPayload(guests[2]),
      'still to come',
      'latecomers',
    );
    await captureScan(
      buildTicketPayload(guests[0].eventId, 'unknown'),
      'Not valid',
      'not-valid',
    );
    await press('Recent scans');
    await waitForText('latest first');
    await capture('recent');
    await press('Close');
    await fillStorage(context.page);
    await captureScan(
      getTicketPayload(guests[4]),
      'storage is full',
      'storage-full',
    );
  },

  async syncFailure(context) {
    const {guests} = await openWedding(context, 'Scanner');
    await context.waitForText('Up to date');
    await context.failServer();
    await context.showQrCode(getTicketPayload(guests[0]));
    await context.page
      .getByText('Check-ins couldn’t sync')
      .waitFor({timeout: SYNC_FAILURE_TIMEOUT_MS});
    await context.capture();
  },

  async manual(context) {
    const {capture, waitForText, press, page} = context;
    await openWedding(context, 'Scanner');
    await press('Find by name');
    await waitForText('Adam Novak');
    await capture('search');
    await page.getByRole('searchbox').fill('Omar Haddad');
    await waitForText('Nobody matches');
    await capture('no-match');
    await press('Add as a walk-in');
    await waitForText('Party size');
    await capture('walk-in');
    await press('Add and check in');
    await waitForText('No seat yet');
    await capture('walk-in-accepted');
  },

  async full({backend, openApp, press, waitForText, capture}) {
    const {host, event} = await createDoorEvent(backend, 2, {capacity: 2});
    await openApp({user: host, route: 'Scanner', params: {eventId: event.id}});
    await press('Walk-in');
    await waitForText('There isn’t room');
    await capture('walk-in');
  },

  async camera(context) {
    await context.blockCamera();
    await openWedding(context, 'Scanner');
    await context.waitForText('Camera access is off');
    await context.capture('blocked');
  },

  async request({
    backend,
    openApp,
    navigate,
    press,
    waitForText,
    capture,
    holdServer,
  }) {
    const {host, event} = await createDoorEvent(backend, 1);
    const routes = Object.entries(ROUTES_BY_STATE_PREFIX);
    await openApp({user: host});
    await waitForText(event.title);
    await runWithFailingListeners(backend, async () => {
      for (const [prefix, route] of routes) {
        await navigate(route, {eventId: event.id});
        await waitForText('This didn’t load');
        await capture(`${prefix}-error`);
        await press('Back');
      }
    });
    await holdServer();
    for (const [prefix, route] of routes) {
      await navigate(route, {eventId: 'pending'});
      await capture(`${prefix}-loading`);
    }
  },

  async unavailable({
    backend,
    openApp,
    navigate,
    setOffline,
    waitForText,
    capture,
  }) {
    const {host, event} = await createDoorEvent(backend, 1);
    await openApp({user: host});
    await waitForText(event.title);
    await setOffline();
    await navigate('Scanner', {eventId: event.id});
    await waitForText('isn’t on this phone');
    await capture('no-list');
    await endEvent(host, event);
    await setOffline(false);
    await waitForText('This event has ended');
    await capture('ended');
    await navigate('Attendance', {eventId: event.id});
    await waitForText('1 not arrived');
    await capture('attendance-ended');
  },

  async attendance(context) {
    const {backend, capture, waitForText, press, setOffline} = context;
    const {host, event, guests} = await openWedding(context, 'Attendance');
    await waitForText('5 not arrived');
    await capture('filled');
    await press(/^Inés Muñoz/);
    await capture('guest');
    await press('Close');
    await press('Remind all not arrived');
    await waitForText('Reaches');
    await capture('reminder');
    await press('Close');
    await storeScans(
      backend,
      await addGuest(host, event, {name: 'Omar Haddad'}),
      [1],
      1,
    );
    await storeConflict(backend, event, {
      type: 'doubleEntry',
      guestId: guests[7].id,
      guestName: guests[7].name,
    });
    await storeConflict(backend, event, {
      type: 'refusedWalkIn',
      guestId: 'walkIn',
      guestName: 'Lena Fischer',
      arrivedCount: 2,
      reason: 'event_full',
    });
    await storeConflict(backend, event, {
      type: 'revokedTicket',
      guestId: guests[8].id,
      guestName: guests[8].name,
    });
    await waitForText('3 check-ins to review');
    await setOffline();
    await waitForText('You’re offline');
    await capture('offline', {height: 1250});
    await press('3 check-ins to review');
    await waitForText('Double entry');
    await capture('conflicts-offline');
    await setOffline(false);
    await capture('conflicts');
    await context.navigate('Scanner', {eventId: event.id});
    await waitForText('3 to review');
    await capture('conflicts-in-scanner');
  },

  async empty({backend, openApp, navigate, waitForText, capture}) {
    const {host, event} = await createDoorEvent(backend, 0, {
      seatingMode: 'assigned',
    });
    await openApp({
      user: host,
      route: 'Attendance',
      params: {eventId: event.id},
    });
    await waitForText('No tickets yet');
    await capture('attendance');
    await navigate('CheckInConflicts', {eventId: event.id});
    await waitForText('Nothing to review');
    await capture('conflicts');
  },
};
