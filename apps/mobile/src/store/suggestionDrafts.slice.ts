import type { Suggestion, SuggestionInput } from '@kerasma/shared';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { suggestionsApi } from '../api/suggestions.api';
import { dinerDataDeleted } from './dinerDataDeleted';

/** Holds the text as typed. Its `id` is sent too, so that a resend cannot create a duplicate. */
export type SuggestionDraft = SuggestionInput & { id: string };

interface SuggestionDraftsState {
  /** Newest first. */
  drafts: SuggestionDraft[];
  /** The server's last answer, kept for offline use. Newest first. */
  sent: Suggestion[];
}

const initialState: SuggestionDraftsState = { drafts: [], sent: [] };

export const suggestionDraftsSlice = createSlice({
  name: 'suggestionDrafts',
  initialState,
  reducers: {
    suggestionDraftSaved(state, { payload: draft }: PayloadAction<SuggestionDraft>) {
      if (state.sent.some(({ id }) => id === draft.id)) return;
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
        // A draft whose response was lost is already on the server.
        state.drafts = state.drafts.filter(draft => !payload.items.some(({ id }) => id === draft.id));
        state.sent = payload.items;
      })
      .addMatcher(
        suggestionsApi.endpoints.sendSuggestion.matchFulfilled,
        (state, { payload: suggestion }) => {
          state.drafts = state.drafts.filter(({ id }) => id !== suggestion.id);
          state.sent = [suggestion, ...state.sent.filter(({ id }) => id !== suggestion.id)];
        },
      ),
  selectors: {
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
export const { selectSuggestionDraft, selectMistakeDraft, selectOwnSuggestions } =
  suggestionDraftsSlice.selectors;
