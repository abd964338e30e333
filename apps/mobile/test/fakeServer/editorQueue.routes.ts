import {
  parseCuisineLabel,
  parsePhone,
  parseWebUrl,
  type RestaurantInput,
  type Suggestion,
} from '@kerasma/shared';
import { createDraft } from './editorRestaurant.routes';
import { HttpError, NO_CONTENT, requireById, respondWithList, type RouteHandler } from './http';
import { countActiveFlags, toReview, toSuggestion } from './queries';
import { getTimestamp, sortNewestFirst } from './state';

function buildDraftInput({ name, town, cuisine = '', contact = '' }: Suggestion): RestaurantInput {
  const knownCuisine = parseCuisineLabel(cuisine);
  return {
    name,
    area: town,
    cuisines: knownCuisine.ok ? [knownCuisine.value] : [],
    phone: parsePhone(contact).ok ? contact : undefined,
    website: parseWebUrl(contact).ok ? contact : undefined,
  };
}

export const EDITOR_QUEUE_ROUTES = {
  'GET /editor/suggestions': ({ state }) =>
    respondWithList(
      sortNewestFirst(state.suggestions, suggestion => suggestion.createdAt)
        .filter(suggestion => suggestion.status === 'new')
        .map(toSuggestion),
    ),

  'POST /editor/suggestions/:id/accept': ({ state, id }) => {
    const suggestion = requireById(state.suggestions, id);
    if (suggestion.status === 'new') {
      suggestion.acceptedRestaurantId =
        suggestion.restaurantId ?? createDraft(state, buildDraftInput(suggestion)).id;
      suggestion.status = 'accepted';
    }
    const restaurantId = suggestion.acceptedRestaurantId;
    if (!state.restaurants.some(restaurant => restaurant.id === restaurantId))
      throw new HttpError('conflict');
    return { status: 200, body: { suggestion: toSuggestion(suggestion), restaurantId } };
  },

  'POST /editor/suggestions/:id/reject': ({ state, id }) => {
    const suggestion = requireById(state.suggestions, id);
    if (suggestion.status === 'accepted') throw new HttpError('conflict');
    suggestion.status = 'rejected';
    return NO_CONTENT;
  },

  'GET /editor/reviews': ({ state }) => {
    const items = sortNewestFirst(state.reviews, review => review.createdAt)
      .filter(review => review.status === 'flagged')
      .map(review => ({
        ...toReview(review),
        restaurantName: requireById(state.restaurants, review.restaurantId).name,
        flagCount: countActiveFlags(review),
      }));
    return respondWithList(items);
  },

  'POST /editor/reviews/:id/restore': ({ state, id }) => {
    const review = requireById(state.reviews, id);
    Object.assign(review, { status: 'visible', flagReason: undefined });
    for (const flag of review.flags) flag.isDismissed = true;
    return NO_CONTENT;
  },

  'POST /editor/reviews/:id/remove': ({ state, id }) => {
    Object.assign(requireById(state.reviews, id), { status: 'removed', flagReason: undefined });
    return NO_CONTENT;
  },

  'GET /editor/blocked-authors': ({ state }) =>
    respondWithList(sortNewestFirst(state.blockedAuthors, blocked => blocked.blockedAt)),

  'PUT /editor/blocked-authors/:authorId': ({ state, id: authorId }) => {
    if (state.blockedAuthors.some(blocked => blocked.authorId === authorId)) return NO_CONTENT;
    const authorName = state.reviews.find(review => review.authorId === authorId)?.authorName;
    state.blockedAuthors.push({ authorId, authorName, blockedAt: getTimestamp() });
    return NO_CONTENT;
  },

  'DELETE /editor/blocked-authors/:authorId': ({ state, id: authorId }) => {
    state.blockedAuthors = state.blockedAuthors.filter(blocked => blocked.authorId !== authorId);
    return NO_CONTENT;
  },
} satisfies Record<string, RouteHandler>;
