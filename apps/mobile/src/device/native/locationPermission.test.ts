import { Linking, Platform } from 'react-native';
import { checkMultiple, openSettings, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import {
  checkLocationPermission,
  openLocationSettings,
  requestLocationPermission,
} from './locationPermission';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('reports the status %s as %s', async (status, expected) => {
  jest.mocked(checkMultiple).mockResolvedValueOnce({ [LOCATION_WHEN_IN_USE]: status });

  expect(await checkLocationPermission()).toBe(expected);
});

it('accepts approximate location on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .mocked(requestMultiple)
    .mockResolvedValueOnce({ [ACCESS_COARSE_LOCATION]: 'granted', [ACCESS_FINE_LOCATION]: 'denied' });

  expect(await requestLocationPermission()).toBe('granted');
});

it('reports a refused prompt as denied', async () => {
  jest.mocked(requestMultiple).mockResolvedValueOnce({ [LOCATION_WHEN_IN_USE]: 'denied' });

  expect(await requestLocationPermission()).toBe('denied');
});

it('opens the location switch on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openLocationSettings('services');

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

it("opens the app's settings in place of the location switch on iOS", async () => {
  await openLocationSettings('services');

  expect(openSettings).toHaveBeenCalled();
});
