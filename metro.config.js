const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapedRoot = path.join(__dirname, path.sep).replace(/[^\w/]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [new RegExp(`^${escapedRoot}(server|output)[/\\\\]`)] },
});
