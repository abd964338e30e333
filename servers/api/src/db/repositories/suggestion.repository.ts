import type { Suggestion, SuggestionInput } from '@kerasma/shared';
import type { Database } from '../pool';
import { executeWrite, queryOptionalRow, queryRows } from '../query';

interface StoredSuggestion extends Suggestion {
  deviceHash: string;
  /** Absent until the suggestion is accepted, and after its draft is deleted. */
  acceptedRestaurantId?: string;
}

const SUGGESTION_FIELDS = `
  id, name, town, cuisine, note, contact, restaurant_id AS "restaurantId", mistake_type AS "mistakeType",
  status, created_at AS "createdAt"`;

/** Returns undefined when the id is taken. */
export function insertSuggestion(
  db: Database,
  deviceHash: string,
  { id, name, town, cuisine, note, contact, restaurantId, mistakeType }: SuggestionInput,
  createdAt: Date,
): Promise<Suggestion | undefined> {
  return queryOptionalRow(
    db,
    `INSERT INTO suggestions (id, device_hash, name, town, cuisine, note, contact, restaurant_id, mistake_type, created_at)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT DO NOTHING RETURNING ${SUGGESTION_FIELDS}`,
    [id, deviceHash, name, town, cuisine, note, contact, restaurantId, mistakeType, createdAt],
  );
}

/** Reads a suggestion, and makes its other writers wait until the transaction ends. */
export function lockSuggestion(db: Database, id: string): Promise<StoredSuggestion | undefined> {
  return queryOptionalRow(
    db,
    `SELECT ${SUGGESTION_FIELDS}, device_hash AS "deviceHash", accepted_restaurant_id AS "acceptedRestaurantId"
     FROM suggestions WHERE id = $1 FOR UPDATE`,
    [id],
  );
}

export async function setSuggestionStatus(
  db: Database,
  id: string,
  status: Suggestion['status'],
  acceptedRestaurantId?: string,
): Promise<void> {
  await db.query('UPDATE suggestions SET status = $2, accepted_restaurant_id = $3 WHERE id = $1', [
    id,
    status,
    acceptedRestaurantId,
  ]);
}

/** Newest first. */
export function listDeviceSuggestions(db: Database, deviceHash: string): Promise<Suggestion[]> {
  return queryRows(
    db,
    `SELECT ${SUGGESTION_FIELDS} FROM suggestions WHERE device_hash = $1 ORDER BY created_at DESC, sequence_number DESC`,
    [deviceHash],
  );
}

/** Newest first. */
export function listNewSuggestions(db: Database): Promise<Suggestion[]> {
  return queryRows(
    db,
    `SELECT ${SUGGESTION_FIELDS} FROM suggestions WHERE status = 'new' ORDER BY created_at DESC, sequence_number DESC`,
  );
}

export async function deleteDeviceSuggestions(db: Database, deviceHash: string): Promise<void> {
  await db.query('DELETE FROM suggestions WHERE device_hash = $1', [deviceHash]);
}

/** Returns false, and changes nothing, when the count has reached `maxCount`. */
export function incrementSuggestionCount(
  db: Database,
  deviceHash: string,
  islandDate: string,
  maxCount: number,
): Promise<boolean> {
  return executeWrite(
    db,
    `INSERT INTO suggestion_counts (device_hash, island_date, suggestion_count) VALUES ($1, $2, 1)
     ON CONFLICT (device_hash, island_date) DO UPDATE SET suggestion_count = suggestion_counts.suggestion_count + 1
     WHERE suggestion_counts.suggestion_count < $3`,
    [deviceHash, islandDate, maxCount],
  );
}

export async function deleteSuggestionCountsBefore(db: Database, islandDate: string): Promise<void> {
  await db.query('DELETE FROM suggestion_counts WHERE island_date < $1', [islandDate]);
}
