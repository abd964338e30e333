import type { Region } from '../constants';
import type { CatalogIndex } from './catalogIndex';

export interface AreaSummary {
  region: Region;
  area: string;
  areaGreek?: string;
  restaurantCount: number;
}

/** Lists the areas of `regions`, or of the whole island when it is empty, those with most restaurants first. */
export function listAreas(index: CatalogIndex, regions: readonly Region[]): AreaSummary[] {
  const areasByKey = new Map<string, AreaSummary>();
  for (const { region, area, areaGreek } of index.restaurants) {
    if (!area || (regions.length > 0 && !regions.includes(region))) continue;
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
