import { getIslandTime } from '@kerasma/shared';
import type { Database } from '../db/pool';
import { deleteUnreferencedPhotos } from '../db/repositories/photo.repository';
import { deleteExpiredSessions, deleteExpiredSignInAttempts } from '../db/repositories/session.repository';
import { deleteSuggestionCountsBefore } from '../db/repositories/suggestion.repository';

const UNREFERENCED_PHOTO_LIFETIME_MS = 30 * 24 * 60 * 60_000;

/** Safe to run on several instances at once. */
export async function deleteExpiredData(db: Database, now: Date): Promise<void> {
  await deleteUnreferencedPhotos(db, new Date(now.getTime() - UNREFERENCED_PHOTO_LIFETIME_MS));
  await deleteExpiredSessions(db, now);
  await deleteExpiredSignInAttempts(db, now);
  await deleteSuggestionCountsBefore(db, getIslandTime(now).date);
}
