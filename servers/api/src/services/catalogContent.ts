import { createCatalogIndex, type CatalogIndex, type CatalogRestaurant } from '@kerasma/shared';
import type { Database } from '../db/pool';
import { listPublishedRestaurants, listPublishedRevisions } from '../db/repositories/restaurant.repository';

/** Bounds the memory that the rows of one query take. */
const LOAD_BATCH_SIZE = 250;

export interface CatalogContent {
  /** The published restaurants, by id. */
  index: CatalogIndex;
  entriesById: Map<string, { restaurant: CatalogRestaurant; revision: string }>;
}

/** Reads only the restaurants that differ from those of `previous`. */
export async function loadCatalogContent(db: Database, previous?: CatalogContent): Promise<CatalogContent> {
  const entriesById: CatalogContent['entriesById'] = new Map();
  const changedIds: string[] = [];
  const revisions = await listPublishedRevisions(db);

  for (const { id, revision } of revisions) {
    const entry = previous?.entriesById.get(id);
    if (entry?.revision === revision) entriesById.set(id, entry);
    else changedIds.push(id);
  }
  for (let start = 0; start < changedIds.length; start += LOAD_BATCH_SIZE) {
    const rows = await listPublishedRestaurants(db, changedIds.slice(start, start + LOAD_BATCH_SIZE));
    for (const { revision, ...restaurant } of rows) entriesById.set(restaurant.id, { restaurant, revision });
  }

  const restaurants = revisions.flatMap(({ id }) => entriesById.get(id)?.restaurant ?? []);
  return { index: createCatalogIndex(restaurants), entriesById };
}
