/* eslint-env jest */
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer gives views no native tag, which the bottom sheet needs for its scroll view.
Object.defineProperty(require('react-native'), 'findNodeHandle', { value: () => 1 });
