require('../support/silenceDebugLogs');
const {configure} = require('@testing-library/react-native');
const {setUpTests} = require('react-native-reanimated');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// findBy* queries wait for the emulators, which share the CPU with the tests.
configure({asyncUtilTimeout: 20_000});

// React emits a render error from outside act() on the sandbox's copy of
// `process`, where Jest does not listen.
const renderErrors = [];
process.on('uncaughtException', error => renderErrors.push(error));
afterEach(() => {
  const [firstError] = renderErrors.splice(0);
  if (firstError) {
    throw firstError;
  }
});
