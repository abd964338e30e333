import {
  getPhotoId,
  parseRestaurantInput,
  validateForPublishing,
  type DraftInput,
  type EditorRestaurant,
  type FieldErrors,
  type RestaurantContent,
  type RestaurantUpdate,
} from '@kerasma/shared';
import type { Pool } from 'pg';
import { IsUuid } from 'typebox/format';
import { ApiError, assertNoFieldErrors, createNotFoundError, getParsedValue } from '../apiError';
import { withTransaction, type Database } from '../db/pool';
import { lockExistingPhotos } from '../db/repositories/photo.repository';
import {
  deleteRestaurant,
  findRestaurant,
  insertRestaurant,
  isRestaurantPublished,
  lockRestaurants,
  updateRestaurants,
} from '../db/repositories/restaurant.repository';

/** Diners cannot tell a draft or an unpublished restaurant from one that does not exist. */
export async function assertRestaurantPublished(db: Database, id: string): Promise<void> {
  if (!(await isRestaurantPublished(db, id))) throw createNotFoundError('Restaurant', id);
}

export async function getRestaurant(db: Database, id: string): Promise<EditorRestaurant> {
  const restaurant = await findRestaurant(db, id);
  if (!restaurant) throw createNotFoundError('Restaurant', id);
  return restaurant;
}

async function validatePhotoReferences(db: Database, content: RestaurantContent): Promise<FieldErrors> {
  const fieldErrors: FieldErrors = {};
  for (const field of ['photoUrls', 'menuImageUrls'] as const) {
    const storedIds = await lockExistingPhotos(db, content[field].map(getPhotoId).filter(IsUuid));
    if (storedIds.length < content[field].length) fieldErrors[field] = 'missingPhoto';
  }
  return fieldErrors;
}

function withLockedRestaurant<Result>(
  pool: Pool,
  id: string,
  run: (db: Database, restaurant: EditorRestaurant) => Promise<Result>,
): Promise<Result> {
  return withTransaction(pool, async db => {
    await lockRestaurants(db);
    return run(db, await getRestaurant(db, id));
  });
}

export function createDraft(pool: Pool, { id, ...input }: DraftInput): Promise<EditorRestaurant> {
  const content = getParsedValue(parseRestaurantInput(input));
  return withTransaction(pool, async db => {
    await lockRestaurants(db);
    if (id && (await findRestaurant(db, id)))
      throw new ApiError('conflict', `Restaurant ${id} already exists`);
    assertNoFieldErrors(await validatePhotoReferences(db, content));
    return insertRestaurant(db, { ...content, id });
  });
}

export function saveRestaurant(pool: Pool, id: string, update: RestaurantUpdate): Promise<EditorRestaurant> {
  return withLockedRestaurant(pool, id, async (db, { status, rowVersion }) => {
    if (update.rowVersion !== rowVersion) {
      throw new ApiError(
        'staleRowVersion',
        `rowVersion must be ${rowVersion}, received ${update.rowVersion}`,
      );
    }
    const content = getParsedValue(parseRestaurantInput(update));
    const publishingErrors = status === 'published' ? validateForPublishing(content) : {};
    assertNoFieldErrors({ ...publishingErrors, ...(await validatePhotoReferences(db, content)) });
    await updateRestaurants(db, [{ ...content, id, status }]);
    return getRestaurant(db, id);
  });
}

export function publishRestaurant(pool: Pool, id: string): Promise<EditorRestaurant> {
  return withLockedRestaurant(pool, id, async (db, restaurant) => {
    if (restaurant.status === 'published') return restaurant;
    assertNoFieldErrors(validateForPublishing(restaurant));
    await updateRestaurants(db, [{ ...restaurant, status: 'published' }]);
    return getRestaurant(db, id);
  });
}

export function unpublishRestaurant(pool: Pool, id: string): Promise<EditorRestaurant> {
  return withLockedRestaurant(pool, id, async (db, restaurant) => {
    if (restaurant.status === 'unpublished') return restaurant;
    if (restaurant.status === 'draft') throw new ApiError('conflict', `Restaurant ${id} is a draft`);
    await updateRestaurants(db, [{ ...restaurant, status: 'unpublished' }]);
    return getRestaurant(db, id);
  });
}

export function deleteDraft(pool: Pool, id: string): Promise<void> {
  return withLockedRestaurant(pool, id, async (db, { status }) => {
    if (status !== 'draft')
      throw new ApiError('conflict', `Only a draft can be deleted; restaurant ${id} is ${status}`);
    await deleteRestaurant(db, id);
  });
}
