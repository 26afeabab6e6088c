const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {pathToFileURL} = require('node:url');
const esbuild = require('esbuild');

const LOADERS = {'.ts': 'ts', '.tsx': 'tsx'};
const ESM_SYNTAX = /(^|[;}])(import|export)[\s{*]/m;
const OPTIONS = {
  format: 'cjs',
  jsx: 'automatic',
  sourcemap: 'external',
  // Jest's CommonJS runtime cannot evaluate import().
  supported: {'dynamic-import': false},
  target: 'node20',
};
const transformerVersion = esbuild.version + readFileSync(__filename, 'utf8');

module.exports = {
  getCacheKey(source, filePath) {
    return createHash('sha1')
      .update(transformerVersion)
      .update(filePath)
      .update(source)
      .digest('hex');
  },
  process(source, filePath) {
    const loader = LOADERS[path.extname(filePath)];
    if (!loader && !ESM_SYNTAX.test(source)) {
      return {code: source};
    }
    const {code, map} = esbuild.transformSync(source, {
      ...OPTIONS,
      define: {'import.meta.url': JSON.stringify(pathToFileURL(filePath))},
      loader,
      // For an .mjs name, esbuild would ignore `__esModule` on default imports.
      sourcefile: filePath.replace(/\.mjs$/, '.js'),
    });
    return {code, map};
  },
};
