import type {SceneContext} from '../runner/scene';

export const FULL_PAGE = {fullPage: true};
export const DESKTOP_PAGE = {fullPage: true, width: 1280, height: 800};

export async function captureUrl(
  {page, capture}: SceneContext,
  stateName: string,
  url: string,
) {
  await page.goto(url);
  await capture(stateName, FULL_PAGE);
}
