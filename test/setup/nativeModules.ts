import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList draws nothing until it has a size. Its own jestSetup gives it one, but in 2.0.2 also
// swaps the list for an export that is gone.
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');
