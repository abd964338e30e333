import type { Credentials, EditorSession } from '@kerasma/shared';
import { editorSignedOut } from '../store/session.slice';
import type { AppThunk } from '../store/store';
import { api } from './api';

export const { useSignInMutation } = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation<EditorSession, Credentials>({
      query: body => ({ url: '/editor/sessions', method: 'POST', body }),
    }),
  }),
});

/** Signs out on the phone without waiting for the server. A token that cannot be revoked expires there. */
export function signOutEditor(): AppThunk {
  return (dispatch, getState, { apiClient }) => {
    const headers = { Authorization: `Bearer ${getState().session.editorToken}` };
    void apiClient.send({ url: '/editor/sessions/current', method: 'DELETE', headers });
    dispatch(editorSignedOut());
    dispatch(api.util.resetApiState());
  };
}
