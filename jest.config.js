const reactNativePreset = require('@react-native/jest-preset');

const REACT_NATIVE_PACKAGES =
  '(@[^/]+/)?react-native[^/]*|@react-native[^/]*|@react-navigation|@shopify|standard-navigation';

// Jest does not expand <rootDir> in the keys of `transform`.
const ROOT_PATTERN = __dirname.replace(/\W/g, '\\$&');

const esbuildTransformer = '<rootDir>/tests/jest/esbuildTransformer.js';

const retryOnEmulatorFault = '<rootDir>/tests/jest/retryOnEmulatorFault.js';

const nodeProject = {
  modulePathIgnorePatterns: ['<rootDir>/(build|android|ios)/'],
  resolver: '<rootDir>/tests/jest/resolver.js',
  transform: {'\\.(m?js|tsx?)$': esbuildTransformer},
  // Many dependencies are published as ES modules only.
  transformIgnorePatterns: [],
};

const reactNativeProject = {
  ...nodeProject,
  haste: reactNativePreset.haste,
  testEnvironment: reactNativePreset.testEnvironment,
  moduleNameMapper: {
    '^@react-native-async-storage/async-storage$':
      '@react-native-async-storage/async-storage/jest',
  },
  // The first matching pattern wins: only React Native code pays for Babel.
  transform: {
    [`/node_modules/(${REACT_NATIVE_PACKAGES})/.*\\.(js|tsx?)$`]: 'babel-jest',
    '/node_modules/.*\\.m?js$': esbuildTransformer,
    [`^${ROOT_PATTERN}/(functions|packages)/.*\\.tsx?$`]: esbuildTransformer,
    [`^${ROOT_PATTERN}/(dev|scripts|tests/support)/.*\\.ts$`]:
      esbuildTransformer,
    ...reactNativePreset.transform,
  },
  setupFiles: [
    ...reactNativePreset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/jest/setupReactNative.js'],
};

module.exports = {
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{bench,dev,functions,packages,scripts}/**/*.test.ts?(x)',
      ],
    },
    {
      ...reactNativeProject,
      displayName: 'components',
      testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    },
    {
      ...nodeProject,
      displayName: 'server',
      setupFilesAfterEnv: [retryOnEmulatorFault],
      testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
      setupFiles: ['<rootDir>/tests/support/silenceDebugLogs.ts'],
      testPathIgnorePatterns: ['<rootDir>/tests/(acceptance|browser|screens)/'],
    },
    {
      ...reactNativeProject,
      displayName: 'screens',
      setupFilesAfterEnv: [
        ...reactNativeProject.setupFilesAfterEnv,
        retryOnEmulatorFault,
      ],
      testMatch: ['<rootDir>/tests/{acceptance,screens}/**/*.test.ts?(x)'],
    },
    {
      ...nodeProject,
      displayName: 'browser',
      setupFilesAfterEnv: [retryOnEmulatorFault],
      testMatch: ['<rootDir>/tests/browser/**/*.test.ts?(x)'],
    },
  ],
};
