import type { DeviceServices } from '../src/device/DeviceServices';
import { createFakeComponents } from './fakeDevice/components';
import { createFakeMapState } from './fakeDevice/FakeMap';
import { FakeAccelerometer, FakeLocation, FakeNetwork } from './fakeDevice/sensors';
import { FakeDownloads, FakeFileStorage, FakeStorage } from './fakeDevice/storage';
import { FakeHaptics, FakeLinks, FakePickers, FakeShare, FakeSystem } from './fakeDevice/system';

export { buildPickedFile } from './fakeDevice/system';

export type FakeDeviceServices = ReturnType<typeof createFakeDeviceServices>;

/** Creates an in-memory phone. Each service has public fields that a test sets or asserts on. */
export function createFakeDeviceServices() {
  const network = new FakeNetwork();
  const downloads = new FakeDownloads(network);
  const map = createFakeMapState();
  const services = {
    location: new FakeLocation(),
    accelerometer: new FakeAccelerometer(),
    share: new FakeShare(downloads),
    links: new FakeLinks(),
    pickers: new FakePickers(),
    network,
    keyValueStorage: new FakeStorage(),
    fileStorage: new FakeFileStorage(downloads),
    secureStorage: new FakeStorage(),
    haptics: new FakeHaptics(),
    system: new FakeSystem(),
    components: createFakeComponents(map),
  } satisfies DeviceServices;
  return { ...services, downloads, map };
}
