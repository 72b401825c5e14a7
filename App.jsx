import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import ConfirmationHost from './src/components/common/ConfirmationHost';
import ToastStack from './src/components/common/ToastStack';
import { createServices } from './src/createServices';
import { ServicesContext } from './src/hooks/useServices';
import RootNavigation from './src/navigation/RootNavigation';
import ActivityMonitor from './src/session/ActivityMonitor';
import { paperTheme } from './src/styles/paperTheme';

/**
 * `device` implements the interfaces in `src/device/`. Without `serverUrl`, the
 * sign-in screen asks for the server's address, which must use HTTPS unless
 * `allowsPlainHttp` is set.
 */
const App = ({ device, serverUrl, allowsPlainHttp }) => {
  const [services] = useState(() =>
    createServices({ device, serverUrl, allowsPlainHttp }),
  );
  useEffect(() => services.start(), [services]);

  return (
    <ServicesContext.Provider value={services}>
      <StoreProvider store={services.store}>
        <I18nextProvider i18n={services.i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <PaperProvider theme={paperTheme}>
              <ActivityMonitor>
                <ConfirmationHost>
                  <RootNavigation />
                </ConfirmationHost>
              </ActivityMonitor>
              <ToastStack />
            </PaperProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext.Provider>
  );
};

export default App;
