import path from 'node:path';
import {assertReleaseModules} from './assertReleaseModules';
import {ROOT_DIRECTORY} from './directories';

it('names each module from dev/, by absolute or relative path', () => {
  const modulePaths = [
    'src/App.tsx',
    'dev/accounts.ts',
    path.join(ROOT_DIRECTORY, 'dev/phone/index.tsx'),
  ];

  expect(() => assertReleaseModules('ios', modulePaths)).toThrow(
    'The ios bundle contains development modules: dev/accounts.ts, dev/phone/index.tsx',
  );
});

it('accepts src/device and a dependency that has a dev directory', () => {
  const modulePaths = ['src/device/index.ts', 'node_modules/a/dev/index.js'];

  expect(() => assertReleaseModules('ios', modulePaths)).not.toThrow();
});
