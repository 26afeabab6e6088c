import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {BuildOptions} from 'esbuild';
import functionsManifest from '../functions/package.json';
import {ROOT_DIRECTORY} from './directories';

// The runtime loads Firebase itself; the others read native code or data files from their own directories.
const EXTERNAL_PACKAGES = [
  '@expo-google-fonts/inter',
  'firebase-admin',
  'firebase-functions',
  'pdfkit',
  'sharp',
];

export function getBundleOptions(entryPoint: string, outputDirectory: string) {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    bundle: true,
    entryPoints: [entryPoint],
    external: EXTERNAL_PACKAGES,
    format: 'cjs',
    jsx: 'automatic',
    outfile: path.join(outputDirectory, 'index.js'),
    platform: 'node',
    sourcemap: true,
    target: 'node20',
  } satisfies BuildOptions;
}

/** The bundle's package.json lists only what is not bundled, so it installs without the workspace. */
export async function writeBundleManifest(
  outputDirectory: string,
): Promise<void> {
  const manifest = {
    name: 'foyer-functions',
    private: true,
    main: 'index.js',
    engines: {node: '22'},
    dependencies: Object.fromEntries(
      Object.entries(functionsManifest.dependencies).filter(([name]) =>
        EXTERNAL_PACKAGES.includes(name),
      ),
    ),
  };
  await mkdir(outputDirectory, {recursive: true});
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
}
