import { Platform } from 'react-native';
import Config from 'react-native-config';
import { getApiBaseUrl, hasMapsApiKey } from './buildSettings';

jest.mock('react-native-config', () => ({}));
afterEach(() => jest.restoreAllMocks());

it('removes a trailing slash from the API address', () => {
  Config.API_BASE_URL = 'https://api.example.com/';

  expect(getApiBaseUrl()).toBe('https://api.example.com');
});

it('names the setting when the API address is missing', () => {
  Config.API_BASE_URL = undefined;

  expect(getApiBaseUrl).toThrow('API_BASE_URL is not set');
});

it("does not count the other platform's Maps key", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Config.GOOGLE_MAPS_API_KEY_IOS = 'key';

  expect(hasMapsApiKey()).toBe(false);
});
