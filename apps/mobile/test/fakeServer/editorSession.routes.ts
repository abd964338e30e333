import type { Credentials } from '@kerasma/shared';
import { HttpError, NO_CONTENT, type RouteHandler } from './http';
import { createEditorToken } from './state';

export const EDITOR_SESSION_ROUTES = {
  'POST /editor/sessions': ({ state, body }) => {
    const { email, password } = body as Credentials;
    const expected = state.editorCredentials;
    if (email.trim().toLowerCase() !== expected.email || password !== expected.password) {
      throw new HttpError('invalidCredentials');
    }
    return { status: 201, body: { token: createEditorToken(state) } };
  },

  'DELETE /editor/sessions/current': ({ state, editorToken = '' }) => {
    state.editorTokens.delete(editorToken);
    return NO_CONTENT;
  },
} satisfies Record<string, RouteHandler>;
