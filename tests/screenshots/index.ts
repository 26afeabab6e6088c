import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {startEmulators} from '../../dev/emulators';
import {startPreview} from '../../dev/preview/startPreview';
import {runScript} from '../../scripts/runScript';
import {launchBrowser} from '../support/browser';
import {ALL_VARIANTS, DEFAULT_VARIANT} from './runner/capture';
import {runArea} from './runner/runArea';

const USAGE =
  'Usage: npm run screenshots -- [area] [scene pattern] [--quick | --all | --large-text] [--axe]';
const LARGE_FONT_SCALE = 2;

async function listAreas(): Promise<string[]> {
  const fileNames = await readdir(__dirname);
  return fileNames
    .filter(name => name.endsWith('.ts') && name !== 'index.ts')
    .map(name => name.slice(0, -'.ts'.length));
}

runScript(async addCleanup => {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {
      quick: {type: 'boolean', default: false},
      all: {type: 'boolean', default: false},
      'large-text': {type: 'boolean', default: false},
      axe: {type: 'boolean', default: false},
    },
  });
  const [selectedArea, nameFilter = ''] = positionals;
  const areas = await listAreas();
  if (selectedArea && !areas.includes(selectedArea)) {
    throw new Error(`"${selectedArea}" is not one of ${areas}.\n${USAGE}`);
  }
  const isLargeText = values['large-text'];
  const hasOneVariant =
    isLargeText || (!values.all && (values.quick || nameFilter !== ''));

  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    const emulators = await startEmulators();
    addCleanup(emulators.stop);
    Object.assign(process.env, emulators.environment);
  }
  const browser = await launchBrowser();
  addCleanup(() => browser.close());

  // Built on first use, because scenes of web pages and emails need no bundle.
  let previewUrl: Promise<string> | undefined;
  async function servePreview() {
    const preview = await startPreview({mode: 'test'});
    addCleanup(preview.stop);
    return preview.url;
  }

  const failedAreas: string[] = [];
  for (const area of selectedArea ? [selectedArea] : areas) {
    const hasPassed = await runArea(area, {
      browser,
      nameFilter,
      outputDirectory: path.join(
        'build/screenshots',
        isLargeText ? 'large-text' : '',
        area,
      ),
      fontScale: isLargeText ? LARGE_FONT_SCALE : 1,
      variants: hasOneVariant ? [DEFAULT_VARIANT] : ALL_VARIANTS,
      runsAxe: values.axe,
      getPreviewUrl: () => (previewUrl ??= servePreview()),
    });
    if (!hasPassed) {
      failedAreas.push(area);
    }
  }
  if (failedAreas.length > 0) {
    throw new Error(`Scenes failed in: ${failedAreas.join(', ')}`);
  }
});
