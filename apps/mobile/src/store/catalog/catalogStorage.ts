import type { CatalogRestaurant } from '@kerasma/shared';
import type { KeyValueStorage } from '../../device/DeviceServices';
import { parseJsonObject } from '../persistence/parseJsonObject';
import type { CatalogSummary, StoredCatalog } from './catalog.slice';

// The version in the prefix is the storage format of the catalog.
const SUMMARY_KEY = 'catalog:1:summary';
const RESTAURANT_KEY_PREFIX = 'catalog:1:restaurant:';

/** Omits a corrupt entry, which the next sync downloads again. */
export async function readCatalog(storage: KeyValueStorage): Promise<StoredCatalog> {
  const [values, summary] = await Promise.all([
    storage.getMany(await listRestaurantKeys(storage)),
    storage.getItem(SUMMARY_KEY),
  ]);
  return {
    restaurants: Object.values(values).flatMap(
      value => parseJsonObject<CatalogRestaurant>(value, 'updatedAt') ?? [],
    ),
    summary: parseJsonObject<CatalogSummary>(summary, 'voteCountsById'),
  };
}

export function writeRestaurants(storage: KeyValueStorage, restaurants: CatalogRestaurant[]): Promise<void> {
  const entries = restaurants.map(restaurant => [
    RESTAURANT_KEY_PREFIX + restaurant.id,
    JSON.stringify(restaurant),
  ]);
  return storage.setMany(Object.fromEntries(entries));
}

/** Also removes the restaurants that `summary` does not list. */
export async function writeSummary(storage: KeyValueStorage, summary: CatalogSummary): Promise<void> {
  const unlistedKeys = (await listRestaurantKeys(storage)).filter(
    key => !summary.voteCountsById[key.slice(RESTAURANT_KEY_PREFIX.length)],
  );
  if (unlistedKeys.length > 0) await storage.removeMany(unlistedKeys);
  await storage.setItem(SUMMARY_KEY, JSON.stringify(summary));
}

async function listRestaurantKeys(storage: KeyValueStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(RESTAURANT_KEY_PREFIX));
}
