import {execFileSync} from 'node:child_process';
import {chromium} from 'playwright-core';
import type {Browser, BrowserContextOptions} from 'playwright-core';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];
const FIND_CHROMIUM =
  'command -v chromium || command -v chromium-browser || command -v google-chrome';

export const PHONE_VIEWPORT = {width: 390, height: 844};

function findChromium(): string {
  try {
    return execFileSync('sh', ['-c', FIND_CHROMIUM], {encoding: 'utf8'}).trim();
  } catch {
    throw new Error('PATH has no chromium, chromium-browser or google-chrome');
  }
}

/** The fake camera plays the Y4M file at `cameraVideoPath`, if there is one. */
export function launchBrowser({cameraVideoPath = ''} = {}): Promise<Browser> {
  const resolverRules = LOOPBACK_HOSTS.map(host => `EXCLUDE ${host}`);
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      `--host-resolver-rules=MAP * ~NOTFOUND, ${resolverRules.join(', ')}`,
      '--use-fake-device-for-media-stream',
      ...(cameraVideoPath
        ? [`--use-file-for-fake-video-capture=${cameraVideoPath}`]
        : []),
    ],
  });
}

/** Opens a phone-sized page, with its own storage, that reaches only loopback. */
export async function createPage(
  browser: Browser,
  options: BrowserContextOptions = {},
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    permissions: [
      'camera',
      'notifications',
      'clipboard-read',
      'clipboard-write',
    ],
    ...options,
  });
  await context.route(
    url => !LOOPBACK_HOSTS.includes(url.hostname),
    route => route.abort('blockedbyclient'),
  );
  return context.newPage();
}
