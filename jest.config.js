const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

// The preset resolves the iOS modules.
const APP_PROJECT = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/jest.setup.js',
  ],
  // Metro takes this entry too. In the CommonJS build a worklet captures all of `react-native`, and
  // Reanimated then reads each of its lazy exports, some of which warn or throw.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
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
