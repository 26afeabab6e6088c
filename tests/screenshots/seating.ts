import {getSeatPositions} from '@foyer/domain/seating';
import {DAY_MS} from '@foyer/domain/time';
import {
  convertToPagePoint,
  getElementCentre,
  startPointerDrag,
} from '../browser/seating/planPointer';
import {createHost, createPublishedEvent, endEvent} from '../support';
import {fillStorage} from './fixtures/fillStorage';
import {
  createBanquet,
  createWedding,
  openSeating,
} from './fixtures/seatingPlans';
import {runWithFailingListeners} from './runner/firestoreFaults';
import type {Scenes} from './runner/scene';

export const scenes: Scenes = {
  async designer(context) {
    const {page, press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await capture('filled');
    await press('Search guests');
    await capture('drawer');
    await page.getByLabel('Find a guest').fill('ma');
    await capture('search');
    await page.getByLabel('Find a guest').fill('');
    await press('Ana Ribeiro +1');
    await capture('selected');
    await press('Choose a table');
    await capture('table-list');
    await press('Table 3');
    await capture('choose-seat');
  },

  async banquet(context) {
    const {press, waitForText, capture} = context;
    await openSeating(context, await createBanquet(context));
    await waitForText('Everyone is seated');
    await capture('overview');
    await press('More seating actions');
    await press('List of tables');
    await press('Friends of the bride’s family');
    await capture('long-label');
  },

  async drag(context) {
    const {page, waitForText, capture} = context;
    const wedding = await createWedding(context);
    const {tables, guests} = wedding;
    await openSeating(context, wedding);
    await waitForText('4 to seat');
    const seat = await convertToPagePoint(page, getSeatPositions(tables[2])[2]);
    await startPointerDrag(
      page,
      await getElementCentre(page, `guest-grip-${guests[0].id}`),
      seat,
    );
    await waitForText('Table 3, seats 3–4');
    await capture('guest', {isDragging: true});
  },

  async collision(context) {
    const {page, waitForText, capture} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await startPointerDrag(
      page,
      await convertToPagePoint(page, {x: 0, y: 160}),
      await convertToPagePoint(page, {x: 100, y: 100}),
    );
    await capture('table', {isDragging: true});
  },

  async sheets(context) {
    const {press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await press('More seating actions');
    await capture('menu');
    await press('List of tables');
    await press('Table 1');
    await capture('table-guests');
    await press('Edit table');
    await capture('table-layout');
    await press('Decrease seats');
    await waitForText(/Move or unseat/);
    await capture('seats-occupied');
  },

  async landmarks(context) {
    const {press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await press('More seating actions');
    await press('Add a landmark');
    await capture('picker');
    await press('Stage');
    await press('Add a row');
    await press('Add a long table');
    await press('Show the whole plan');
    await waitForText(/^Saved/);
    await capture('added');
    await press('More seating actions');
    await press('List of tables');
    await capture('list');
    await press('Stage');
    await capture('sheet');
  },

  async proposal(context) {
    const {press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context, {isSeated: false}));
    await waitForText('24 to seat');
    await capture('before');
    await press('Seat everyone');
    await waitForText(/^Seats for/);
    await capture('preview');
    await press('1 guest couldn’t be seated');
    await capture('unseated');
    await press('Close');
    await press('Hold tickets');
    await waitForText('Tickets are on hold');
    await press('Apply');
    await waitForText(/^Send tickets \(\d+\)/);
    await capture('applied');
  },

  async empty(context) {
    const {backend, press, waitForText, capture, navigate} = context;
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    await openSeating(context, {host, event});
    await waitForText('No tables yet');
    await capture('plan');
    await press('Add tables');
    await capture('add-tables');
    await press('Add 6 round tables of 8');
    await waitForText(/^Saved/);
    await capture('tables-added');
    await navigate('SeatingRules', {eventId: event.id});
    await waitForText('No rules yet');
    await capture('rules');
  },

  async rules(context) {
    const {press, waitForText, capture} = context;
    await openSeating(context, await createWedding(context), 'SeatingRules');
    await waitForText('Keep apart');
    await capture('filled');
    await context.setOffline();
    await waitForText('You’re offline');
    await capture('offline');
    await context.setOffline(false);
    await press('Add a rule');
    await capture('new');
    await press(/^First guest/);
    await capture('picker');
  },

  async offline(context) {
    const {press, waitForText, capture, setOffline} = context;
    await openSeating(context, await createWedding(context));
    await waitForText('4 to seat');
    await setOffline();
    await press('Add a row');
    await waitForText(/1 change to save/);
    await capture();
    await fillStorage(context.page);
    await press('Add a row');
    await waitForText(/storage is full/);
    await capture('storage-full');
  },

  async readOnly(context) {
    const wedding = await createWedding(context);
    await endEvent(wedding.host, wedding.event);
    await openSeating(context, wedding);
    await context.waitForText(/^Read-only/);
    await context.capture();
    await context.navigate('SeatingRules', {eventId: wedding.event.id});
    await context.waitForText('Keep apart');
    await context.capture('rules');
  },

  async unavailable(context) {
    const {backend, openApp, navigate, waitForText, capture, holdServer} =
      context;
    const host = await createHost(backend);
    const event = await createPublishedEvent(host, {seatingMode: 'open'});
    // The roster of an event that starts soon is prefetched, and would not fail.
    const {id: eventId} = await createPublishedEvent(host, {
      startAt: Date.now() + 30 * DAY_MS,
    });
    await openApp({user: host, route: 'Seating', params: {eventId: event.id}});
    await waitForText('This event has open seating');
    await capture('open-seating');
    await navigate('Seating', {eventId: 'deleted'});
    await waitForText('This event no longer exists.');
    await capture('deleted');
    await runWithFailingListeners(backend, async () => {
      await navigate('SeatingRules', {eventId});
      await waitForText('This didn’t load');
      await capture('rules-error');
      await navigate('Seating', {eventId});
      await waitForText('This didn’t load');
      await capture('error');
    });
    await holdServer();
    await navigate('Seating', {eventId: 'pending'});
    await capture('loading');
    await navigate('SeatingRules', {eventId: 'pending'});
    await capture('rules-loading');
  },
};
