const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines PREEN_API_URL, so a new value must miss the transform cache.
  cacheVersion: process.env.PREEN_API_URL ?? 'default',
});
