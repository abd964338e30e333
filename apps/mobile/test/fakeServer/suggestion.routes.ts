import {
  getIslandTime,
  MAX_SUGGESTIONS_PER_DAY,
  parseSuggestionInput,
  type SuggestionInput,
} from '@kerasma/shared';
import { v4 as createUuid } from 'uuid';
import {
  HttpError,
  requireAuthorId,
  requireById,
  requireValid,
  respondWithList,
  type RouteHandler,
} from './http';
import { listPublishedRestaurants, toSuggestion } from './queries';
import { getTimestamp, sortNewestFirst, type FakeServerState, type StoredSuggestion } from './state';

function countSentToday(state: FakeServerState, authorId: string): number {
  const today = getIslandTime(new Date()).date;
  return [...state.suggestions, ...state.suggestionTombstones].filter(
    suggestion =>
      suggestion.authorId === authorId && getIslandTime(new Date(suggestion.createdAt)).date === today,
  ).length;
}

export const SUGGESTION_ROUTES = {
  'POST /suggestions': context => {
    const { state } = context;
    const authorId = requireAuthorId(context);
    const input = requireValid(parseSuggestionInput(context.body as SuggestionInput));

    const stored = state.suggestions.find(suggestion => suggestion.id === input.id);
    if (stored && stored.authorId !== authorId) throw new HttpError('conflict');
    if (stored) return { status: 200, body: toSuggestion(stored) };

    if (input.restaurantId) requireById(listPublishedRestaurants(state), input.restaurantId);
    if (countSentToday(state, authorId) >= MAX_SUGGESTIONS_PER_DAY) {
      throw new HttpError('suggestionLimitReached');
    }
    const suggestion: StoredSuggestion = {
      ...input,
      id: input.id ?? createUuid(),
      authorId,
      status: 'new',
      createdAt: getTimestamp(),
    };
    state.suggestions.push(suggestion);
    return { status: 201, body: toSuggestion(suggestion) };
  },

  'GET /suggestions/mine': context => {
    const authorId = requireAuthorId(context);
    const suggestions = context.state.suggestions.filter(suggestion => suggestion.authorId === authorId);
    return respondWithList(
      sortNewestFirst(suggestions, suggestion => suggestion.createdAt).map(toSuggestion),
    );
  },
} satisfies Record<string, RouteHandler>;
