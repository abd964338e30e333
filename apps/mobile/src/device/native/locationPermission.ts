import { Linking, Platform } from 'react-native';
import { checkMultiple, openSettings, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { Permission } from 'react-native-permissions';
import type { LocationPermission } from '../DeviceServices';

/** Android lets the diner grant the coarse permission alone, which is enough. */
function getPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION, PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION];
}

export async function checkLocationPermission(): Promise<LocationPermission> {
  const statuses = Object.values(await checkMultiple(getPermissions()));
  if (statuses.includes(RESULTS.GRANTED)) return 'granted';
  // The library's DENIED means requestable. On Android, only a request can report BLOCKED.
  return statuses.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  const statuses = Object.values(await requestMultiple(getPermissions()));
  return statuses.includes(RESULTS.GRANTED) ? 'granted' : 'denied';
}

export function openLocationSettings(target: 'permission' | 'services'): Promise<void> {
  // iOS has no public link to its location switch.
  return Platform.OS === 'android' && target === 'services'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : openSettings();
}
