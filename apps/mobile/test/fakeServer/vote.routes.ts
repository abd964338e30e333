import type { VoteValue } from '@kerasma/shared';
import { NO_CONTENT, requireAuthorId, requireById, type RouteHandler } from './http';
import { listPublishedRestaurants } from './queries';
import { deleteReviews, type FakeServerState } from './state';

function setVote(state: FakeServerState, restaurantId: string, authorId: string, value: VoteValue): void {
  const restaurant = requireById(state.restaurants, restaurantId);
  const previous = state.votes.find(vote => vote.restaurantId === restaurantId && vote.authorId === authorId);
  restaurant.likeCount += Number(value === 'like') - Number(previous?.value === 'like');
  restaurant.dislikeCount += Number(value === 'dislike') - Number(previous?.value === 'dislike');
  state.votes = state.votes.filter(vote => vote !== previous);
  if (value !== 'none') state.votes.push({ restaurantId, authorId, value });
}

export const VOTE_ROUTES = {
  'PUT /restaurants/:id/vote': context => {
    const { state, id } = context;
    const authorId = requireAuthorId(context);
    const { value } = context.body as { value: VoteValue };
    const restaurant = requireById(listPublishedRestaurants(state), id);
    setVote(state, id, authorId, value);
    return {
      status: 200,
      body: { likeCount: restaurant.likeCount, dislikeCount: restaurant.dislikeCount, ownVote: value },
    };
  },

  'DELETE /devices/me': context => {
    const { state } = context;
    const authorId = requireAuthorId(context);
    const isOwn = (record: { authorId: string }) => record.authorId === authorId;

    for (const vote of state.votes.filter(isOwn)) setVote(state, vote.restaurantId, authorId, 'none');
    deleteReviews(state, state.reviews.filter(isOwn));
    state.suggestionTombstones.push(...state.suggestions.filter(isOwn));
    state.suggestions = state.suggestions.filter(suggestion => !isOwn(suggestion));
    for (const review of state.reviews) review.flags = review.flags.filter(flag => !isOwn(flag));
    for (const blocked of state.blockedAuthors.filter(isOwn)) delete blocked.authorName;
    return NO_CONTENT;
  },
} satisfies Record<string, RouteHandler>;
