import type { Storage } from 'redux-persist';
import type { KeyValueStorage } from '../../device/DeviceServices';
import { parseJsonObject } from './parseJsonObject';

/**
 * redux-persist replaces a value that it could not read with the initial state. This wrapper blocks writes to
 * a key whose read failed, and copies a corrupt value to another key before it is replaced.
 */
export function createGuardedStorage(storage: KeyValueStorage, onFailure: () => void): Storage {
  const unreadKeys = new Set<string>();

  return {
    async getItem(key: string): Promise<string | null> {
      try {
        const value = await storage.getItem(key);
        if (value === null || parseJsonObject<{ _persist: string }>(value, '_persist')) return value;
        await storage.setItem(`${key}:corrupt`, value);
      } catch {
        unreadKeys.add(key);
        onFailure();
      }
      return null;
    },
    async setItem(key: string, value: string): Promise<void> {
      if (!unreadKeys.has(key)) await storage.setItem(key, value).catch(onFailure);
    },
    removeItem: (key: string) => storage.removeItem(key),
  };
}
