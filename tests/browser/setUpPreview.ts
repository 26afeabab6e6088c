import {createPage, launchBrowser} from '../support/browser';
import {startPreviewProcess} from '../support/startPreviewProcess';

const BUNDLE_TIMEOUT_MS = 180_000;

/** Serves the preview and runs Chromium for one test file. Pages are closed after each test. */
export function setUpPreview() {
  let preview;
  let browser;

  beforeAll(async () => {
    [preview, browser] = await Promise.all([
      startPreviewProcess(),
      launchBrowser(),
    ]);
  }, BUNDLE_TIMEOUT_MS);
  afterEach(() =>
    Promise.all(browser.contexts().map(context => context.close())),
  );
  afterAll(() => Promise.all([browser.close(), preview.stop()]));

  return {
    getUrl: () => preview.url,
    createPage: options => createPage(browser, options),
  };
}
