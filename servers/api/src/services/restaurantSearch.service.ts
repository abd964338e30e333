import {
  createCatalogIndex,
  EMPTY_SEARCH_FILTER,
  queryCatalog,
  type CatalogRestaurant,
  type Language,
  type SearchFilter,
  type SortOrder,
} from '@kerasma/shared';
import { LRUCache } from 'lru-cache';
import { getVoteCounts, type CatalogSnapshot } from './catalog.service';
import type { CatalogContent } from './catalogContent';

const MAX_SERIALIZED_RESTAURANTS = 1000;

interface RestaurantSearch extends Partial<SearchFilter> {
  ids?: string[];
  sort: SortOrder;
  language: Language;
}

function findRestaurants({ entriesById }: CatalogContent, ids: string[]): CatalogRestaurant[] {
  const distinctIds = new Set(ids.map(id => id.toLowerCase()));
  return [...distinctIds].flatMap(id => entriesById.get(id)?.restaurant ?? []);
}

export function searchRestaurants(
  { content, voteCountsById }: CatalogSnapshot,
  { ids, sort, language, ...criteria }: RestaurantSearch,
  now: Date,
): CatalogRestaurant[] {
  const index = ids ? createCatalogIndex(findRestaurants(content, ids)) : content.index;
  const filter = { ...EMPTY_SEARCH_FILTER, ...criteria };
  return queryCatalog(index, { filter, sort, language, now, voteCountsById }).map(
    result => result.restaurant,
  );
}

/** Holds the properties of recently served restaurants as JSON, without the braces. */
const serializedProperties = new LRUCache<CatalogRestaurant, Buffer>({
  max: MAX_SERIALIZED_RESTAURANTS,
  memoMethod: restaurant => Buffer.from(JSON.stringify(restaurant).slice(1, -1)),
});

/** Returns a `RestaurantPage` as JSON. Serialising menus anew would take longer than the rest of the request. */
export function serializeRestaurantPage(
  snapshot: CatalogSnapshot,
  restaurants: CatalogRestaurant[],
  total: number,
): Buffer {
  const itemChunks = restaurants.flatMap((restaurant, index) => {
    const { likeCount, dislikeCount } = getVoteCounts(snapshot, restaurant.id);
    return [
      Buffer.from(index === 0 ? '{' : ',{'),
      serializedProperties.memo(restaurant),
      Buffer.from(`,"likeCount":${likeCount},"dislikeCount":${dislikeCount}}`),
    ];
  });
  return Buffer.concat([Buffer.from('{"items":['), ...itemChunks, Buffer.from(`],"total":${total}}`)]);
}
