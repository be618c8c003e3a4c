import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { TripGate } from '@/screens/shared/TripGate';

const { Navigator, Screen } = createNativeStackNavigator();

/** Renders `component` as the only screen of the trip `tripId`, on the store of a test phone. */
export const renderTripScreen = ({ store }, tripId, component, params = {}) =>
  render(
    <Provider store={store}>
      <NavigationContainer>
        <Navigator screenLayout={({ children }) => <TripGate tripId={tripId}>{children}</TripGate>}>
          <Screen
            name="ScreenUnderTest"
            component={component}
            initialParams={{ tripId, ...params }}
          />
        </Navigator>
      </NavigationContainer>
    </Provider>,
  );
