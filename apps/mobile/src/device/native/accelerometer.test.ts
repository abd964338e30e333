// Runs the library's own JavaScript over a mock of its native module, so that the patch is covered too.
const nativeModule = {
  isAvailable: jest.fn(),
  setUpdateInterval: jest.fn(),
  startUpdates: jest.fn(),
  stopUpdates: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

function loadAdapter(platform: 'ios' | 'android') {
  const { DeviceEventEmitter, NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = platform;
  NativeModules.RNSensorsAccelerometer = nativeModule;
  return {
    accelerometer: jest.requireActual('./accelerometer').accelerometer,
    emitSample: sample => DeviceEventEmitter.emit('RNSensorsAccelerometer', sample),
  };
}

beforeEach(() => {
  // The library caches the sensor's availability.
  jest.resetModules();
  jest.clearAllMocks();
  jest.useFakeTimers();
  nativeModule.isAvailable.mockResolvedValue(true);
});

it.each([
  ['ios', 1],
  ['android', 9.81],
] as const)('reports a phone at rest as 1 g on %s', async (platform, z) => {
  const { accelerometer, emitSample } = loadAdapter(platform);
  const listener = jest.fn();
  accelerometer.subscribe(listener);
  await jest.runAllTimersAsync();

  emitSample({ x: 0, y: 0, z, timestamp: 500 });

  expect(listener).toHaveBeenCalledWith({ x: 0, y: 0, z: expect.closeTo(1), timestampMs: 500 });
});

it('stops the sensor on unsubscribe', async () => {
  const unsubscribe = loadAdapter('ios').accelerometer.subscribe(jest.fn());
  await jest.runAllTimersAsync();

  unsubscribe();

  expect(nativeModule.stopUpdates).toHaveBeenCalled();
});

it('does not start the sensor after an immediate unsubscribe', async () => {
  const unsubscribe = loadAdapter('ios').accelerometer.subscribe(jest.fn());

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(nativeModule.startUpdates).not.toHaveBeenCalled();
});

it('throws nothing on a phone without the sensor', async () => {
  nativeModule.isAvailable.mockRejectedValue(new Error('No accelerometer found'));

  loadAdapter('android').accelerometer.subscribe(jest.fn());

  await expect(jest.runAllTimersAsync()).resolves.toBeUndefined();
});
