import type { AccelerationSample } from '@kerasma/shared';
import type {
  AccelerometerService,
  LocationPermission,
  LocationService,
  NetworkService,
  PositionResult,
} from '../../src/device/DeviceServices';
import { waitForDelay } from '../waitForDelay';

/** The position of `buildRestaurant()`. */
export const HERAKLION_CENTRE = { lat: 35.3391, lng: 25.1333 };

export class FakeLocation implements LocationService {
  permission: LocationPermission = 'undetermined';
  promptAnswer: LocationPermission = 'granted';
  positionResult: PositionResult = { kind: 'located', coordinates: HERAKLION_CENTRE };
  positionDelayMs = 0;
  promptCount = 0;
  readonly openedSettings: ('permission' | 'services')[] = [];

  checkPermission = async () => this.permission;

  requestPermission = async () => {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  };

  getPosition = async (): Promise<PositionResult> => {
    await waitForDelay(this.positionDelayMs);
    return this.permission === 'granted' ? this.positionResult : { kind: 'denied' };
  };

  openSettings = async (target: 'permission' | 'services') => {
    this.openedSettings.push(target);
  };
}

const SAMPLE_INTERVAL_MS = 100;
const SHAKE_MAGNITUDES = [1, 2.5, 1, 1, 2.5];

export class FakeAccelerometer implements AccelerometerService {
  private readonly listeners = new Set<(sample: AccelerationSample) => void>();

  get isSubscribed() {
    return this.listeners.size > 0;
  }

  subscribe = (listener: (sample: AccelerationSample) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** The last sample has the current time. */
  emitShake() {
    SHAKE_MAGNITUDES.forEach((magnitude, index) => {
      const timestampMs = Date.now() - (SHAKE_MAGNITUDES.length - 1 - index) * SAMPLE_INTERVAL_MS;
      this.listeners.forEach(listener => listener({ x: 0, y: 0, z: magnitude, timestampMs }));
    });
  }
}

export class FakeNetwork implements NetworkService {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
