import NetInfo from '@react-native-community/netinfo';
import { createNetworkService } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const network = createNetworkService('https://api.example.com');
const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];

it('checks reachability against our own server', () => {
  expect(configuration.reachabilityUrl).toBe('https://api.example.com/health');
});

it.each([
  [200, true],
  [503, true],
  [403, false],
])('counts status %i as reachable: %s', async (status, expected) => {
  expect(await configuration.reachabilityTest({ status })).toBe(expected);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as online: %s', (state, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
