import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { crashReportAddress, mapSettings } from '@/api/settings';
import { PhoneColumn } from '@/components/ui/PhoneColumn';
import { MapSettingsContext } from '@/components/venue-map/settings';
import { startCrashReports } from '@/device/crashReports';
import { Navigation } from '@/navigation/Navigation';
import { ChosenLook } from '@/screens/account/ChosenLook';
import { phonePorts } from '@/store/phonePorts';
import { startPhone } from '@/store/startPhone';
import { createPhone } from '@/store/store';

startCrashReports(crashReportAddress);

const phone = createPhone(phonePorts);

export function App(): ReactElement {
  useEffect(() => startPhone(phone), []);
  return (
    <Provider store={phone.store}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ChosenLook>
            <PhoneColumn>
              <MapSettingsContext value={mapSettings}>
                <Navigation />
              </MapSettingsContext>
            </PhoneColumn>
          </ChosenLook>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
}
