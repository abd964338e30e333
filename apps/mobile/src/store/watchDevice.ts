import { AppState } from 'react-native';
import type { Persistor } from 'redux-persist';
import { api } from '../api/api';
import type { NetworkService, Unsubscribe } from '../device/DeviceServices';
import { syncCatalog } from './catalog/syncCatalog';
import { appStateChanged, clockTicked, networkChanged } from './deviceStatus.slice';
import { refreshLocation } from './location.slice';
import type { AppStore } from './store';

const MINUTE_MS = 60_000;

/** Keeps the catalog, the clock, the position and the network status current while the app runs. */
export function watchDevice(store: AppStore, persistor: Persistor, network: NetworkService): Unsubscribe {
  function refreshAll(): void {
    store.dispatch(clockTicked(Date.now()));
    void store.dispatch(syncCatalog());
    void store.dispatch(refreshLocation());
  }

  const stopClock = callEachMinute(() => {
    store.dispatch(clockTicked(Date.now()));
    // No network event follows a server outage or a sign-in to hotel Wi-Fi.
    const { catalog, deviceStatus } = store.getState();
    if (catalog.syncFailure && deviceStatus.isOnline) void store.dispatch(syncCatalog());
  });

  const stopNetwork = network.subscribe(isOnline => {
    if (isOnline === store.getState().deviceStatus.isOnline) return;
    store.dispatch(networkChanged(isOnline));
    store.dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
    if (isOnline) void store.dispatch(syncCatalog());
  });

  const appStateSubscription = AppState.addEventListener('change', appState => {
    store.dispatch(appStateChanged(appState === 'active'));
    if (appState === 'active') refreshAll();
    else void persistor.flush();
  });

  refreshAll();
  return () => {
    stopClock();
    stopNetwork();
    appStateSubscription.remove();
  };
}

function callEachMinute(callback: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleNextCall(): void {
    timer = setTimeout(
      () => {
        callback();
        scheduleNextCall();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleNextCall();
  return () => clearTimeout(timer);
}
