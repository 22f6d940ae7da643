import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import AppearanceProvider from './src/components/AppearanceProvider';
import BackgroundTasks from './src/components/BackgroundTasks';
import ConfirmProvider from './src/components/ConfirmProvider';
import ErrorBoundary from './src/components/ErrorBoundary';
import ToastProvider from './src/components/ToastProvider';
import { ServicesContext } from './src/hooks/useServices';
import { createLinking } from './src/navigation/linking';
import RootStack from './src/navigation/RootStack';
import { createHttpClient } from './src/services/httpClient';
import { createAppStore } from './src/store/createAppStore';

function createRuntime(platformServices) {
  const services = { ...platformServices, http: createHttpClient(platformServices) };
  return { services, linking: createLinking(services), ...createAppStore(services) };
}

/** `services` holds everything that differs between a phone, a test and the preview. */
export default function App({ services: platformServices }) {
  const [{ services, linking, store, persistor }] = useState(() => createRuntime(platformServices));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <PersistGate persistor={persistor}>
              <AppearanceProvider>
                <ErrorBoundary crashReporter={services.crashReporter}>
                  <ToastProvider>
                    <ConfirmProvider>
                      <BackgroundTasks />
                      <RootStack linking={linking} />
                    </ConfirmProvider>
                  </ToastProvider>
                </ErrorBoundary>
              </AppearanceProvider>
            </PersistGate>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
