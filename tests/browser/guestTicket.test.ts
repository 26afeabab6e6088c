import {readFile} from 'node:fs/promises';
import {
  createGuestUser,
  createHost,
  createPublishedEvent,
  decodeQrImage,
  registerGuest,
  setUpTestBackend,
} from '../support';
import {openApp} from '../support/browserApp';
import {setUpPreview} from './setUpPreview';

const backend = setUpTestBackend();
const preview = setUpPreview();

async function openDarkTicket() {
  const host = await createHost(backend);
  const event = await createPublishedEvent(host, {seatingMode: 'open'});
  const user = await createGuestUser(backend);
  const guest = await registerGuest(user, event);
  const page = await preview.createPage({colorScheme: 'dark'});
  await openApp(page, preview.getUrl(), backend.settings, {
    user,
    route: 'GuestEvent',
    params: {eventId: event.id, guestId: guest.id},
  });
  await page.getByLabel('Ticket QR code').waitFor();
  return {page, expectedPayload: `EVT:${event.id}:${guest.ticketCode}`};
}

it('shows a ticket that a decoder reads in the dark theme', async () => {
  const {page, expectedPayload} = await openDarkTicket();

  expect(decodeQrImage(await page.screenshot())).toBe(expectedPayload);
});

it('shares the ticket as an image that a decoder reads', async () => {
  const {page, expectedPayload} = await openDarkTicket();
  const downloadPromise = page.waitForEvent('download');

  await page.getByLabel('Share ticket').click();

  const image = await readFile(await (await downloadPromise).path());
  expect(decodeQrImage(image)).toBe(expectedPayload);
});
