const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapedRoot = path.join(__dirname, path.sep).replace(/[^\w/]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key omits Babel plugins, and the worklets plugin must match its runtime.
  cacheVersion: require('react-native-worklets/package.json').version,
  resolver: { blockList: [new RegExp(`^${escapedRoot}(server|output)[/\\\\]`)] },
});
