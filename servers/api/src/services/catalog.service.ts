import {
  createCatalogIndex,
  getOfflinePhotos,
  getPhotoId,
  REGIONS,
  type CatalogIndex,
  type CatalogRestaurant,
  type OfflineSizeList,
  type VoteCounts,
} from '@kerasma/shared';
import type { Database } from '../db/pool';
import { measurePhotoFiles } from '../db/repositories/photo.repository';
import { listPublishedRestaurants } from '../db/repositories/restaurant.repository';
import { getTableVersions, type TableVersions } from '../db/repositories/tableVersion.repository';
import { getAllVoteCounts } from '../db/repositories/vote.repository';
import { coalesceCalls } from './coalesceCalls';

const NO_VOTES: VoteCounts = { likeCount: 0, dislikeCount: 0 };

interface CatalogContent {
  restaurants: CatalogRestaurant[];
  getIndex: () => CatalogIndex;
}

export interface CatalogSnapshot {
  versions: TableVersions;
  content: CatalogContent;
  voteCountsById: Record<string, VoteCounts>;
}

async function loadContent(db: Database): Promise<CatalogContent> {
  const restaurants = await listPublishedRestaurants(db);
  // Phones search their own copy and sync by id, so the index is built only if a filter asks for it.
  let index: CatalogIndex | undefined;
  return { restaurants, getIndex: () => (index ??= createCatalogIndex(restaurants)) };
}

async function refreshSnapshot(db: Database, cached?: CatalogSnapshot): Promise<CatalogSnapshot> {
  // Read before the rows: a write in between causes one more reload, never a stale snapshot.
  const versions = await getTableVersions(db);
  return {
    versions,
    content: cached?.versions.restaurants === versions.restaurants ? cached.content : await loadContent(db),
    voteCountsById:
      cached?.versions.votes === versions.votes ? cached.voteCountsById : await getAllVoteCounts(db),
  };
}

/**
 * Returns a function that gives the published restaurants and their counts, including every write that
 * any instance committed before the call. Concurrent calls share one check of the table versions.
 */
export function createCatalogCache(db: Database): () => Promise<CatalogSnapshot> {
  let snapshot: CatalogSnapshot | undefined;
  return coalesceCalls(async () => {
    snapshot = await refreshSnapshot(db, snapshot);
    return snapshot;
  });
}

export function getVoteCounts(snapshot: CatalogSnapshot, restaurantId: string): VoteCounts {
  return snapshot.voteCountsById[restaurantId] ?? NO_VOTES;
}

export async function getOfflineSizes(
  db: Database,
  restaurants: CatalogRestaurant[],
): Promise<OfflineSizeList> {
  const items = await Promise.all(
    REGIONS.map(async region => {
      const files = restaurants
        .filter(restaurant => restaurant.region === region)
        .flatMap(getOfflinePhotos)
        .map(({ url, size }) => ({ id: getPhotoId(url), size }));
      return { region, ...(await measurePhotoFiles(db, files)) };
    }),
  );
  return { items, total: items.length };
}
