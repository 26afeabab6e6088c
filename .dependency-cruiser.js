const TEST_FILE = '\\.test\\.tsx?$';
const FIREBASE = 'node_modules/(@firebase|firebase[^/]*)/';

function forbidImport(name, fromPath, toPath, exceptFromPaths = []) {
  return {
    name,
    severity: 'error',
    from: {path: fromPath, pathNot: [TEST_FILE, ...exceptFromPaths]},
    to: {path: toPath},
  };
}

// Imports run one way: screens → store, sync → api → domain, and functions → domain.
module.exports = {
  forbidden: [
    forbidImport(
      'release-imports-no-dev-code',
      '^(index\\.js|src/|packages/|functions/|scripts/)',
      '^(dev|tests|bench)/',
    ),
    forbidImport('domain-is-pure', '^packages/', [
      '^(src|functions)/',
      FIREBASE,
      'node_modules/(@react-|react[-/])',
    ]),
    {
      name: 'phone-imports-no-node-module',
      severity: 'error',
      from: {path: '^(src|packages)/', pathNot: TEST_FILE},
      to: {dependencyTypes: ['core']},
    },
    forbidImport('functions-import-no-app-code', '^functions/', '^src/'),
    forbidImport('app-imports-no-server-code', '^src/', '^functions/'),
    forbidImport('only-api-and-adapters-import-firebase', '^src/', FIREBASE, [
      '^src/api/',
      '^src/device/native/',
      '\\.d\\.ts$',
    ]),
    forbidImport(
      'api-imports-no-upper-layer',
      '^src/api/',
      '^src/(components|hooks|navigation|screens|store|sync)/',
    ),
    forbidImport(
      'state-imports-no-view',
      '^src/(store|sync)/',
      '^src/(components|hooks|navigation|screens)/',
    ),
    forbidImport(
      'shared-code-imports-no-screen',
      '^src/(components|hooks|theme)/',
      '^src/screens/',
    ),
    forbidImport(
      'only-entry-points-import-native-adapters',
      '^src/',
      '^src/device/native/',
      ['^src/device/native/'],
    ),
    {
      name: 'no-web-variant',
      severity: 'error',
      from: {path: '^src/.*\\.web\\.'},
      to: {},
    },
    {
      name: 'no-runtime-cycle',
      severity: 'error',
      from: {},
      to: {circular: true, viaOnly: {dependencyTypesNot: ['type-only']}},
    },
  ],
  options: {
    doNotFollow: {path: 'node_modules'},
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
    tsPreCompilationDeps: true,
  },
};
