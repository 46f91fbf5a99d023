const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'lucide-react-native',
  'react-freeze',
  'standard-navigation',
  'uuid',
];

// The preset resolves the iOS modules.
const APP_PROJECT = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/jest.resolver.js',
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/jest.setup.js',
  ],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  // With an empty cache, the first test of a suite also compiles React Native.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'domain',
      roots: ['<rootDir>/domain', '<rootDir>/dev'],
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: ['node_modules/(?!plist/)'],
    },
    APP_PROJECT,
    {
      ...APP_PROJECT,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/src/__tests__/routes.test.ts'],
    },
  ],
};
