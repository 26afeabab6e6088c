import type {Page} from 'playwright-core';
import type {BackendSettings} from '../../dev/backendSettings';

export interface OpenAppOptions {
  /** Signs this account in. */
  user?: {email: string; password: string};
  /** The URL that launches the app. */
  link?: string;
  /** A route of the signed-in user to open, with its `params`. */
  route?: string;
  params?: object;
}

/** Calls a method of the controls that dev/preview/main.tsx exposes. */
async function callPreview(page: Page, method: string, ...args: unknown[]) {
  await page.waitForFunction('window.previewControls');
  await page.evaluate(`previewControls.${method}(...${JSON.stringify(args)})`);
}

async function waitForRoute(page: Page, route: string) {
  await page.waitForFunction(`previewControls.hasRoute("${route}")`);
}

/** Waits until the navigator has `route`, then opens it. */
export async function navigateToRoute(page: Page, route: string, params = {}) {
  await waitForRoute(page, route);
  await callPreview(page, 'navigate', route, params);
}

/** Loads the preview at `previewUrl`, connected to the given backend. */
export async function openApp(
  page: Page,
  previewUrl: string,
  backendSettings: BackendSettings,
  {user, link, route, params}: OpenAppOptions = {},
) {
  await page.route('**/settings.json', request =>
    request.fulfill({json: backendSettings}),
  );
  const query = new URLSearchParams(link ? {link} : {});
  await page.goto(`${previewUrl}/app.html?${query}`);
  await page.waitForFunction('window.previewControls');
  if (user) {
    await callPreview(page, 'signIn', user.email, user.password);
  }
  if (user && route) {
    // Signing in replaces the stack, so an earlier navigation would be lost.
    await waitForRoute(page, 'Settings');
  }
  if (route) {
    await navigateToRoute(page, route, params);
  }
}
