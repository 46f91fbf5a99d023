const HERMES_MESSAGE = 'Hermes, the engine on the phone, does not implement this API.';
const MISSING_METHODS = [
  'toSorted',
  'toReversed',
  'toSpliced',
  'formatRange',
  'formatRangeToParts',
];
const MISSING_INTL_APIS = [
  'RelativeTimeFormat',
  'ListFormat',
  'Segmenter',
  'DisplayNames',
  'DurationFormat',
  'Locale',
  'supportedValuesOf',
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'output/', '*.generated.ts'],
  rules: { 'no-void': 'off', '@typescript-eslint/no-explicit-any': 'error' },
  overrides: [
    {
      files: ['src/**', 'domain/src/**'],
      excludedFiles: ['**/__tests__/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...[
            'structuredClone',
            'TextDecoder',
            'crypto',
            'Buffer',
            'window',
            'document',
            'localStorage',
          ].map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_METHODS.map(property => ({ property, message: HERMES_MESSAGE })),
          ...MISSING_INTL_APIS.map(property => ({
            object: 'Intl',
            property,
            message: HERMES_MESSAGE,
          })),
          ...['Object', 'Map'].map(object => ({
            object,
            property: 'groupBy',
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  ],
};
