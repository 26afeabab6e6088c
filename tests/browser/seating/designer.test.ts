import {getSeatPositions} from '@foyer/domain/seating';
import {createSeatingEvent} from '../../functions/seating/seatingEvent';
import {addTable, seatGuest, setUpTestBackend, waitUntil} from '../../support';
import {openApp} from '../../support/browserApp';
import {setUpPreview} from '../setUpPreview';
import {
  convertToPagePoint,
  createTouchscreen,
  dragPointer,
  getElementCentre,
  installCommitCounter,
  readCamera,
  readCommitCount,
  startPointerDrag,
} from './planPointer';

const LONG_PRESS_MS = 500;

const backend = setUpTestBackend({deliversNotifications: false});
const preview = setUpPreview();
let page, fixture;

beforeEach(async () => {
  fixture = await createSeatingEvent(backend);
  page = await preview.createPage({hasTouch: true});
});

async function openDesigner() {
  await installCommitCounter(page);
  await openApp(page, preview.getUrl(), backend.settings, {
    user: fixture.host,
    route: 'Seating',
    params: {eventId: fixture.eventId},
  });
  await page.getByTestId('plan-camera').locator('path').last().waitFor();
  await getGripPoint(fixture.kofi);
}

const getGripPoint = guest => getElementCentre(page, `guest-grip-${guest.id}`);
const getSeatPoint = (table, seatNumber) =>
  convertToPagePoint(page, getSeatPositions(table)[seatNumber - 1]);
async function waitForSeat(guest) {
  await waitUntil(() => fixture.readSeat(guest));
  return fixture.readSeat(guest);
}

async function pinchBy(factor) {
  const touch = await createTouchscreen(page);
  const {x, y} = await getElementCentre(page, 'plan-viewport');
  for (let step = 0; step <= 10; step++) {
    const distance = 80 * factor ** (step / 10);
    await touch([
      {x, y: y - distance},
      {x, y: y + distance},
    ]);
  }
  await touch([]);
}

it('highlights a party’s seats during a drag and fills them on the drop', async () => {
  const {grace, tables} = fixture;
  await openDesigner();

  await startPointerDrag(
    page,
    await getGripPoint(grace),
    await getSeatPoint(tables[0], 3),
  );
  await page.getByText('Table 1, seats 2–4').waitFor();
  const ring = await page.getByTestId('seat-highlight').nth(1).boundingBox();
  expect(ring.x + ring.width / 2).toBeCloseTo(
    (await getSeatPoint(tables[0], 3)).x,
    0,
  );
  await page.mouse.up();

  expect(await waitForSeat(grace)).toBe('Table 1, seats 2–4');
  expect(
    await page.getByTestId('plan-camera').locator('text').allTextContents(),
  ).toEqual(expect.arrayContaining(['GM', '+1', '+2', '3 of 8']));
});

it('renders nothing in React while the pointer moves', async () => {
  await openDesigner();
  const {x, y} = await getSeatPoint(fixture.tables[0], 3);
  await startPointerDrag(page, await getGripPoint(fixture.ana), {x, y});
  await page.getByText('Table 1, seat 3').waitFor();
  const commitCount = await readCommitCount(page);

  await page.mouse.move(x + 6, y + 6, {steps: 40});

  expect(commitCount).toBeGreaterThan(0);
  expect((await readCommitCount(page)) - commitCount).toBeLessThan(3);
});

it('drops on the right seat after a pinch', async () => {
  await openDesigner();
  const {scale} = await readCamera(page);

  await pinchBy(0.25);
  expect((await readCamera(page)).scale).toBeLessThan(scale / 2);
  await dragPointer(
    page,
    await getGripPoint(fixture.ana),
    await getSeatPoint(fixture.tables[1], 5),
  );

  expect(await waitForSeat(fixture.ana)).toBe('Table 2, seat 5');
});

it('pans towards hidden tables while a guest is held at the edge', async () => {
  await openDesigner();
  await pinchBy(2.5);
  const camera = await readCamera(page);

  await startPointerDrag(page, await getGripPoint(fixture.ana), {
    x: 385,
    y: 300,
  });

  await waitUntil(async () => (await readCamera(page)).x < camera.x - 50);
  expect((await readCamera(page)).scale).toBeCloseTo(camera.scale);
});

it('drags a row of the drawer after a long press', async () => {
  await openDesigner();
  const start = await getElementCentre(page, `guest-row-${fixture.ana.id}`);
  const end = await getSeatPoint(fixture.tables[1], 7);

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(end.x, end.y, {steps: 10});
  await page.mouse.up();

  expect(await waitForSeat(fixture.ana)).toBe('Table 2, seat 7');
});

it('moves a seated guest with two taps', async () => {
  const {host, ana, tables, readSeat} = fixture;
  await seatGuest(host, ana, tables[0]);
  await openDesigner();
  const [source, target] = [
    await getSeatPoint(tables[0], 1),
    await getSeatPoint(tables[1], 2),
  ];

  await page.touchscreen.tap(source.x, source.y);
  await page.getByText('Tap a seat to move, or a guest to swap.').waitFor();
  await page.touchscreen.tap(target.x, target.y);

  await waitUntil(async () => (await readSeat(ana)) !== 'Table 1, seat 1');
  expect(await readSeat(ana)).toBe('Table 2, seat 2');
});

it('shows a colliding table in red and returns it', async () => {
  const {tables, readTable} = fixture;
  await openDesigner();
  const dragPreview = page.getByTestId('item-drag-preview');

  await startPointerDrag(
    page,
    await convertToPagePoint(page, tables[0]),
    await convertToPagePoint(page, {x: 120, y: 0}),
  );
  await waitUntil(async () =>
    (await dragPreview.getAttribute('style')).includes('rgb(198, 40, 40)'),
  );
  await page.mouse.up();
  await dragPreview.waitFor({state: 'detached'});

  expect(
    await page.getByLabel('Undo layout change').getAttribute('aria-disabled'),
  ).toBe('true');
  expect(await readTable(tables[0])).toMatchObject({x: 0, y: 0});
});

it('adds one table where a shape of the palette is dropped', async () => {
  await openDesigner();

  await dragPointer(
    page,
    await getElementCentre(page, 'palette-long'),
    await convertToPagePoint(page, {x: 100, y: -160}),
  );

  await page.getByTestId('plan-camera').getByText('Table 3').waitFor();
  await page.getByText(/^Saved/).waitFor();
  expect(
    (await fixture.readTables()).filter(({shape}) => shape === 'long'),
  ).toMatchObject([{x: 100, y: -160}]);
});

it('pans, and moves no table, on a swipe over a plan that is zoomed out', async () => {
  await addTable(fixture.host, fixture.event, {x: 2000});
  await openDesigner();
  const camera = await readCamera(page);
  const start = await convertToPagePoint(page, fixture.tables[0]);
  await page.clock.setFixedTime(Date.now());

  await dragPointer(page, start, {x: start.x + 100, y: start.y});

  await waitUntil(async () => (await readCamera(page)).x > camera.x + 50);
  expect(await fixture.readTable(fixture.tables[0])).toMatchObject({
    x: 0,
    y: 0,
  });
});
