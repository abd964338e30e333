import { api } from '../api/api';
import { appStateChanged, storageFailed } from './deviceStatus.slice';
import { EDITOR_TOKEN_KEY, editorSignedIn } from './session.slice';
import type { StartAppListening } from './store';

export function addEditorSessionListeners(startListening: StartAppListening): void {
  // Mirrors the editor's token to the keychain.
  startListening({
    predicate: (_action, state, previous) => state.session.editorToken !== previous.session.editorToken,
    async effect(_action, { dispatch, getState, extra }) {
      const { secureStorage } = extra.deviceServices;
      const token = getState().session.editorToken;
      const write = token
        ? secureStorage.setItem(EDITOR_TOKEN_KEY, token)
        : secureStorage.removeItem(EDITOR_TOKEN_KEY);
      await write.catch(() => dispatch(storageFailed()));
    },
  });

  // A sign-in repeats the queries that got 401. A return to the foreground fetches what others changed meanwhile.
  startListening({
    predicate: action => editorSignedIn.match(action) || (appStateChanged.match(action) && action.payload),
    effect(_action, { dispatch }) {
      dispatch(
        api.util.invalidateTags([
          'EditorRestaurants',
          'EditorSuggestions',
          'FlaggedReviews',
          'BlockedAuthors',
        ]),
      );
    },
  });
}
