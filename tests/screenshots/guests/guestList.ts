import {collections} from '@foyer/domain/model';
import {endEvent} from '../../support';
import type {Scenes} from '../runner/scene';
import {createWedding, LONG_NAME, openEmptyEvent} from './fixtures';

export const guestListScenes: Scenes = {
  async list({
    backend,
    page,
    openApp,
    press,
    waitForText,
    capture,
    setOffline,
  }) {
    const {host, params} = await createWedding(backend);
    await openApp({user: host, route: 'Guests', params});
    await waitForText('Adam Novak');
    await capture('filled');
    await press('Category');
    await capture('filter');
    await press('Family');
    await page.getByLabel('Search guests').fill('zzz');
    await capture('no-match');
    await press('Show everyone');
    await press('More guest actions');
    await capture('menu');
    await press('Select guests');
    await press('Ana Ribeiro +1');
    await press('Chen Wei');
    await capture('selection');
    await press('Delete');
    await capture('delete');
    await press('Cancel');
    await press('Back');
    await setOffline();
    await waitForText(/You’re offline/);
    await capture('offline');
  },

  async sheet({backend, page, openApp, press, waitForText, capture}) {
    const {host, ana, params} = await createWedding(backend);
    await openApp({
      user: host,
      route: 'Guests',
      params: {...params, guestId: ana.id},
    });
    await waitForText('Needs step-free access.');
    await capture('ticketed');
    await press('Edit guest');
    await page.getByLabel('Private note (optional)').waitFor();
    await capture('editor', {height: 1200});
  },

  async ended({backend, openApp, navigate, press, waitForText, capture}) {
    const {host, event, params} = await createWedding(backend, {
      seatingMode: 'open',
    });
    await endEvent(host, event);
    await openApp({user: host, route: 'Guests', params});
    await waitForText(/read-only/);
    await capture('list');
    await press(LONG_NAME);
    await capture('sheet');
    await navigate('Categories', params);
    await capture('categories');
    await navigate('CsvImport', params);
    await waitForText('Bring your guest list');
    await capture('import');
  },

  async empty(context) {
    const {navigate, press, waitForText, capture, holdServer} = context;
    const params = await openEmptyEvent(context, 'Guests');
    await waitForText('No guests yet');
    await capture('list');
    await press('Add guest');
    await press('Add to list');
    await waitForText('Enter a name');
    await capture('editor-invalid');
    await navigate('Categories', params);
    await waitForText('No categories yet');
    await capture('categories');
    await navigate('Export', params);
    await waitForText('Nothing to export yet');
    await capture('export');
    await navigate('Guests', {eventId: 'missing'});
    await waitForText('No longer available');
    await capture('error');
    await holdServer();
    await navigate('Guests', {eventId: 'pending'});
    await capture('loading');
    await navigate('Export', {eventId: 'pending'});
    await capture('export-loading');
  },

  async categories({backend, openApp, press, waitForText, capture}) {
    const {host, event, params} = await createWedding(backend);
    const family = (
      await backend.readCollection(collections.categories(event.id))
    ).find(({name}) => name === 'Family');
    const details = {
      ...family,
      inChargeName: 'Tunde Okafor',
      inChargePhone: '07700 900456',
    };
    await host.call('updateCategory', {
      ...params,
      categoryId: family.id,
      details,
    });
    await openApp({user: host, route: 'Categories', params});
    await waitForText(/Tunde Okafor/);
    await capture('filled');
    await press('Family');
    await capture('editor');
  },

  async export({backend, openApp, press, waitForText, capture, failServer}) {
    const {host, params} = await createWedding(backend);
    await openApp({user: host, route: 'Export', params});
    await waitForText('Main course');
    await capture('filled');
    await failServer();
    await press('Export 8 guests');
    await waitForText(/Try again/i);
    await capture('error');
  },
};
