import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Browser} from 'playwright-core';
import {createPage} from '../../support/browser';
import type {Screenshot} from './capture';

const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 10;
const STYLE = `
  body {display: inline-grid; grid-template-columns: repeat(${COLUMN_COUNT}, auto);
    gap: 12px; margin: 0; padding: 12px; background: #c9c6c0; font: 600 16px sans-serif}
  figure {margin: 0}
  img {display: block; max-width: 390px; margin-top: 4px; border-radius: 16px}
`;

async function renderFigure({name, filePath}: Screenshot) {
  const imageData = await readFile(filePath, 'base64');
  return `<figure>${name}<img src="data:image/png;base64,${imageData}"></figure>`;
}

/** Lays the screenshots of each variant side by side; returns the files' paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  outputDirectory: string,
): Promise<string[]> {
  const page = await createPage(browser, {
    viewport: {width: 2100, height: 900},
  });
  const sheetPaths: string[] = [];
  for (const variantName of new Set(
    screenshots.map(each => each.variantName),
  )) {
    const remaining = screenshots.filter(
      each => each.variantName === variantName,
    );
    for (let sheetNumber = 1; remaining.length > 0; sheetNumber += 1) {
      const figures = await Promise.all(
        remaining.splice(0, SCREENSHOTS_PER_SHEET).map(renderFigure),
      );
      const fileName = `sheet-${variantName}-${sheetNumber}.png`;
      const sheetPath = path.join(outputDirectory, fileName);
      await page.setContent(`<style>${STYLE}</style>${figures.join('')}`);
      await page.locator('body').screenshot({path: sheetPath});
      sheetPaths.push(sheetPath);
    }
  }
  await page.context().close();
  return sheetPaths;
}
