import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const EDITOR_TOKEN_KEY = 'editorToken';

export interface SessionState {
  deviceId: string;
  editorToken: string | null;
  /** True from a 401 until the editor signs in again or dismisses the sign-in screen. */
  isEditorSessionExpired: boolean;
}

const initialState: SessionState = { deviceId: '', editorToken: null, isEditorSessionExpired: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionLoaded(state, action: PayloadAction<Pick<SessionState, 'deviceId' | 'editorToken'>>) {
      Object.assign(state, action.payload);
    },
    editorSignedIn(state, { payload: token }: PayloadAction<string>) {
      state.editorToken = token;
      state.isEditorSessionExpired = false;
    },
    editorSignedOut(state) {
      state.editorToken = null;
      state.isEditorSessionExpired = false;
    },
    editorSessionExpired(state, { payload: refusedToken }: PayloadAction<string | null>) {
      if (state.editorToken !== refusedToken) return;
      state.editorToken = null;
      state.isEditorSessionExpired = true;
    },
    editorSignInDismissed(state) {
      state.isEditorSessionExpired = false;
    },
  },
  selectors: {
    /** Stays true while the session is expired, so that the editor's screens keep their state under the sign-in screen. */
    selectIsEditor: state => state.editorToken !== null || state.isEditorSessionExpired,
    selectIsEditorSessionExpired: state => state.isEditorSessionExpired,
  },
});

export const { sessionLoaded, editorSignedIn, editorSignedOut, editorSessionExpired, editorSignInDismissed } =
  sessionSlice.actions;
export const { selectIsEditor, selectIsEditorSessionExpired } = sessionSlice.selectors;
