module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'transform-inline-environment-variables',
      {
        include: [
          'FOYER_FIREBASE_API_KEY',
          'FOYER_FIREBASE_PROJECT_ID',
          'FOYER_LINK_HOST',
        ],
      },
    ],
    'react-native-worklets/plugin',
  ],
};
