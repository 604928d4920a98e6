const { mergeConfig } = require('@react-native/metro-config');
const releaseConfig = require('../metro.config');

// Debug builds request index.bundle; answer with the debug entry, dev/index.js.
module.exports = mergeConfig(releaseConfig, {
  server: {
    rewriteRequestUrl: url =>
      url.replace(
        /^((?:https?:\/\/[^/]+)?)\/index\.bundle/,
        '$1/dev/index.bundle',
      ),
  },
});
