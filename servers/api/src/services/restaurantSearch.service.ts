import {
  createCatalogIndex,
  EMPTY_SEARCH_FILTER,
  queryCatalog,
  type CatalogRestaurant,
  type Language,
  type SearchFilter,
  type SortOrder,
} from '@kerasma/shared';
import type { CatalogSnapshot } from './catalog.service';

interface RestaurantSearch extends Partial<SearchFilter> {
  ids?: string[];
  sort: SortOrder;
  language: Language;
}

export function searchRestaurants(
  { content, voteCountsById }: CatalogSnapshot,
  { ids, sort, language, ...criteria }: RestaurantSearch,
  now: Date,
): CatalogRestaurant[] {
  const requestedIds = ids && new Set(ids.map(id => id.toLowerCase()));
  const index = requestedIds
    ? createCatalogIndex(content.restaurants.filter(restaurant => requestedIds.has(restaurant.id)))
    : content.getIndex();
  const filter = { ...EMPTY_SEARCH_FILTER, ...criteria };
  return queryCatalog(index, { filter, sort, language, now, voteCountsById }).map(
    result => result.restaurant,
  );
}
