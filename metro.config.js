const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { SETTING_NAMES } = require('./scripts/bundleSettings');

const rootPattern = __dirname.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a changed value must invalidate Metro's cache.
  cacheVersion: SETTING_NAMES.map(name => process.env[name]).join(),
  resolver: {
    blockList: [new RegExp(`^${rootPattern}[\\\\/](build|server)[\\\\/]`)],
  },
});
