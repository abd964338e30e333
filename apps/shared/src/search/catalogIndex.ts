import type { CatalogRestaurant } from '../schemas';

export interface CatalogIndex {
  readonly restaurants: readonly CatalogRestaurant[];
}

export function createCatalogIndex(restaurants: readonly CatalogRestaurant[]): CatalogIndex {
  return { restaurants };
}
