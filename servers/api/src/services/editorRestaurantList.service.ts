import {
  filterByText,
  validateForPublishing,
  type EditorRestaurantPage,
  type EditorRestaurantSummary,
  type RestaurantStatus,
} from '@kerasma/shared';
import type { Database } from '../db/pool';
import { listRestaurantOverviews, type RestaurantOverview } from '../db/repositories/restaurant.repository';

interface EditorListQuery {
  status?: RestaurantStatus;
  query: string;
  limit: number;
  offset: number;
}

function buildSummary(restaurant: RestaurantOverview): EditorRestaurantSummary {
  return {
    ...restaurant,
    coverPhotoUrl: restaurant.photoUrls[0],
    missingFields: Object.keys(validateForPublishing(restaurant)),
  };
}

/** Lists the matches, most recently updated first. */
export async function listEditorRestaurants(
  db: Database,
  { status, query, limit, offset }: EditorListQuery,
): Promise<EditorRestaurantPage> {
  const restaurants = await listRestaurantOverviews(db);
  const textMatches = new Set(
    filterByText(restaurants, query, ({ name, nameGreek, area, areaGreek }) => [
      name,
      nameGreek,
      area,
      areaGreek,
    ]),
  );
  const statusCounts = { published: 0, draft: 0, unpublished: 0 };
  for (const restaurant of textMatches) statusCounts[restaurant.status] += 1;

  const matches = restaurants.filter(
    restaurant => textMatches.has(restaurant) && (!status || restaurant.status === status),
  );
  return {
    items: matches.slice(offset, offset + limit).map(buildSummary),
    total: matches.length,
    statusCounts,
  };
}
