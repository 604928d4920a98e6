const {
  assertReleaseSettings,
  SETTING_NAMES,
} = require('./scripts/bundleSettings');

module.exports = api => {
  // Xcode and Gradle both bundle a release in this environment, so this check covers both.
  if (api.env('production')) {
    assertReleaseSettings(process.env);
  }
  // Tests set the variables at run time.
  const include = api.env('test') ? [] : SETTING_NAMES;
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include }],
      'react-native-worklets/plugin',
    ],
  };
};
