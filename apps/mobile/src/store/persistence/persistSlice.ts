import type { Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer, type MigrationManifest, type Storage } from 'redux-persist';

/** To change a stored shape, raise this version and add a tested migration for that slice under the new number. */
const STORAGE_VERSION = 1;
const MIGRATIONS_BY_SLICE: Record<string, MigrationManifest> = {};

interface Slice<State> {
  name: string;
  reducer: Reducer<State>;
}

/** Stores each slice under its own key, so that one corrupt value cannot take the others with it. */
export function persistSlice<State>(
  { name, reducer }: Slice<State>,
  storage: Storage,
  transientKeys: string[] = [],
): Reducer<State> {
  const migrate = createMigrate(MIGRATIONS_BY_SLICE[name] ?? {});
  // A timeout would treat a slow read as an empty one.
  const config = {
    key: name,
    storage,
    version: STORAGE_VERSION,
    migrate,
    timeout: 0,
    blacklist: transientKeys,
  };
  return persistReducer(config, reducer) as unknown as Reducer<State>;
}
