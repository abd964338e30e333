import { parseSuggestionInput, type ParseResult, type SuggestionInput } from '@kerasma/shared';

/** Adds one rule to the server's: a report about a listed restaurant says what is wrong. */
export function parseSuggestionDraft(draft: SuggestionInput): ParseResult<SuggestionInput> {
  if (draft.restaurantId && !draft.mistakeType)
    return { ok: false, fieldErrors: { mistakeType: 'required' } };
  return parseSuggestionInput(draft);
}
