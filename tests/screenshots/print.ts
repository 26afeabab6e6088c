import {addGuest} from '../support';
import {createSeatedWedding} from '../support/weddingFixtures';
import type {Scenes} from './runner/scene';

export const scenes: Scenes = {
  async print({backend, openApp, press, waitForText, capture, setOffline}) {
    const {host, event} = await createSeatedWedding(backend);
    await addGuest(host, event, {name: '王小明'});
    await openApp({user: host, route: 'Seating', params: {eventId: event.id}});
    await press('More seating actions');
    await press('Print');
    await capture('options');
    await setOffline();
    await press('Create PDF');
    await capture('offline');
    await setOffline(false);
    await press('Create PDF');
    await waitForText('Your PDF is ready');
    await capture('transliterated');
  },
};
