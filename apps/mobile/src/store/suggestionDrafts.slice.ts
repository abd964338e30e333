import type { Suggestion } from '@kerasma/shared';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { suggestionsApi } from '../api/suggestions.api';
import { dinerDataDeleted } from './dinerDataDeleted';
import { parseSuggestionDraft, type SuggestionDraft } from './parseSuggestionDraft';

interface SuggestionDraftsState {
  /** Newest first. */
  drafts: SuggestionDraft[];
  /** The server's last response, kept for offline use. Newest first. */
  sent: Suggestion[];
}

const initialState: SuggestionDraftsState = { drafts: [], sent: [] };

/** Also true when the request arrived and its response was lost, once the list has been fetched. */
function isDraftSent(draft: SuggestionDraft, sent: Suggestion[]): boolean {
  const request = parseSuggestionDraft(draft);
  return request.ok && sent.some(({ id }) => id === request.value.id);
}

function storeSentSuggestions(state: SuggestionDraftsState, sent: Suggestion[]): void {
  state.sent = sent;
  state.drafts = state.drafts.filter(draft => !isDraftSent(draft, sent));
}

export const suggestionDraftsSlice = createSlice({
  name: 'suggestionDrafts',
  initialState,
  reducers: {
    suggestionDraftSaved(state, { payload: draft }: PayloadAction<SuggestionDraft>) {
      const index = state.drafts.findIndex(({ id }) => id === draft.id);
      if (index === -1) state.drafts.unshift(draft);
      else state.drafts[index] = draft;
    },
    suggestionDraftDiscarded(state, { payload: draftId }: PayloadAction<string>) {
      state.drafts = state.drafts.filter(({ id }) => id !== draftId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dinerDataDeleted, () => initialState)
      .addMatcher(suggestionsApi.endpoints.listOwnSuggestions.matchFulfilled, (state, { payload }) => {
        storeSentSuggestions(state, payload.items);
      })
      .addMatcher(
        suggestionsApi.endpoints.sendSuggestion.matchFulfilled,
        (state, { payload: suggestion }) => {
          storeSentSuggestions(state, [suggestion, ...state.sent.filter(({ id }) => id !== suggestion.id)]);
        },
      ),
  selectors: {
    selectSuggestionDraftCount: state => state.drafts.length,
    selectSuggestionDraft: (state, draftId: string | undefined) =>
      state.drafts.find(({ id }) => id === draftId),
    selectMistakeDraft: (state, restaurantId: string) =>
      state.drafts.find(draft => draft.restaurantId === restaurantId),
    /** The drafts, then the sent suggestions. */
    selectOwnSuggestions: createSelector(
      [(state: SuggestionDraftsState) => state.drafts, (state: SuggestionDraftsState) => state.sent],
      (drafts, sent): (SuggestionDraft | Suggestion)[] => [...drafts, ...sent],
    ),
  },
});

export const { suggestionDraftSaved, suggestionDraftDiscarded } = suggestionDraftsSlice.actions;
export const { selectSuggestionDraftCount, selectSuggestionDraft, selectMistakeDraft, selectOwnSuggestions } =
  suggestionDraftsSlice.selectors;
