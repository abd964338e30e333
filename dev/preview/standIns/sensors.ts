import type {
  AccelerometerService,
  LocationPermission,
  LocationService,
  NetworkService,
} from '@kerasma/mobile/src/device/DeviceServices';
import { getPositionResult, readSettings, reportDeviceEvent, updateSettings } from '../simulator';

const SAMPLE_INTERVAL_MS = 50;
/** Sideways acceleration in g during one stroke out and back. */
const SHAKE_SAMPLES = [0, 1.1, 2.4, 1.2, 0, -1.2, -2.5, -1, 0];

async function checkPermission(): Promise<LocationPermission> {
  const { hasRequestedPermission, position } = readSettings();
  if (!hasRequestedPermission) return 'undetermined';
  return position === 'denied' ? 'denied' : 'granted';
}

export const location: LocationService = {
  checkPermission,
  requestPermission() {
    reportDeviceEvent({ kind: 'requestPermission' });
    updateSettings({ hasRequestedPermission: true });
    return checkPermission();
  },
  async getPosition() {
    const position = (await checkPermission()) === 'granted' ? readSettings().position : 'denied';
    if (position === 'locating') return new Promise(() => {});
    return getPositionResult(position);
  },
  openSettings: async target => reportDeviceEvent({ kind: 'openSettings', target }),
};

export const accelerometer: AccelerometerService = {
  subscribe(listener) {
    // The samples arrive in one batch with their own timestamps, so a busy page cannot stretch the shake.
    const emitShake = (): void => {
      const startMs = Date.now() - SHAKE_SAMPLES.length * SAMPLE_INTERVAL_MS;
      SHAKE_SAMPLES.forEach((x, index) =>
        listener({ x, y: 0, z: 1, timestampMs: startMs + index * SAMPLE_INTERVAL_MS }),
      );
    };
    addEventListener('simulatorshake', emitShake);
    return () => removeEventListener('simulatorshake', emitShake);
  },
};

export const network: NetworkService = {
  subscribe(listener) {
    let isOnline = !readSettings().isOffline;
    const reportChange = (): void => {
      if (isOnline !== readSettings().isOffline) return;
      isOnline = !isOnline;
      listener(isOnline);
    };
    listener(isOnline);
    addEventListener('simulatorchange', reportChange);
    return () => removeEventListener('simulatorchange', reportChange);
  },
};
