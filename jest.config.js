const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@invertase',
  '@notifee',
  'react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'dev', 'scripts', 'test'],
  setupFilesAfterEnv: ['./test/setup.js'],
  transform: { ...preset.transform, '^.+\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 30000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      testMatch: ['**/*.test.{js,jsx}', '!**/*.android.test.jsx'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      haste: { ...preset.haste, defaultPlatform: 'android' },
      testMatch: ['**/releaseEntry.test.jsx', '**/*.android.test.jsx'],
    },
  ],
};
