import axe from 'axe-core';
import path from 'node:path';
import type {Page} from 'playwright-core';
import {PHONE_VIEWPORT} from '../../support/browser';

/** Longer than any transition, which lasts at most 250 ms. */
const SETTLE_MS = 400;
const SMALL_PHONE_VIEWPORT = {width: 320, height: 568};

export interface Variant {
  colorScheme: 'light' | 'dark';
  viewport: {width: number; height: number};
}

export const DEFAULT_VARIANT: Variant = {
  colorScheme: 'light',
  viewport: PHONE_VIEWPORT,
};

export const ALL_VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  {colorScheme: 'dark', viewport: PHONE_VIEWPORT},
  {colorScheme: 'light', viewport: SMALL_PHONE_VIEWPORT},
  {colorScheme: 'dark', viewport: SMALL_PHONE_VIEWPORT},
];

export interface CaptureOptions {
  /** Overrides the viewport's height, to show a scrolling screen whole. Grows with `fontScale`. */
  height?: number;
  /** Overrides the viewport's width, for a tablet or a desktop page. */
  width?: number;
  /** Captures the whole of a web page or an email. */
  fullPage?: boolean;
  /** Skips the variants of another size, because resizing would move the content under the pointer. */
  isDragging?: boolean;
}

export interface CaptureSettings {
  outputDirectory: string;
  variants: Variant[];
  fontScale: number;
  runsAxe: boolean;
}

export interface Screenshot {
  name: string;
  variantName: string;
  filePath: string;
}

async function applyVariant(page: Page, {colorScheme, viewport}: Variant) {
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(viewport);
}

/** Chromium resets the font size setting during a capture that extends beyond the viewport. */
async function fitViewportToPage(page: Page) {
  await page.setViewportSize(
    await page.evaluate<Variant['viewport']>(
      '({width: innerWidth, height: document.documentElement.scrollHeight})',
    ),
  );
}

async function findAxeViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  // Only a browser reads `tabIndex` on a ScrollView, so the app cannot satisfy this rule for a phone.
  const isApp = page.url().includes('/app.html');
  const options: axe.RunOptions = {
    runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
    rules: {'scrollable-region-focusable': {enabled: !isApp}},
  };
  const {violations} = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(options)})`,
  );
  return violations.map(
    ({id, nodes}) =>
      `axe ${id} on ${nodes.length}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`,
  );
}

/** Writes one PNG file per variant of the page's current state. */
export async function capturePage(
  page: Page,
  name: string,
  {outputDirectory, variants, fontScale, runsAxe}: CaptureSettings,
  {fullPage, width, height, isDragging}: CaptureOptions,
) {
  const screenshots: Screenshot[] = [];
  const violations = new Set<string>();
  for (const {colorScheme, viewport} of variants) {
    if (isDragging && viewport !== PHONE_VIEWPORT) {
      continue;
    }
    const variantName = `${viewport.width}-${colorScheme}`;
    const filePath = path.join(outputDirectory, `${name}.${variantName}.png`);
    await applyVariant(page, {
      colorScheme,
      viewport: {
        width: width ?? viewport.width,
        height: height ? height * fontScale : viewport.height,
      },
    });
    await page.waitForTimeout(SETTLE_MS);
    if (fullPage) {
      await fitViewportToPage(page);
    }
    await page.screenshot({path: filePath});
    screenshots.push({name, variantName, filePath});
    for (const violation of runsAxe ? await findAxeViolations(page) : []) {
      violations.add(violation);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
  return {screenshots, violations: [...violations]};
}
