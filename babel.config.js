module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod ships `export * as`, which the preset does not compile. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
