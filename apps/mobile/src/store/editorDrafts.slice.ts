import type { RestaurantStatus } from '@kerasma/shared';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dequal } from 'dequal';
import { EMPTY_FORM_VALUES, type RestaurantFormValues } from './editorDrafts/formValues';

export interface SavedVersion {
  status: RestaurantStatus;
  rowVersion: number;
  values: RestaurantFormValues;
}

export interface EditorDraft {
  /** The phone generates the id of a new restaurant, so that a resend cannot create a second one. */
  restaurantId: string;
  values: RestaurantFormValues;
  /** The server's version that `values` started from. */
  savedVersion?: SavedVersion;
  /** What the last unanswered save sent. The server may or may not have stored it. */
  unconfirmedValues?: RestaurantFormValues;
  /** The text of the accepted suggestion, which the queue no longer lists. */
  dinerNote?: string;
}

interface EditorDraftsState {
  byRestaurantId: Record<string, EditorDraft>;
}

const initialState: EditorDraftsState = { byRestaurantId: {} };

function hasUnsavedChanges({ values, savedVersion }: EditorDraft): boolean {
  return !dequal(values, savedVersion?.values ?? EMPTY_FORM_VALUES);
}

export const editorDraftsSlice = createSlice({
  name: 'editorDrafts',
  initialState,
  reducers: {
    /** Also drops the drafts that earlier forms left without changes. */
    editorDraftOpened(state, { payload: openedDraft }: PayloadAction<EditorDraft>) {
      for (const draft of Object.values(state.byRestaurantId)) {
        if (!hasUnsavedChanges(draft)) delete state.byRestaurantId[draft.restaurantId];
      }
      state.byRestaurantId[openedDraft.restaurantId] = openedDraft;
    },
    editorDraftUpdated(
      state,
      { payload: changes }: PayloadAction<Partial<EditorDraft> & { restaurantId: string }>,
    ) {
      const draft = state.byRestaurantId[changes.restaurantId];
      if (draft) Object.assign(draft, changes);
    },
    editorDraftRemoved(state, { payload: restaurantId }: PayloadAction<string>) {
      delete state.byRestaurantId[restaurantId];
    },
  },
  selectors: {
    selectEditorDraft: (state, restaurantId: string): EditorDraft | undefined =>
      state.byRestaurantId[restaurantId],
    selectHasUnsavedChanges(state, restaurantId: string): boolean {
      const draft = state.byRestaurantId[restaurantId];
      return !!draft && hasUnsavedChanges(draft);
    },
    selectUnsavedDrafts: createSelector(
      (state: EditorDraftsState) => state.byRestaurantId,
      drafts => Object.values(drafts).filter(hasUnsavedChanges),
    ),
  },
});

export const { editorDraftOpened, editorDraftUpdated, editorDraftRemoved } = editorDraftsSlice.actions;
export const { selectEditorDraft, selectHasUnsavedChanges, selectUnsavedDrafts } =
  editorDraftsSlice.selectors;
