import type {Point} from '@foyer/domain/seating';
import type {Page} from 'playwright-core';

const MOVE_STEP_COUNT = 12;

async function getBox(page: Page, testId: string) {
  return (await page.getByTestId(testId).boundingBox())!;
}

export async function getElementCentre(
  page: Page,
  testId: string,
): Promise<Point> {
  const {x, y, width, height} = await getBox(page, testId);
  return {x: x + width / 2, y: y + height / 2};
}

/** The page position of the plan's origin, and the zoom. */
export async function readCamera(page: Page) {
  const [viewport, layer] = await Promise.all([
    getBox(page, 'plan-viewport'),
    getBox(page, 'plan-camera'),
  ]);
  return {x: layer.x, y: layer.y, scale: layer.width / viewport.width};
}

export async function convertToPagePoint(
  page: Page,
  planPoint: Point,
): Promise<Point> {
  const {x, y, scale} = await readCamera(page);
  return {x: x + planPoint.x * scale, y: y + planPoint.y * scale};
}

/** Presses at `start` and moves to `end`, leaving the pointer down. */
export async function startPointerDrag(page: Page, start: Point, end: Point) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, {steps: MOVE_STEP_COUNT});
}

export async function dragPointer(page: Page, start: Point, end: Point) {
  await startPointerDrag(page, start, end);
  await page.mouse.up();
}

/** Counts React's commits in `window.reactCommitCount`, through the hook that its developer tools use. */
export async function installCommitCounter(page: Page) {
  await page.addInitScript(`
    window.reactCommitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => void (window.reactCommitCount += 1),
    };
  `);
}

export function readCommitCount(page: Page): Promise<number> {
  return page.evaluate('window.reactCommitCount');
}

/** Returns a function that reports the fingers now on the screen; an empty list lifts them. */
export async function createTouchscreen(page: Page) {
  const session = await page.context().newCDPSession(page);
  let isTouching = false;
  return async (points: Point[]) => {
    const type =
      points.length === 0
        ? 'touchEnd'
        : isTouching
          ? 'touchMove'
          : 'touchStart';
    isTouching = points.length > 0;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  };
}
