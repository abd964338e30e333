import { isDeepStrictEqual } from 'node:util';
import {
  getOfflinePhotos,
  getPhotoId,
  NO_VOTES,
  REGIONS,
  type CatalogRestaurant,
  type OfflineSizeList,
  type VoteCounts,
} from '@kerasma/shared';
import type { Database } from '../db/pool';
import { measurePhotoFiles } from '../db/repositories/photo.repository';
import { getTableVersions, type TableVersions } from '../db/repositories/tableVersion.repository';
import { getAllVoteCounts } from '../db/repositories/vote.repository';
import { loadCatalogContent, type CatalogContent } from './catalogContent';
import { coalesceCalls } from './coalesceCalls';

export interface CatalogSnapshot {
  versions: TableVersions;
  content: CatalogContent;
  voteCountsById: Record<string, VoteCounts>;
}

async function refreshSnapshot(db: Database, cached?: CatalogSnapshot): Promise<CatalogSnapshot> {
  // Read before the rows: a write in between causes one more reload, never a stale snapshot.
  const versions = await getTableVersions(db);
  if (cached && isDeepStrictEqual(cached.versions, versions)) return cached;
  return {
    versions,
    content:
      cached?.versions.restaurants === versions.restaurants
        ? cached.content
        : await loadCatalogContent(db, cached?.content),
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
  restaurants: readonly CatalogRestaurant[],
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
