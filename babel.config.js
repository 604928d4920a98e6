const {
  assertReleaseSettings,
  SETTING_NAMES,
} = require('./scripts/bundleSettings');

const inlineSettings = [
  'transform-inline-environment-variables',
  { include: SETTING_NAMES },
];

module.exports = api => {
  // Xcode and Gradle both bundle a release in this environment, so this check covers both.
  if (api.env('production')) {
    assertReleaseSettings(process.env);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // Tests set the variables at run time.
      ...(api.env('test') ? [] : [inlineSettings]),
      'react-native-worklets/plugin',
    ],
  };
};
