import { api } from '../api/api';
import { SINGLE_PAGE_LIST_TAG } from '../api/editorRestaurants.api';
import { appStateChanged, storageFailed } from './deviceStatus.slice';
import { EDITOR_TOKEN_KEY, editorSignedIn } from './session.slice';
import type { StartAppListening } from './store';

const MODERATION_TAGS = ['EditorSuggestions', 'FlaggedReviews', 'BlockedAuthors'] as const;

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

  // Repeats the queries that got 401.
  startListening({
    actionCreator: editorSignedIn,
    effect(_action, { dispatch }) {
      dispatch(api.util.invalidateTags(['EditorRestaurants', ...MODERATION_TAGS]));
    },
  });

  // Fetches what others changed while the app was in the background.
  startListening({
    actionCreator: appStateChanged,
    effect({ payload: isInForeground }, { dispatch }) {
      if (isInForeground) dispatch(api.util.invalidateTags([SINGLE_PAGE_LIST_TAG, ...MODERATION_TAGS]));
    },
  });
}
