import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider } from 'react-redux';
import type { Persistor } from 'redux-persist';
import { ApiBaseUrlContext } from './api/ApiBaseUrlContext';
import { createApiClient } from './api/apiClient';
import { StorageFailureNotice } from './components/feedback/StorageFailureNotice';
import { ToastProvider } from './components/feedback/Toast';
import { ConfirmationProvider } from './components/sheets/Confirmation';
import type { DeviceServices } from './device/DeviceServices';
import { DeviceServicesContext } from './device/DeviceServicesContext';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import { SettingsProvider } from './SettingsProvider';
import { loadStoredState } from './store/loadStoredState';
import { createAppStore } from './store/store';
import { watchDevice } from './store/watchDevice';

interface AppProps {
  deviceServices: DeviceServices;
  /** Without a trailing slash. */
  apiBaseUrl: string;
}

/** The entry point provides the safe-area context above this component. */
export function App({ deviceServices, apiBaseUrl }: AppProps): ReactElement | null {
  const [store] = useState(() => createAppStore({ deviceServices, apiClient: createApiClient(apiBaseUrl) }));
  const [persistor, setPersistor] = useState<Persistor>();

  useEffect(() => {
    void loadStoredState(store, deviceServices).then(setPersistor);
  }, [store, deviceServices]);

  useEffect(() => {
    if (!persistor) return;
    void deviceServices.system.hideLaunchScreen();
    return watchDevice(store, persistor, deviceServices.network);
  }, [store, persistor, deviceServices]);

  // The launch screen stays in front until the stored state has loaded.
  if (!persistor) return null;

  return (
    <Provider store={store}>
      <DeviceServicesContext value={deviceServices}>
        <ApiBaseUrlContext value={apiBaseUrl}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <SettingsProvider>
                <ToastProvider>
                  <ErrorBoundary FallbackComponent={RecoveryScreen}>
                    <ConfirmationProvider>
                      <RootNavigator />
                    </ConfirmationProvider>
                  </ErrorBoundary>
                  <StorageFailureNotice />
                </ToastProvider>
              </SettingsProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </ApiBaseUrlContext>
      </DeviceServicesContext>
    </Provider>
  );
}
