import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {startInboxPage} from '../../dev/fakes/inboxPage';
import {selectFreePorts} from '../../dev/selectPorts';
import {startEmulatedBackend} from '../../dev/startEmulatedBackend';
import {createPngBytes} from '../functions/files/fileFixtures';
import {createUniqueEmail} from '../support/accountFixtures';
import {createPage, launchBrowser} from '../support/browser';
import {openApp} from '../support/browserApp';
import {waitForEmail} from '../support/emails';
import {startPreviewProcess} from '../support/startPreviewProcess';
import {dragPointer, getElementCentre} from './seating/planPointer';
import {writeCameraVideo} from './writeCameraVideo';

// Each function's first request starts a process in the emulator.
const STEP_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 360_000;

const cleanups = [];
const pageErrors = [];
let backend;
let inboxPage;
let preview;
let browser;
let cameraVideoPath;
let guestEmail;

beforeAll(async () => {
  preview = await startPreviewProcess();
  cleanups.push(preview.stop);
  backend = await startEmulatedBackend(
    {ports: await selectFreePorts(), watch: false},
    cleanup => cleanups.push(cleanup),
  );
  inboxPage = await startInboxPage(0, backend.inbox.emails, backend.settings);
  cleanups.push(inboxPage.stop);

  const directory = await mkdtemp(path.join(tmpdir(), 'foyer-camera-'));
  cleanups.push(() => rm(directory, {recursive: true}));
  cameraVideoPath = path.join(directory, 'camera.y4m');
  // Chromium lists the camera only if the file exists when it first looks.
  await writeCameraVideo(cameraVideoPath, await createPngBytes());
  browser = await launchBrowser({cameraVideoPath});
  cleanups.push(() => browser.close());
}, TEST_TIMEOUT_MS);

beforeEach(() => {
  guestEmail = createUniqueEmail('ana');
});

afterAll(async () => {
  for (const cleanup of cleanups.reverse()) {
    await cleanup();
  }
});

const pressControl = (page, name, role = 'button') =>
  page.getByRole(role, {name, exact: true}).first().click();
const fillField = (page, label, text) =>
  page.getByLabel(label, {exact: true}).filter({visible: true}).fill(text);
const waitForText = (page, text) =>
  page.getByText(text).filter({visible: true}).first().waitFor();

async function openPage() {
  const page = await createPage(browser);
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  page.on('pageerror', error => pageErrors.push(error));
  return page;
}

async function signUp(roleLabel, name, email) {
  const page = await openPage();
  await openApp(page, preview.url, backend.settings);
  await pressControl(page, roleLabel, 'radio');
  await fillField(page, 'Name', name);
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', 'correct horse');
  await pressControl(page, 'Create account');
  await waitForText(page, 'No events yet');
  return page;
}

async function publishEvent(page) {
  await pressControl(page, 'Create an event');
  await fillField(page, 'Title', 'Spring Seminar');
  await fillField(page, 'Capacity (optional)', '50');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, 'Add banner'),
  ]);
  await fileChooser.setFiles({
    name: 'banner.png',
    mimeType: 'image/png',
    buffer: await createPngBytes(),
  });
  await pressControl(page, 'Publish');
  await pressControl(page, 'Copy link');
  return page.evaluate('navigator.clipboard.readText()');
}

async function registerOnWeb(page, registrationUrl) {
  await page.goto(registrationUrl);
  await fillField(page, 'Name', 'Ana Ribeiro');
  await fillField(page, 'Email', guestEmail);
  await pressControl(page, 'Register');
}

async function dragGuestOntoSeatThree(page) {
  await pressControl(page, /^Seating,/);
  await pressControl(page, 'Add a round table');
  await waitForText(page, 'Saved');
  const gripTestId = await page
    .getByTestId(/^guest-grip-/)
    .getAttribute('data-testid');
  const seat = page.getByTestId('plan-viewport').getByText('3', {exact: true});
  // This action waits until the camera has stopped moving.
  await seat.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await seat.boundingBox();
  await dragPointer(page, await getElementCentre(page, gripTestId), {
    x: x + width / 2,
    y: y + height / 2,
  });
  await waitForText(page, 'Saved · 1 of 1 seated');
  await pressControl(page, 'Back');
}

async function scanTicket(page) {
  await pressControl(page, /^Check-in,/);
  const card = page.getByTestId(/^scan-card-/);
  const result = {
    testId: await card.getAttribute('data-testid'),
    text: await card.innerText(),
  };
  await pressControl(page, 'Close scanner');
  return result;
}

async function verifyEmail(page) {
  await page.goto(`${inboxPage.url}/?query=${guestEmail}`);
  await pressControl(page, 'Verify your email', 'link');
  await waitForText(page, 'verified');
}

it(
  'takes an event from sign-up to check-in on the Functions emulator',
  async () => {
    const hostPage = await signUp(
      /I’m hosting/,
      'Maya Okafor',
      createUniqueEmail('maya'),
    );
    const registrationUrl = await publishEvent(hostPage);

    const webPage = await openPage();
    await webPage.goto(registrationUrl);
    expect(
      await webPage
        .locator('img[src*="/banners/"]')
        .evaluate(image => image.naturalWidth),
    ).toBeGreaterThan(0);
    await registerOnWeb(webPage, registrationUrl);
    await waitForText(webPage, 'You’re registered');
    await waitForEmail(backend, guestEmail, /registered/i);
    await registerOnWeb(webPage, registrationUrl);
    await waitForText(webPage, 'Already registered');

    await dragGuestOntoSeatThree(hostPage);
    const ticketEmail = await waitForEmail(backend, guestEmail, /ticket/i);
    expect(ticketEmail.text).toMatch(/Table: 1\s+Seat: 3/);

    const guestPage = await signUp(/I’m a guest/, 'Ana Ribeiro', guestEmail);
    await verifyEmail(webPage);
    await guestPage.reload();
    await pressControl(guestPage, /Spring Seminar/);
    await guestPage.getByLabel('Seat 3').waitFor();

    const qrImage = ticketEmail.attachments.find(
      ({contentType}) => contentType === 'image/png',
    );
    await writeCameraVideo(cameraVideoPath, qrImage.content);
    expect(await scanTicket(hostPage)).toEqual({
      testId: 'scan-card-accepted',
      text: expect.stringContaining('Ana Ribeiro'),
    });
    await pressControl(hostPage, /^Attendance,/);
    await waitForText(hostPage, '100%');
    await pressControl(hostPage, 'Back');
    expect(await scanTicket(hostPage)).toEqual({
      testId: 'scan-card-refused',
      text: expect.stringMatching(/Already checked in at \d\d:\d\d/),
    });
    expect(pageErrors).toEqual([]);
  },
  TEST_TIMEOUT_MS,
);
