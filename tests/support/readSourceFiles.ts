import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../scripts/directories';

/** The TypeScript files under `directory`, except tests. Paths are relative to the repository root. */
export function readSourceFiles(directory: string) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), {recursive: true})
    .map(name => `${directory}/${name}`)
    .filter(filePath => /(?<!\.test)\.tsx?$/.test(filePath))
    .map(filePath => ({
      filePath,
      text: readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8'),
    }));
}
