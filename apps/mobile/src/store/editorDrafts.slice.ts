import type { RestaurantStatus } from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dequal } from 'dequal';
import { EMPTY_FORM_VALUES, type RestaurantFormValues } from './editorDrafts/formValues';

/** Selects the draft of a restaurant that the server does not have yet. Any other key is a restaurant's id. */
export const NEW_DRAFT_KEY = 'new';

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
}

interface EditorDraftsState {
  byRestaurantId: Record<string, EditorDraft>;
}

const initialState: EditorDraftsState = { byRestaurantId: {} };

function hasUnsavedChanges({ values, savedVersion }: EditorDraft): boolean {
  return !dequal(values, savedVersion?.values ?? EMPTY_FORM_VALUES);
}

function findDraft({ byRestaurantId }: EditorDraftsState, draftKey: string): EditorDraft | undefined {
  if (draftKey !== NEW_DRAFT_KEY) return byRestaurantId[draftKey];
  return Object.values(byRestaurantId).find(draft => !draft.savedVersion);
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
    selectEditorDraft: findDraft,
    /** True when the restaurant has changes that the server lacks. */
    selectHasEditorDraft(state, draftKey: string): boolean {
      const draft = findDraft(state, draftKey);
      return !!draft && hasUnsavedChanges(draft);
    },
  },
});

export const { editorDraftOpened, editorDraftUpdated, editorDraftRemoved } = editorDraftsSlice.actions;
export const { selectEditorDraft, selectHasEditorDraft } = editorDraftsSlice.selectors;
