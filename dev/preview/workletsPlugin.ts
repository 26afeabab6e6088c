import {transformAsync} from '@babel/core';
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {mkdir, readFile, rename, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {Plugin} from 'vite';

const SOURCE_PATHS =
  /(\/src\/.*\.tsx?|node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js)$/;
const WORKLET_SYNTAX =
  /['"]worklet['"]|from ['"]react-native-(reanimated|worklets|gesture-handler)['"]/;

async function compileWorklets(code: string, filename: string) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', {disableSourceMaps: true}]],
  });
  return result?.code ?? code;
}

/**
 * Runs the worklets Babel plugin, without which an animated style never
 * updates. Babel takes most of a build's time, so its output is cached.
 */
export function createWorkletsPlugin(projectDirectory: string): Plugin {
  const modulesDirectory = path.join(projectDirectory, 'node_modules');
  const cacheDirectory = path.join(modulesDirectory, '.cache/preview-worklets');
  const pluginManifest = readFileSync(
    path.join(modulesDirectory, 'react-native-worklets/package.json'),
  );

  async function readOrCompile(code: string, filename: string) {
    const hash = createHash('sha1').update(pluginManifest).update(filename);
    const cachePath = path.join(
      cacheDirectory,
      hash.update(code).digest('hex'),
    );
    const cachedCode = await readFile(cachePath, 'utf8').catch(() => null);
    if (cachedCode !== null) {
      return cachedCode;
    }
    const compiledCode = await compileWorklets(code, filename);
    // The rename keeps a concurrent build from reading a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    await mkdir(cacheDirectory, {recursive: true});
    await writeFile(temporaryPath, compiledCode);
    await rename(temporaryPath, cachePath);
    return compiledCode;
  }

  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {id: SOURCE_PATHS, code: WORKLET_SYNTAX},
      handler: async (code, id) => ({
        code: await readOrCompile(code, id),
        map: null,
      }),
    },
  };
}
