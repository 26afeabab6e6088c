import {mkdir, readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {assertReleaseModules} from './assertReleaseModules';
import {BUILD_DIRECTORY, ROOT_DIRECTORY} from './directories';
import {runCommand} from './runCommand';

export const PLATFORMS = ['android', 'ios'] as const;

const HERMES_COMPILER_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Builds the release bundle, compiles it to Hermes bytecode and returns the bytecode's size in bytes. */
export async function buildApp(
  platform: (typeof PLATFORMS)[number],
): Promise<number> {
  const outputDirectory = path.join(BUILD_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  await mkdir(outputDirectory, {recursive: true});

  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in Gradle and Xcode builds: the Hermes compiler does the minification.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  const {sources} = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  assertReleaseModules(platform, sources);

  await runCommand(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return (await stat(bytecodePath)).size;
}
