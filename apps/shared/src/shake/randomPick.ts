import type { Cuisine, PriceLevel, Region } from '../constants';
import { getDistanceMeters, type Coordinates } from '../geo';
import { isOpenAt, type IslandTime } from '../hours';
import type { CatalogRestaurant } from '../schemas';

const POOL_RADIUS_METERS = 25_000;
const RECENT_RESTAURANT_COUNT = 5;

export interface LockedFilters {
  region?: Region;
  cuisine?: Cuisine;
  priceLevel?: PriceLevel;
}

export interface RandomPickOptions {
  restaurants: readonly CatalogRestaurant[];
  islandTime: IslandTime;
  origin?: Coordinates;
  /** Oldest first. */
  recentRestaurantIds: readonly string[];
  lockedFilters: LockedFilters;
  /** Returns a number in [0, 1), like `Math.random`. */
  getRandom: () => number;
}

export interface RandomPick {
  restaurant: CatalogRestaurant;
  fallbackReason?: 'nothingOpen' | 'allSeen';
}

function matchesLockedFilters(
  restaurant: CatalogRestaurant,
  { region, cuisine, priceLevel }: LockedFilters,
): boolean {
  return (
    (!region || restaurant.region === region) &&
    (!cuisine || restaurant.cuisines.includes(cuisine)) &&
    (!priceLevel || restaurant.priceLevel === priceLevel)
  );
}

/** Returns undefined when no restaurant matches `lockedFilters`. */
export function pickRandomRestaurant(options: RandomPickOptions): RandomPick | undefined {
  const { restaurants, islandTime, origin, recentRestaurantIds, lockedFilters, getRandom } = options;

  const isInRange = (restaurant: CatalogRestaurant): boolean =>
    !origin ||
    lockedFilters.region !== undefined ||
    getDistanceMeters(origin, restaurant) <= POOL_RADIUS_METERS;
  const pickUnseen = (candidates: CatalogRestaurant[]): CatalogRestaurant | undefined => {
    const unseenCandidates = candidates.filter(({ id }) => !recentRestaurantIds.includes(id));
    return unseenCandidates[Math.floor(getRandom() * unseenCandidates.length)];
  };
  const findLeastRecent = (candidates: CatalogRestaurant[]): CatalogRestaurant | undefined =>
    recentRestaurantIds.flatMap(id => candidates.filter(candidate => candidate.id === id))[0];

  const fallbackPool = restaurants.filter(restaurant => matchesLockedFilters(restaurant, lockedFilters));
  const pool = fallbackPool.filter(restaurant => isOpenAt(restaurant, islandTime) && isInRange(restaurant));

  const restaurant = pickUnseen(pool);
  if (restaurant) return { restaurant };

  const fallback = pickUnseen(fallbackPool) ?? findLeastRecent(fallbackPool);
  return fallback && { restaurant: fallback, fallbackReason: pool.length === 0 ? 'nothingOpen' : 'allSeen' };
}

export function addRecentRestaurantId(
  recentRestaurantIds: readonly string[],
  restaurantId: string,
): string[] {
  return [...recentRestaurantIds.filter(id => id !== restaurantId), restaurantId].slice(
    -RECENT_RESTAURANT_COUNT,
  );
}
