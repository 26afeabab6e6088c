import {
  addFile,
  createLegacyOfficeBytes,
  createPngBytes,
  PDF_BYTES,
} from '../functions/files/fileFixtures';
import {createHost, createPublishedEvent, endEvent} from '../support';
import {runWithFailingListeners} from './runner/firestoreFaults';
import type {Scenes} from './runner/scene';

export const scenes: Scenes = {
  async unavailable({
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
      await navigate('Files', params);
      await waitForText('This didn’t load');
      await capture('error');
      await press('Back');
    });
    await holdServer();
    await navigate('Files', params);
    await capture('loading');
  },

  async list({
    backend,
    openApp,
    press,
    waitForText,
    queuePickedFile,
    holdServer,
    setOffline,
    capture,
  }) {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    await openApp({user: host, route: 'Files', params: {eventId: event.id}});
    await waitForText('No files yet');
    await capture('empty');

    await addFile(
      host,
      event,
      'Directions to the venue, parking and the shuttle timetable for both days',
      await createPngBytes(),
    );
    await addFile(
      host,
      event,
      'Speech',
      createLegacyOfficeBytes('WordDocument'),
    );
    await addFile(
      host,
      event,
      'Order of the day',
      Buffer.concat([PDF_BYTES], 1_258_291),
    );
    await waitForText('Order of the day');
    await capture('filled');
    await press('Options for Speech');
    await capture('menu');
    await press('Rename');
    await capture('rename');
    await press('Close');

    queuePickedFile('Notes.pdf', 'application/pdf', 'plain text');
    await press('Upload a file');
    await waitForText('Choose a PDF');
    await holdServer();
    queuePickedFile('Menu.pdf', 'application/pdf', PDF_BYTES);
    await press('Upload a file');
    await waitForText('Uploading');
    await capture('uploading');
    await setOffline();
    await capture('offline');
  },

  async viewer({
    backend,
    page,
    openApp,
    navigate,
    press,
    waitForText,
    holdServer,
    capture,
  }) {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    await addFile(host, event, 'Map', await createPngBytes());
    await openApp({user: host, route: 'Files', params: {eventId: event.id}});
    await waitForText('Map');
    await navigate('FileViewer', {eventId: event.id, fileId: 'deleted'});
    await waitForText('File not found');
    await capture('deleted');
    await press('Back');
    await page.route(/handleOperation/, route => route.abort());
    await press('Map');
    await waitForText('This didn’t load');
    await capture('error');
    await holdServer();
    await press('Try again');
    await capture('loading');
  },

  async ended({backend, openApp, press, waitForText, capture}) {
    const host = await createHost(backend);
    const event = await createPublishedEvent(host);
    await addFile(
      host,
      event,
      'Speech',
      createLegacyOfficeBytes('WordDocument'),
    );
    await addFile(host, event, 'Map', await createPngBytes());
    await endEvent(host, event);
    await openApp({user: host, route: 'Files', params: {eventId: event.id}});
    await waitForText('Speech');
    await capture('read-only');
    await press('Map');
    await waitForText('Save to phone');
    await capture('viewer');
    await press('Back');
    await press('Speech');
    await waitForText('Word file');
    await capture('other-app');
  },
};
