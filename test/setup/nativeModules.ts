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

// react-native-maps ships no mock. These views keep their props, for tests to read and fire.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  const { View } = require('react-native');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return createElement(View, this.props);
    }
  }
  const Marker = (props) => createElement(View, props);
  return { __esModule: true, default: MapView, Marker };
});
