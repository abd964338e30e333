import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createFakeDeviceServices, type FakeDeviceServices } from './fakeDeviceServices';
import { createFakeServer, type FakeServer, type FakeServerFixtures } from './fakeServer';
import { captureListeners } from './captureListeners';

/** Friday 9 July 2027, 20:00 on Crete. */
const JULY_EVENING = '2027-07-09T20:00:00+03:00';
export const API_BASE_URL = 'https://api.guide.example';

const FRAME_MS = 16;
const IDLE_FRAME_COUNT = 3;
const MAX_SETTLE_FRAME_COUNT = 100;
const SHAKE_PAUSE_MS = 2000;

interface RenderAppOptions extends FakeServerFixtures {
  /** Replaces the server that the fixtures would create. */
  server?: FakeServer;
  device?: FakeDeviceServices;
  /** An ISO 8601 instant. */
  now?: string;
  initialUrl?: string;
  isEditor?: boolean;
}

async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app under fake timers, and resolves when start-up and the first sync have settled. */
export async function renderApp(options: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: new Date(options.now ?? JULY_EVENING) });
  const { server = createFakeServer(options), device = createFakeDeviceServices() } = options;
  const emitAppState = captureListeners<AppStateStatus>(AppState, 'change');
  const emitUrl = captureListeners<{ url: string }>(Linking, 'url');

  axios.defaults.adapter = server.adapter;
  if (!device.network.isOnline) server.setReachable(false);
  if (options.isEditor) device.secureStorage.values.set('editorToken', server.createEditorToken());

  /** Advances frame by frame until the app has stopped sending requests and writing to storage. */
  async function waitUntilIdle() {
    const countOperations = () => server.requests.length + device.keyValueStorage.writes.length;
    for (let frameIndex = 0, idleFrameCount = 0; idleFrameCount < IDLE_FRAME_COUNT; frameIndex += 1) {
      if (frameIndex === MAX_SETTLE_FRAME_COUNT)
        throw new Error(`The app is not idle after ${frameIndex} frames`);
      const operationCount = countOperations();
      await advanceTime(FRAME_MS);
      idleFrameCount = countOperations() === operationCount ? idleFrameCount + 1 : 0;
    }
  }

  async function emitEvent(emit: () => void) {
    await act(async () => emit());
    await waitUntilIdle();
  }

  async function startApp(initialUrl?: string) {
    AppState.currentState = 'active';
    jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl ?? null);
    await renderAsync(
      <SafeAreaProvider>
        <App deviceServices={device} apiBaseUrl={API_BASE_URL} />
      </SafeAreaProvider>,
    );
    await waitUntilIdle();
  }

  function setAppState(status: AppStateStatus) {
    AppState.currentState = status;
    return emitEvent(() => emitAppState(status));
  }

  function setOnline(isOnline: boolean) {
    server.setReachable(isOnline);
    return emitEvent(() => device.network.setOnline(isOnline));
  }

  await startApp(options.initialUrl);

  return {
    server,
    device,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    advanceTime,
    waitUntilIdle,
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    sendToBackground: () => setAppState('background'),
    bringToForeground: () => setAppState('active'),
    openUrl: (url: string) => emitEvent(() => emitUrl({ url })),

    /** Shakes the phone, then waits until the shake detector accepts another shake. */
    async shakePhone() {
      await emitEvent(() => device.accelerometer.emitShake());
      await advanceTime(SHAKE_PAUSE_MS + 500);
    },

    /** Ends the app as the system does, from the background, and starts it on the same device and server. */
    async restartApp({ initialUrl }: { initialUrl?: string } = {}) {
      await setAppState('background');
      await screen.unmountAsync();
      // clearAllTimers also rewinds the fake clock.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      await startApp(initialUrl);
    },
  };
}
