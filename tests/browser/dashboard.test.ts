import {readFile} from 'node:fs/promises';
import {
  createHost,
  createPublishedEvent,
  decodeQrImage,
  setUpTestBackend,
} from '../support';
import {openApp} from '../support/browserApp';
import {getRegistrationUrl} from '../support/webPages';
import {dragPointer} from './seating/planPointer';
import {setUpPreview} from './setUpPreview';

const backend = setUpTestBackend();
const preview = setUpPreview();

async function openQrSheet() {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host);
  const page = await preview.createPage({colorScheme: 'dark'});
  await openApp(page, preview.getUrl(), backend.settings, {
    user: host,
    route: 'EventDashboard',
    params: {eventId: event.id},
  });
  await page.getByRole('button', {name: 'Save QR'}).click();
  return {page, event};
}

it('saves a PNG that decodes to the registration link, in the dark theme', async () => {
  const {page, event} = await openQrSheet();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', {name: 'Save image'}).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Spring Seminar QR.png');
  expect(decodeQrImage(await readFile(await download.path()))).toBe(
    getRegistrationUrl(backend, event),
  );
});

it('closes a sheet that is dragged down by its header', async () => {
  const {page} = await openQrSheet();
  const heading = page.getByRole('heading', {name: 'Scan to register'});
  // Hovering waits for the entering animation to end.
  await heading.hover();
  const {x, y} = await heading.boundingBox();

  await dragPointer(page, {x: x + 10, y}, {x: x + 10, y: y + 200});
  await heading.waitFor({state: 'detached'});

  expect(await page.getByRole('dialog').count()).toBe(0);
});
