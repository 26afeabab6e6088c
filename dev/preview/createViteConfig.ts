import path from 'node:path';
import type {InlineConfig} from 'vite';
import {createWorkletsPlugin} from './workletsPlugin';

// Libraries select their browser implementation by the `.web` extension.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = {'.js': 'jsx'} as const;
const GLOBALS = {
  global: 'globalThis',
  __DEV__: 'true',
  'process.env.NODE_ENV': '"development"',
  'process.env.JEST_WORKER_ID': 'undefined',
};

export function createViteConfig(projectDirectory: string): InlineConfig {
  const root = path.join(projectDirectory, 'dev/preview');
  const workletsPlugin = createWorkletsPlugin(projectDirectory);
  return {
    root,
    configFile: false,
    logLevel: 'error',
    clearScreen: false,
    cacheDir: path.join(projectDirectory, 'node_modules/.cache/preview'),
    define: GLOBALS,
    plugins: [workletsPlugin],
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
        resolve: {extensions: EXTENSIONS},
        transform: {define: GLOBALS},
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: path.join(root, 'app.html'),
        moduleTypes: MODULE_TYPES,
      },
    },
  };
}
