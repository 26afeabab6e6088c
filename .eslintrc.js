const HERMES_MESSAGE = 'Hermes does not implement it.';

const MISSING_GLOBALS = ['crypto', 'structuredClone', 'TextDecoder'];
const BROWSER_GLOBALS = ['document', 'localStorage', 'navigator', 'window'];
const MISSING_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({object: 'Intl', property})),
];

/** For code that runs on the phone. Node and Chromium would hide these faults. */
const phoneRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({name, message: HERMES_MESSAGE})),
    ...BROWSER_GLOBALS.map(name => ({name, message: 'A phone has no DOM.'})),
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message: 'React Native implements only part of it.',
    })),
    {name: '__DEV__', message: 'Development behaviour belongs in dev/.'},
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_PROPERTIES.map(entry => ({...entry, message: HERMES_MESSAGE})),
    {object: 'Alert', property: 'alert', message: 'Use useConfirm.'},
  ],
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      name: 'lucide-react-native',
      message: 'Import each icon from lucide-react-native/icons/<name>.',
      allowTypeImports: true,
    },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
      message: 'The app has no web platform; the preview passes in stand-ins.',
    },
  ],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true, node: true},
  ignorePatterns: ['/android', '/build', '/ios', '/vendor', '!.*.js'],
  reportUnusedDisableDirectives: true,
  rules: {
    'no-bitwise': 'off',
    'no-warning-comments': ['error', {terms: ['todo', 'fixme']}],
    'prefer-const': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      extends: ['plugin:@typescript-eslint/recommended'],
      rules: {
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['index.js', 'src/**', 'packages/domain/src/**'],
      excludedFiles: ['*.test.*'],
      rules: phoneRules,
    },
    {
      // Preact pages and emails use HTML attributes and inline CSS.
      files: ['functions/**', 'dev/fakes/**'],
      rules: {'react-native/no-inline-styles': 'off'},
    },
    {
      files: ['*.test.*', 'tests/**'],
      env: {jest: true},
      rules: {
        'jest/expect-expect': [
          'error',
          {
            assertFunctionNames: [
              'expect*',
              'assert*',
              '**.assert',
              '**.findBy*',
            ],
          },
        ],
        'jest/no-disabled-tests': 'error',
        'jest/no-focused-tests': 'error',
      },
    },
  ],
};
