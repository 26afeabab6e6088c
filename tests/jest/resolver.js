const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const REACT_NATIVE_REQUEST = /^@firebase\/auth|react-native|^@react-navigation/;
const NODE_CONDITIONS = ['node', 'require', 'default'];

function getConditions(request, options) {
  if (REACT_NATIVE_REQUEST.test(request)) {
    return options.conditions;
  }
  // file-type has no `require` export.
  return request === 'file-type' ? ['node', 'import'] : NODE_CONDITIONS;
}

/**
 * A screen test runs the app and the server in one process. Only React Native
 * libraries and Firebase Auth, for its AsyncStorage persistence, take the test
 * environment's `react-native` export condition. Firestore and the server's
 * dependencies need their Node builds.
 */
module.exports = (request, options) => {
  return resolveWithReanimated(request, {
    ...options,
    conditions: getConditions(request, options),
    defaultResolver: (nestedRequest, nestedOptions) =>
      resolveWithPreset(nestedRequest, {
        ...nestedOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
};
