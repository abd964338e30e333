import {
  filterByText,
  parseRestaurantInput,
  RESTAURANT_STATUSES,
  validateForPublishing,
  type DraftInput,
  type EditorRestaurant,
  type EditorRestaurantSummary,
  type FieldErrors,
  type RestaurantContent,
  type RestaurantInput,
  type RestaurantUpdate,
} from '@kerasma/shared';
import { v4 as createUuid } from 'uuid';
import { HttpError, NO_CONTENT, requireById, requireValid, slicePage, type RouteHandler } from './http';
import { getNextUpdatedAt, reviseRestaurant, sortNewestFirst, type FakeServerState } from './state';

const DEFAULT_PAGE_SIZE = 50;

function requireNoFieldErrors(fieldErrors: FieldErrors): void {
  if (Object.keys(fieldErrors).length > 0) throw new HttpError('validationFailed', fieldErrors);
}

function parseContent(state: FakeServerState, input: RestaurantInput): RestaurantContent {
  const content = requireValid(parseRestaurantInput(input));
  const fieldErrors: FieldErrors = {};
  for (const field of ['photoUrls', 'menuImageUrls'] as const) {
    if (!content[field].every(url => state.photoUrls.has(url))) fieldErrors[field] = 'missingPhoto';
  }
  requireNoFieldErrors(fieldErrors);
  return content;
}

export function createDraft(
  state: FakeServerState,
  { id = createUuid(), ...input }: DraftInput,
): EditorRestaurant {
  if (state.restaurants.some(restaurant => restaurant.id === id)) throw new HttpError('conflict');
  const draft: EditorRestaurant = {
    ...parseContent(state, input),
    id,
    status: 'draft',
    likeCount: 0,
    dislikeCount: 0,
    rowVersion: 1,
    updatedAt: getNextUpdatedAt(state),
  };
  state.restaurants.push(draft);
  return draft;
}

function toSummary(restaurant: EditorRestaurant): EditorRestaurantSummary {
  const { id, status, name, nameGreek, region, area, areaGreek, photoUrls, updatedAt } = restaurant;
  const missingFields = Object.keys(validateForPublishing(restaurant));
  return {
    id,
    status,
    name,
    nameGreek,
    region,
    area,
    areaGreek,
    coverPhotoUrl: photoUrls[0],
    missingFields,
    updatedAt,
  };
}

export const EDITOR_RESTAURANT_ROUTES = {
  'GET /editor/restaurants': ({ state, query }) => {
    const queryMatches = filterByText(
      sortNewestFirst(state.restaurants, restaurant => restaurant.updatedAt),
      query.get('query') ?? '',
      ({ name, nameGreek, area, areaGreek }) => [name, nameGreek, area, areaGreek],
    );
    const listByStatus = (status: string | null) =>
      queryMatches.filter(match => !status || match.status === status);
    const matches = listByStatus(query.get('status'));
    const body = {
      items: slicePage(matches, query, DEFAULT_PAGE_SIZE).map(toSummary),
      total: matches.length,
      statusCounts: Object.fromEntries(
        RESTAURANT_STATUSES.map(status => [status, listByStatus(status).length]),
      ),
    };
    return { status: 200, body };
  },

  'POST /editor/restaurants': ({ state, body }) => ({
    status: 201,
    body: createDraft(state, body as DraftInput),
  }),

  'GET /editor/restaurants/:id': ({ state, id }) => ({
    status: 200,
    body: requireById(state.restaurants, id),
  }),

  'PUT /editor/restaurants/:id': ({ state, id, body }) => {
    const update = body as RestaurantUpdate;
    const stored = requireById(state.restaurants, id);
    const { status, likeCount, dislikeCount, rowVersion, updatedAt } = stored;
    if (update.rowVersion !== rowVersion) throw new HttpError('staleRowVersion');
    const content = parseContent(state, update);
    if (status === 'published') requireNoFieldErrors(validateForPublishing(content));

    const restaurant = { ...content, id, status, likeCount, dislikeCount, rowVersion, updatedAt };
    reviseRestaurant(state, restaurant, {});
    state.restaurants[state.restaurants.indexOf(stored)] = restaurant;
    return { status: 200, body: restaurant };
  },

  'DELETE /editor/restaurants/:id': ({ state, id }) => {
    if (requireById(state.restaurants, id).status !== 'draft') throw new HttpError('conflict');
    state.restaurants = state.restaurants.filter(restaurant => restaurant.id !== id);
    return NO_CONTENT;
  },

  'POST /editor/restaurants/:id/publish': ({ state, id }) => {
    const restaurant = requireById(state.restaurants, id);
    requireNoFieldErrors(validateForPublishing(restaurant));
    if (restaurant.status !== 'published') reviseRestaurant(state, restaurant, { status: 'published' });
    return { status: 200, body: restaurant };
  },

  'POST /editor/restaurants/:id/unpublish': ({ state, id }) => {
    const restaurant = requireById(state.restaurants, id);
    if (restaurant.status === 'draft') throw new HttpError('conflict');
    if (restaurant.status === 'published') reviseRestaurant(state, restaurant, { status: 'unpublished' });
    return { status: 200, body: restaurant };
  },

  'POST /editor/restaurants/import': ({ state, query }) => {
    if (!state.importReport) throw new HttpError('unreadableSpreadsheet');
    return { status: 200, body: { ...state.importReport, dryRun: query.get('dryRun') === 'true' } };
  },

  'POST /editor/photos': ({ state }) => {
    const url = `/photos/${createUuid()}`;
    state.photoUrls.add(url);
    return { status: 201, body: { url } };
  },
} satisfies Record<string, RouteHandler>;
