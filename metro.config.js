const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { BUILD_SETTING_NAMES } = require('./buildSettings');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Cached modules contain the inlined settings.
  cacheVersion: BUILD_SETTING_NAMES.map(name => process.env[name]).join(),
});
