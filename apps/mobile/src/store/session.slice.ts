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
    editorSessionExpired(state, { payload: refusedToken }: PayloadAction<string>) {
      if (state.editorToken !== refusedToken) return;
      state.editorToken = null;
      state.isEditorSessionExpired = true;
    },
  },
  selectors: { selectIsEditor: state => state.editorToken !== null },
});

export const { sessionLoaded, editorSignedIn, editorSignedOut, editorSessionExpired } = sessionSlice.actions;
export const { selectIsEditor } = sessionSlice.selectors;
