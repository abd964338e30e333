import {
  getIslandTime,
  MAX_SUGGESTIONS_PER_DAY,
  parseCuisineLabel,
  parsePhone,
  parseRestaurantInput,
  parseSuggestionInput,
  type AcceptedSuggestion,
  type RestaurantInput,
  type Suggestion,
  type SuggestionInput,
} from '@kerasma/shared';
import type { Pool } from 'pg';
import { ApiError, createNotFoundError, getParsedValue } from '../apiError';
import { withTransaction, type Database } from '../db/pool';
import { lockKey } from '../db/query';
import { insertRestaurant, lockRestaurants } from '../db/repositories/restaurant.repository';
import {
  incrementSuggestionCount,
  insertSuggestion,
  lockSuggestion,
  setSuggestionStatus,
} from '../db/repositories/suggestion.repository';
import { assertRestaurantPublished } from './restaurant.service';

const FACEBOOK_URL_PATTERN = /^https?:\/\/([a-z-]+\.)?(facebook|fb)\.com\//;

/** A resend of a stored id returns that suggestion, and does not count towards the daily limit. */
export function submitSuggestion(
  pool: Pool,
  deviceHash: string,
  input: SuggestionInput,
  now: Date,
): Promise<{ suggestion: Suggestion; isCreated: boolean }> {
  const content = getParsedValue(parseSuggestionInput(input));
  return withTransaction(pool, async db => {
    await lockKey(db, deviceHash);
    const stored = content.id ? await lockSuggestion(db, content.id) : undefined;
    if (stored?.deviceHash === deviceHash) return { suggestion: stored, isCreated: false };

    if (content.restaurantId) await assertRestaurantPublished(db, content.restaurantId);
    const suggestion = await insertSuggestion(db, deviceHash, content, now);
    if (!suggestion) throw new ApiError('conflict', `Suggestion ${content.id} belongs to another device`);

    const isWithinLimit = await incrementSuggestionCount(
      db,
      deviceHash,
      getIslandTime(now).date,
      MAX_SUGGESTIONS_PER_DAY,
    );
    if (!isWithinLimit) {
      throw new ApiError(
        'suggestionLimitReached',
        `A device may send ${MAX_SUGGESTIONS_PER_DAY} suggestions a day`,
      );
    }
    return { suggestion, isCreated: true };
  });
}

function getContactField(contact: string): 'phone' | 'facebook' | 'website' {
  if (parsePhone(contact).ok) return 'phone';
  return FACEBOOK_URL_PATTERN.test(contact) ? 'facebook' : 'website';
}

/** The note is left out, because `description` is the editors' own text and is shown to diners. */
function buildDraftInput({ name, town, cuisine = '', contact }: Suggestion): RestaurantInput {
  const cuisines = cuisine
    .split(/[,;/&]/)
    .map(parseCuisineLabel)
    .flatMap(result => (result.ok ? [result.value] : []));
  return { name, area: town, cuisines, ...(contact && { [getContactField(contact)]: contact }) };
}

async function createDraftFromSuggestion(db: Database, suggestion: Suggestion): Promise<string> {
  const draft = await insertRestaurant(db, getParsedValue(parseRestaurantInput(buildDraftInput(suggestion))));
  return draft.id;
}

export function acceptSuggestion(pool: Pool, id: string): Promise<AcceptedSuggestion> {
  return withTransaction(pool, async db => {
    // Deleting a draft takes these two locks in this order too.
    await lockRestaurants(db);
    const suggestion = await lockSuggestion(db, id);
    if (!suggestion) throw createNotFoundError('Suggestion', id);
    if (suggestion.acceptedRestaurantId) return { suggestion, restaurantId: suggestion.acceptedRestaurantId };
    if (suggestion.status !== 'new')
      throw new ApiError('conflict', `Suggestion ${id} is already ${suggestion.status}`);

    const restaurantId = suggestion.restaurantId ?? (await createDraftFromSuggestion(db, suggestion));
    await setSuggestionStatus(db, id, 'accepted', restaurantId);
    return { suggestion: { ...suggestion, status: 'accepted' }, restaurantId };
  });
}

export function rejectSuggestion(pool: Pool, id: string): Promise<void> {
  return withTransaction(pool, async db => {
    const suggestion = await lockSuggestion(db, id);
    if (!suggestion) throw createNotFoundError('Suggestion', id);
    if (suggestion.status === 'accepted')
      throw new ApiError('conflict', `Suggestion ${id} is already accepted`);
    await setSuggestionStatus(db, id, 'rejected');
  });
}
