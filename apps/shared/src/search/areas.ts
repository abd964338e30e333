import type { Region } from '../constants';
import type { CatalogRestaurant } from '../schemas';

export interface AreaSummary {
  region: Region;
  area: string;
  areaGreek?: string;
  restaurantCount: number;
}

/** Lists the areas with most restaurants first. */
export function summarizeAreas(restaurants: readonly CatalogRestaurant[]): AreaSummary[] {
  const areasByKey = new Map<string, AreaSummary>();
  for (const { region, area, areaGreek } of restaurants) {
    if (!area) continue;
    const key = `${region}/${area}`;
    const summary = areasByKey.get(key) ?? { region, area, restaurantCount: 0 };
    summary.areaGreek ??= areaGreek;
    summary.restaurantCount += 1;
    areasByKey.set(key, summary);
  }
  return [...areasByKey.values()].sort(
    (a, b) => b.restaurantCount - a.restaurantCount || (a.area < b.area ? -1 : 1),
  );
}
