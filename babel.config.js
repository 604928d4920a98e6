const {
  assertReleaseSettings,
  SETTING_NAMES,
} = require('./scripts/bundleSettings');

module.exports = api => {
  // Xcode and Gradle both bundle a release in this environment, so this check covers both.
  if (api.env('production')) {
    assertReleaseSettings(process.env);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: SETTING_NAMES }],
      'react-native-worklets/plugin',
    ],
  };
};
