const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** Metro prefers this field to `main`, so tests load the same code as a phone. */
function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

module.exports = (request, options) =>
  resolveWithWorklets(request, { ...options, packageFilter: preferReactNativeEntry });
