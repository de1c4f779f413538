import * as fc from 'fast-check';

fc.configureGlobal({ seed: 1448 });

// The library's own mock: without native insets, its provider renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
