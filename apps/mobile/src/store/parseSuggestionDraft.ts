import { parseSuggestionInput, type ParseResult, type SuggestionInput } from '@kerasma/shared';
import { v5 as deriveUuid } from 'uuid';

/** Holds the text as typed. `id` identifies the draft on this phone. */
export type SuggestionDraft = SuggestionInput & { id: string };

/**
 * Validates a draft and returns its request body. The server ignores the content of an `id` that it has stored,
 * so the body's `id` is derived from the content: a resend is idempotent, and an edit is never ignored.
 */
export function parseSuggestionDraft({ id, ...fields }: SuggestionDraft): ParseResult<SuggestionInput> {
  if (fields.restaurantId && !fields.mistakeType)
    return { ok: false, fieldErrors: { mistakeType: 'required' } };

  const result = parseSuggestionInput(fields);
  if (!result.ok) return result;
  return { ok: true, value: { ...result.value, id: deriveUuid(JSON.stringify(result.value), id) } };
}
