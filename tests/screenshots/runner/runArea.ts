import {mkdir, rm} from 'node:fs/promises';
import path from 'node:path';
import type {Browser, Page} from 'playwright-core';
import {createPage} from '../../support/browser';
import {
  startTestBackend,
  type TestBackend,
} from '../../support/startTestBackend';
import {capturePage, type CaptureSettings, type Screenshot} from './capture';
import {writeContactSheets} from './contactSheets';
import {createSceneControls, type Scenes} from './scene';
import {installSceneCamera} from './sceneCamera';

const ACTION_TIMEOUT_MS = 20_000;
const DEFAULT_FONT_SIZE = 16;
const MAX_PROBLEM_LENGTH = 1200;
/** Scenes cause these on purpose, by going offline or being refused. */
const EXPECTED_CONSOLE_ERRORS = /Failed to load resource|@firebase\/firestore/;

interface RunSettings extends CaptureSettings {
  browser: Browser;
  getPreviewUrl: () => Promise<string>;
  nameFilter: string;
}

function collectPageErrors(page: Page, problems: Set<string>) {
  page.on('pageerror', error => problems.add(error.stack ?? error.message));
  page.on('console', message => {
    const text = message.text();
    if (message.type() === 'error' && !EXPECTED_CONSOLE_ERRORS.test(text)) {
      problems.add(text);
    }
  });
}

/** Changes the browser's font size setting, which the preview and web pages follow. */
async function setFontScale(page: Page, fontScale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {
    fontSizes: {standard: DEFAULT_FONT_SIZE * fontScale},
  });
}

async function runScene(
  [sceneName, scene]: [string, Scenes[string]],
  backend: TestBackend,
  settings: RunSettings,
) {
  const screenshots: Screenshot[] = [];
  const problems = new Set<string>();
  const page = await createPage(settings.browser);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  collectPageErrors(page, problems);
  await installSceneCamera(page);
  await setFontScale(page, settings.fontScale);
  try {
    await scene({
      ...createSceneControls(page, backend, settings.getPreviewUrl),
      backend,
      page,
      async capture(stateName, options = {}) {
        const name = stateName ? `${sceneName}-${stateName}` : sceneName;
        const result = await capturePage(page, name, settings, options);
        screenshots.push(...result.screenshots);
        result.violations.forEach(text => problems.add(`${name}: ${text}`));
      },
    });
  } catch (error) {
    const filePath = path.join(
      settings.outputDirectory,
      `${sceneName}.failed.png`,
    );
    await page.screenshot({path: filePath});
    problems.add(`See ${filePath}. ${error}`);
  }
  await page.context().close();
  console.log(`  ${problems.size === 0 ? 'ok' : 'FAILED'} ${sceneName}`);
  problems.forEach(problem =>
    console.log(`    ${problem.slice(0, MAX_PROBLEM_LENGTH)}`),
  );
  return {screenshots, hasProblems: problems.size > 0};
}

/** Runs the scenes of tests/screenshots/<area>.ts; returns whether all passed. */
export async function runArea(area: string, settings: RunSettings) {
  const {scenes}: {scenes: Scenes} = await import(`../${area}.ts`);
  const {outputDirectory} = settings;
  if (!settings.nameFilter) {
    await rm(outputDirectory, {recursive: true, force: true});
  }
  await mkdir(outputDirectory, {recursive: true});
  console.log(outputDirectory);

  const backend = await startTestBackend();
  const results = [];
  for (const entry of Object.entries(scenes)) {
    if (new RegExp(settings.nameFilter).test(entry[0])) {
      results.push(await runScene(entry, backend, settings));
    }
  }
  await backend.stop();

  const sheetPaths = await writeContactSheets(
    settings.browser,
    results.flatMap(result => result.screenshots),
    outputDirectory,
  );
  sheetPaths.forEach(sheetPath => console.log(`  ${sheetPath}`));
  return !results.some(result => result.hasProblems);
}
