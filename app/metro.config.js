const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const repo = path.dirname(__dirname);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(repo, 'domain'), path.join(repo, 'node_modules')],
  // Babel writes the address into the code, so a new one must miss the cache.
  cacheVersion: `server:${process.env.SERVER_URL ?? ''}`,
});
