import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple } from 'react-native-permissions';
import { location } from './location';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };
const LOCATED = { kind: 'located', coordinates: { lat: 35.34, lng: 25.13 } };
const getCurrentPosition = jest.mocked(Geolocation.getCurrentPosition);

function queuePosition() {
  getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 35.34, longitude: 25.13 } }),
  );
}

function queueError(name: keyof typeof ERROR_CODES) {
  getCurrentPosition.mockImplementationOnce((_, onError) =>
    onError({ code: ERROR_CODES[name], ...ERROR_CODES }),
  );
}

beforeEach(() => {
  getCurrentPosition.mockReset();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('returns the coordinates of a fix', async () => {
  queuePosition();

  expect(await location.getPosition()).toEqual(LOCATED);
});

it("replaces Android's defaults for timeout and age", async () => {
  queuePosition();

  await location.getPosition();

  expect(getCurrentPosition.mock.calls[0][2]).toEqual({
    enableHighAccuracy: false,
    timeout: 10_000,
    maximumAge: 60_000,
  });
});

it('reports denied when the permission is missing', async () => {
  jest.mocked(checkMultiple).mockResolvedValueOnce({});

  expect(await location.getPosition()).toEqual({ kind: 'denied' });
});

it.each([
  ['android', 'POSITION_UNAVAILABLE', 'servicesOff'],
  ['ios', 'POSITION_UNAVAILABLE', 'timedOut'],
  ['ios', 'PERMISSION_DENIED', 'denied'],
  ['ios', 'TIMEOUT', 'timedOut'],
] as const)('on %s, reports %s as %s', async (platform, errorName, kind) => {
  jest.replaceProperty(Platform, 'OS', platform);
  queueError(errorName);

  expect(await location.getPosition()).toEqual({ kind });
});

it('falls back to GPS when the network provider times out', async () => {
  queueError('TIMEOUT');
  queuePosition();

  expect(await location.getPosition()).toEqual(LOCATED);
  expect(getCurrentPosition.mock.calls[1][2]).toMatchObject({ enableHighAccuracy: true });
});

it('keeps the timeout when approximate location rules out GPS', async () => {
  queueError('TIMEOUT');
  queueError('POSITION_UNAVAILABLE');

  expect(await location.getPosition()).toEqual({ kind: 'timedOut' });
});
