import Geolocation from '@react-native-community/geolocation';
import type { GeolocationError } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { LocationService, PositionResult } from '../DeviceServices';
import {
  checkLocationPermission,
  openLocationSettings,
  requestLocationPermission,
} from './locationPermission';

const POSITION_TIMEOUT_MS = 10_000;
const POSITION_MAX_AGE_MS = 60_000;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'android',
});

function toFailure(error: GeolocationError): PositionResult {
  if (error.code === error.PERMISSION_DENIED) return { kind: 'denied' };
  // POSITION_UNAVAILABLE means that no provider is enabled on Android, and that there is no fix on iOS.
  if (error.code === error.POSITION_UNAVAILABLE && Platform.OS === 'android') return { kind: 'servicesOff' };
  return { kind: 'timedOut' };
}

function readPosition({ enableHighAccuracy }: { enableHighAccuracy: boolean }): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ kind: 'located', coordinates: { lat: coords.latitude, lng: coords.longitude } }),
      error => resolve(toFailure(error)),
      { enableHighAccuracy, timeout: POSITION_TIMEOUT_MS, maximumAge: POSITION_MAX_AGE_MS },
    );
  });
}

async function getPosition(): Promise<PositionResult> {
  // Without the permission, Android reports the same error as with location services off.
  if ((await checkLocationPermission()) !== 'granted') return { kind: 'denied' };

  const result = await readPosition({ enableHighAccuracy: false });
  if (result.kind !== 'timedOut' || Platform.OS !== 'android') return result;

  // Android's low-accuracy provider needs signal. GPS does not.
  const gpsResult = await readPosition({ enableHighAccuracy: true });
  return gpsResult.kind === 'located' ? gpsResult : result;
}

export const location: LocationService = {
  checkPermission: checkLocationPermission,
  requestPermission: requestLocationPermission,
  openSettings: openLocationSettings,
  getPosition,
};
