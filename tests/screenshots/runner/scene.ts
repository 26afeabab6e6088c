import type {Page} from 'playwright-core';
import {
  navigateToRoute,
  openApp,
  type OpenAppOptions,
} from '../../support/browserApp';
import type {TestBackend} from '../../support/startTestBackend';
import type {CaptureOptions} from './capture';
import {showQrCode} from './sceneCamera';

/** Each file in tests/screenshots exports `scenes`, keyed by scene name. */
export type Scenes = Record<string, (context: SceneContext) => Promise<void>>;

export type SceneContext = ReturnType<typeof createSceneControls> & {
  /** Shared by the scenes of one file. */
  backend: TestBackend;
  page: Page;
  /** Saves the current state as `<scene name>-<stateName>`, in every variant. */
  capture(stateName?: string, options?: CaptureOptions): Promise<void>;
};

export function createSceneControls(
  page: Page,
  backend: TestBackend,
  getPreviewUrl: () => Promise<string>,
) {
  const findVisible = (text: string | RegExp) =>
    page.getByText(text).filter({visible: true}).first();

  /** Intercepts requests to the backend; returns a function that stops it. */
  async function interceptServer(handler: Parameters<Page['route']>[1]) {
    const previewUrl = await getPreviewUrl();
    const isBackendUrl = (url: URL) => url.origin !== previewUrl;
    await page.route(isBackendUrl, handler);
    return () => page.unroute(isBackendUrl);
  }

  return {
    openApp: async (options?: OpenAppOptions) =>
      openApp(page, await getPreviewUrl(), backend.settings, options),
    navigate: (route: string, params?: object) =>
      navigateToRoute(page, route, params),
    waitForText: (text: string | RegExp) => findVisible(text).waitFor(),
    /** Presses the topmost control with this label or text. */
    press: (name: string | RegExp) =>
      page
        .getByLabel(name, {exact: true})
        .or(page.getByText(name, {exact: true}))
        .filter({visible: true})
        .last()
        .click(),
    setOffline: (isOffline = true) => page.context().setOffline(isOffline),
    /** Leaves new requests unanswered, for loading states. */
    holdServer: () => interceptServer(() => undefined),
    /** Fails new requests while the device stays online, for error states. */
    failServer: () => interceptServer(route => route.abort()),
    /** Reloads the app with its storage, as a phone without a network launches it. */
    async relaunchOffline() {
      await interceptServer(route => route.abort());
      // An offline context could not load the preview itself.
      await page.addInitScript(
        "Object.defineProperty(navigator, 'onLine', {value: false})",
      );
      await page.reload();
      await page.waitForFunction('window.previewControls');
    },
    showQrCode: (text: string) => showQrCode(page, text),
    async blockCamera() {
      await page.context().clearPermissions();
      await page.context().grantPermissions([]);
    },
    /** Sets the result of the next file picker. */
    queuePickedFile(name: string, mimeType: string, content: string | Buffer) {
      page.once('filechooser', chooser =>
        chooser.setFiles({name, mimeType, buffer: Buffer.from(content)}),
      );
    },
  };
}
