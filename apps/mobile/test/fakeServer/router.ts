import { validate as isUuid } from 'uuid';
import { CATALOG_ROUTES } from './catalog.routes';
import { EDITOR_QUEUE_ROUTES } from './editorQueue.routes';
import { EDITOR_RESTAURANT_ROUTES } from './editorRestaurant.routes';
import { EDITOR_SESSION_ROUTES } from './editorSession.routes';
import { HttpError, type RouteContext, type RouteResponse } from './http';
import { REVIEW_ROUTES } from './review.routes';
import { getAuthorId, type FakeServerState } from './state';
import { SUGGESTION_ROUTES } from './suggestion.routes';
import { VOTE_ROUTES } from './vote.routes';

const ROUTES = {
  ...CATALOG_ROUTES,
  ...VOTE_ROUTES,
  ...REVIEW_ROUTES,
  ...SUGGESTION_ROUTES,
  ...EDITOR_SESSION_ROUTES,
  ...EDITOR_RESTAURANT_ROUTES,
  ...EDITOR_QUEUE_ROUTES,
};

export type RouteName = keyof typeof ROUTES;
export const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];

export interface FakeRequest extends Pick<RouteContext, 'id' | 'query' | 'body' | 'editorToken'> {
  route: RouteName;
  deviceId?: string;
}

export function matchRoute(method: string, path: string): { route: RouteName; id: string } {
  for (const route of ROUTE_NAMES) {
    const match = new RegExp(`^${route.replace(/:\w+/, '([^/]+)')}$`).exec(`${method} ${path}`);
    if (match) return { route, id: decodeURIComponent(match[1] ?? '') };
  }
  throw new Error(`The fake server has no route for method ${method} and path ${path}`);
}

export function handleRequest(state: FakeServerState, request: FakeRequest): RouteResponse {
  const { route, deviceId, editorToken } = request;
  const requiresSession = route.includes(' /editor/') && route !== 'POST /editor/sessions';
  try {
    if (requiresSession && !state.editorTokens.has(editorToken ?? '')) throw new HttpError('unauthorized');
    if (deviceId !== undefined && !isUuid(deviceId)) throw new HttpError('badRequest');
    const authorId = deviceId && getAuthorId(state, deviceId);
    return ROUTES[route]({ ...request, state, authorId });
  } catch (error) {
    if (error instanceof HttpError) return error.response;
    throw error;
  }
}
