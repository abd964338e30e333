import { randomUUID } from 'node:crypto';
import {
  getPhotoId,
  type CatalogRestaurant,
  type EditorRestaurant,
  type EditorRestaurantSummary,
  type Restaurant,
  type RestaurantContent,
  type RestaurantStatus,
} from '@kerasma/shared';
import type { Database } from '../pool';
import { hasRows, queryOptionalRow, queryRow, queryRows } from '../query';

export type NewRestaurant = RestaurantContent & { id?: string; status?: RestaurantStatus };
type RestaurantChange = RestaurantContent & { id: string; status: RestaurantStatus };
export type RestaurantOverview = Omit<EditorRestaurantSummary, 'coverPhotoUrl' | 'missingFields'> &
  Pick<RestaurantContent, 'lat' | 'lng' | 'cuisines' | 'priceLevel' | 'photoUrls'>;

const WRITABLE_COLUMNS = `
  status, name, name_greek, region, area, area_greek, address, address_greek, lat, lng, cuisines,
  price_level, season_months, hours, closed_date_ranges, features, phone, website, facebook, email,
  description, description_greek, photo_ids, menu, menu_image_ids`;

const CATALOG_FIELDS = `
  id, status, name, name_greek AS "nameGreek", region, area, area_greek AS "areaGreek",
  address, address_greek AS "addressGreek", lat, lng, cuisines, price_level AS "priceLevel",
  season_months AS "seasonMonths", hours, closed_date_ranges AS "closedDateRanges", features,
  phone, website, facebook, email, description, description_greek AS "descriptionGreek",
  ARRAY(SELECT '/photos/' || unnest(photo_ids)) AS "photoUrls", menu,
  ARRAY(SELECT '/photos/' || unnest(menu_image_ids)) AS "menuImageUrls", updated_at AS "updatedAt"`;

const SELECT_EDITOR_RESTAURANTS = `
  SELECT ${CATALOG_FIELDS}, row_version AS "rowVersion",
    coalesce(like_count, 0) AS "likeCount", coalesce(dislike_count, 0) AS "dislikeCount"
  FROM restaurants LEFT JOIN vote_counts ON restaurant_id = id`;

/** Keys are column names, for `json_populate_recordset`. */
function buildRow(restaurant: RestaurantChange): Record<string, unknown> {
  return {
    id: restaurant.id,
    status: restaurant.status,
    name: restaurant.name,
    name_greek: restaurant.nameGreek,
    region: restaurant.region,
    area: restaurant.area,
    area_greek: restaurant.areaGreek,
    address: restaurant.address,
    address_greek: restaurant.addressGreek,
    lat: restaurant.lat,
    lng: restaurant.lng,
    cuisines: restaurant.cuisines,
    price_level: restaurant.priceLevel,
    season_months: restaurant.seasonMonths,
    hours: restaurant.hours,
    closed_date_ranges: restaurant.closedDateRanges,
    features: restaurant.features,
    phone: restaurant.phone,
    website: restaurant.website,
    facebook: restaurant.facebook,
    email: restaurant.email,
    description: restaurant.description,
    description_greek: restaurant.descriptionGreek,
    photo_ids: restaurant.photoUrls.map(getPhotoId),
    menu: restaurant.menu,
    menu_image_ids: restaurant.menuImageUrls.map(getPhotoId),
  };
}

/**
 * Makes every other writer of restaurants wait until this transaction ends. Call it before reading
 * the rows that a write depends on. Readers, votes and reviews do not wait.
 */
export async function lockRestaurants(db: Database): Promise<void> {
  await db.query(`SELECT FROM table_versions WHERE table_name = 'restaurants' FOR UPDATE`);
}

/** Inserts the restaurants in one statement, as drafts unless they have a status. Returns their ids in order. */
export async function insertRestaurants(db: Database, restaurants: NewRestaurant[]): Promise<string[]> {
  const changes = restaurants.map(({ id = randomUUID(), status = 'draft', ...content }) => ({
    ...content,
    id,
    status,
  }));
  await db.query(
    `INSERT INTO restaurants (id, ${WRITABLE_COLUMNS})
     SELECT id, ${WRITABLE_COLUMNS} FROM json_populate_recordset(NULL::restaurants, $1)`,
    [JSON.stringify(changes.map(buildRow))],
  );
  return changes.map(change => change.id);
}

export async function insertRestaurant(db: Database, restaurant: NewRestaurant): Promise<EditorRestaurant> {
  const [id] = await insertRestaurants(db, [restaurant]);
  return queryRow(db, `${SELECT_EDITOR_RESTAURANTS} WHERE id = $1`, [id]);
}

/** Replaces the status and the whole content of each restaurant in one statement, and advances its `rowVersion`. */
export async function updateRestaurants(db: Database, restaurants: RestaurantChange[]): Promise<void> {
  // Phones detect a change by updated_at, so it must differ even for two writes in one millisecond.
  await db.query(
    `UPDATE restaurants
     SET (${WRITABLE_COLUMNS}) = (SELECT ${WRITABLE_COLUMNS} FROM (SELECT change.*) AS new_values),
       row_version = restaurants.row_version + 1,
       updated_at = greatest(clock_timestamp(), restaurants.updated_at + interval '1 millisecond')
     FROM json_populate_recordset(NULL::restaurants, $1) AS change
     WHERE restaurants.id = change.id`,
    [JSON.stringify(restaurants.map(buildRow))],
  );
}

export async function deleteRestaurant(db: Database, id: string): Promise<void> {
  await db.query('DELETE FROM restaurants WHERE id = $1', [id]);
}

export function findRestaurant(db: Database, id: string): Promise<EditorRestaurant | undefined> {
  return queryOptionalRow(db, `${SELECT_EDITOR_RESTAURANTS} WHERE id = $1`, [id]);
}

/** Lists the restaurants of every status, most recently updated first. */
export function listRestaurants(db: Database): Promise<EditorRestaurant[]> {
  return queryRows(db, `${SELECT_EDITOR_RESTAURANTS} ORDER BY updated_at DESC, name, id`);
}

/** Like `listRestaurants`, without the hours, menus and descriptions that make up most of a row. */
export function listRestaurantOverviews(db: Database): Promise<RestaurantOverview[]> {
  return queryRows(
    db,
    `SELECT id, status, name, name_greek AS "nameGreek", region, area, area_greek AS "areaGreek", lat, lng,
       cuisines, price_level AS "priceLevel", updated_at AS "updatedAt",
       ARRAY(SELECT '/photos/' || unnest(photo_ids)) AS "photoUrls"
     FROM restaurants ORDER BY updated_at DESC, name, id`,
  );
}

/** Lists the published restaurants by id. `revision` changes with every write to the row. */
export function listPublishedRevisions(db: Database): Promise<{ id: string; revision: string }[]> {
  return queryRows(
    db,
    `SELECT id, xmin::text AS revision FROM restaurants WHERE status = 'published' ORDER BY id`,
  );
}

export function listPublishedRestaurants(
  db: Database,
  ids: string[],
): Promise<(CatalogRestaurant & { revision: string })[]> {
  return queryRows(
    db,
    `SELECT ${CATALOG_FIELDS}, xmin::text AS revision FROM restaurants WHERE id = ANY ($1) AND status = 'published'`,
    [ids],
  );
}

export function findPublishedRestaurant(db: Database, id: string): Promise<Restaurant | undefined> {
  return queryOptionalRow(db, `${SELECT_EDITOR_RESTAURANTS} WHERE id = $1 AND status = 'published'`, [id]);
}

export function isRestaurantPublished(db: Database, id: string): Promise<boolean> {
  return hasRows(db, `SELECT FROM restaurants WHERE id = $1 AND status = 'published'`, [id]);
}
