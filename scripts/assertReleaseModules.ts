import path from 'node:path';
import {ROOT_DIRECTORY} from './directories';

const NON_RELEASE_PATH = /^(dev|tests|bench|scripts)[\\/]/;

/** `modulePaths` are absolute or relative to the repository root. */
export function assertReleaseModules(
  bundleName: string,
  modulePaths: string[],
): void {
  const forbiddenPaths = modulePaths
    .map(modulePath =>
      path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, modulePath)),
    )
    .filter(modulePath => NON_RELEASE_PATH.test(modulePath));
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `The ${bundleName} bundle contains development modules: ${forbiddenPaths.join(', ')}`,
    );
  }
}
