import { v4 as createUuid, validate as isUuid } from 'uuid';
import type { KeyValueStorage } from '../../device/DeviceServices';

const DEVICE_ID_KEY = 'deviceId';

/** When storage fails, returns an id for this run only and leaves the stored one in place. */
export async function loadDeviceId(storage: KeyValueStorage): Promise<string> {
  const newId = createUuid();
  try {
    const storedId = await storage.getItem(DEVICE_ID_KEY);
    if (storedId !== null && isUuid(storedId)) return storedId;
    await storage.setItem(DEVICE_ID_KEY, newId);
    return newId;
  } catch {
    return newId;
  }
}
