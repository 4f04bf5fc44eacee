const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Metro would otherwise crawl and watch the server's packages and uploads.
const IGNORED_DIRECTORIES = ['server', 'build', 'screenshots', 'test-results'];

function buildDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/-]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines PREEN_API_URL, so a new value must miss the transform cache.
  cacheVersion: process.env.PREEN_API_URL ?? 'default',
  resolver: {blockList: IGNORED_DIRECTORIES.map(buildDirectoryPattern)},
});
