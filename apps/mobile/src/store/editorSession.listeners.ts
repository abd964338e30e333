import { EDITOR_TOKEN_KEY } from './session.slice';
import { storageFailed } from './deviceStatus.slice';
import type { StartAppListening } from './store';

/** Mirrors the editor's token to the keychain. */
export function addEditorSessionListeners(startListening: StartAppListening): void {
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
}
