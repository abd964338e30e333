import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { editorSessionExpired, type SessionState } from '../store/session.slice';
import type { ThunkServices } from '../store/ThunkServices';
import type { ApiRequest } from './apiClient';
import { hasErrorCode, type ApiFailure } from './ApiFailure';

const sendAuthenticatedRequest: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (
  request,
  { dispatch, extra, getState },
) => {
  const { apiClient } = extra as ThunkServices;
  const { deviceId, editorToken } = (getState() as { session: SessionState }).session;
  const isEditorRoute = request.url.startsWith('/editor/');
  const headers: Record<string, string> =
    isEditorRoute && editorToken !== null
      ? { Authorization: `Bearer ${editorToken}` }
      : { 'X-Device-Id': deviceId };

  const result = await apiClient.send({ ...request, headers });
  if (isEditorRoute && hasErrorCode(result.error, 'unauthorized'))
    dispatch(editorSessionExpired(editorToken));
  return result.error ? { error: result.error } : { data: result.data };
};

/** Each `*.api.ts` file injects the endpoints of one feature. */
export const api = createApi({
  baseQuery: sendAuthenticatedRequest,
  refetchOnReconnect: true,
  tagTypes: [
    'RestaurantDetail',
    'Reviews',
    'OwnSuggestions',
    'EditorRestaurants',
    'EditorSuggestions',
    'FlaggedReviews',
    'BlockedAuthors',
  ],
  endpoints: () => ({}),
});
