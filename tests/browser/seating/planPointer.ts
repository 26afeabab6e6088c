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
