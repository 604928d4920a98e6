const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { MARKWELL_API_URL, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } =
  process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a changed value must invalidate Metro's cache.
  cacheVersion: [
    MARKWELL_API_URL,
    GOOGLE_WEB_CLIENT_ID,
    GOOGLE_IOS_CLIENT_ID,
  ].join(),
  resolver: { blockList: [new RegExp(`^${__dirname}/(build|server)/`)] },
});
