const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { BUILD_SETTING_NAMES } = require('./buildSettings');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Cached modules contain the inlined settings.
  cacheVersion: BUILD_SETTING_NAMES.map(name => process.env[name]).join(),
});

// Gives the bundle and its source map the ID by which Sentry matches them.
module.exports = withSentryConfig(config);
