import type { PhotoSize } from '@kerasma/shared';
import type { Database } from '../pool';
import { queryOptionalRow, queryRow, queryRows } from '../query';

/** Stores all sizes in one statement, and returns the photo's id. */
export async function insertPhoto(db: Database, files: Record<PhotoSize, Buffer>): Promise<string> {
  const { id } = await queryRow<{ id: string }>(
    db,
    `WITH photo AS (INSERT INTO photos DEFAULT VALUES RETURNING id)
     INSERT INTO photo_files (photo_id, size, jpeg)
     SELECT id, size, jpeg
     FROM photo, (VALUES ('thumbnail', $1::bytea), ('card', $2), ('full', $3)) AS files (size, jpeg)
     RETURNING photo_id AS id`,
    [files.thumbnail, files.card, files.full],
  );
  return id;
}

export async function findPhotoFile(db: Database, id: string, size: PhotoSize): Promise<Buffer | undefined> {
  const row = await queryOptionalRow<{ jpeg: Buffer }>(
    db,
    'SELECT jpeg FROM photo_files WHERE photo_id = $1 AND size = $2',
    [id, size],
  );
  return row?.jpeg;
}

/** Returns those of `ids` that are stored, and locks them against deletion until the transaction ends. */
export async function lockExistingPhotos(db: Database, ids: string[]): Promise<string[]> {
  const rows = await queryRows<{ id: string }>(
    db,
    'SELECT id FROM photos WHERE id = ANY ($1) FOR KEY SHARE',
    [ids],
  );
  return rows.map(row => row.id);
}

/** Sums the bytes of the given files. A file that is listed twice counts once. */
export function measurePhotoFiles(
  db: Database,
  files: { id: string; size: PhotoSize }[],
): Promise<{ photoCount: number; sizeBytes: number }> {
  return queryRow(
    db,
    `SELECT count(*)::integer AS "photoCount", coalesce(sum(octet_length(jpeg)), 0)::float8 AS "sizeBytes"
     FROM photo_files WHERE (photo_id, size) IN (SELECT * FROM unnest($1::uuid[], $2::text[]))`,
    [files.map(file => file.id), files.map(file => file.size)],
  );
}

export async function deleteUnreferencedPhotos(db: Database, lastUsedBefore: Date): Promise<void> {
  await db.query(
    `DELETE FROM photos WHERE id IN (
       SELECT id FROM photos
       WHERE last_used_at < $1 AND NOT EXISTS (SELECT FROM restaurant_photos WHERE photo_id = photos.id)
       FOR UPDATE SKIP LOCKED
     )`,
    [lastUsedBefore],
  );
}
