import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../DeviceServices';

// Each key is one bound variable, and SQLite before Android 12 allows 999 in a statement.
const MAX_KEYS_PER_QUERY = 500;

const database = createAsyncStorage('kerasma');

function splitIntoBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY) }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

export const keyValueStorage: KeyValueStorage = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
  getAllKeys: () => database.getAllKeys(),
  setMany: entries => database.setMany(entries),
  async getMany(keys) {
    const batches = await Promise.all(splitIntoBatches(keys).map(batch => database.getMany(batch)));
    return Object.assign({}, ...batches);
  },
  async removeMany(keys) {
    await Promise.all(splitIntoBatches(keys).map(batch => database.removeMany(batch)));
  },
};
