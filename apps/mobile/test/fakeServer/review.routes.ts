import { FLAG_COUNT_TO_HIDE_REVIEW, parseReviewInput, type ReviewInput } from '@kerasma/shared';
import { v4 as createUuid } from 'uuid';
import {
  HttpError,
  NO_CONTENT,
  requireAuthorId,
  requireById,
  requireValid,
  type RouteContext,
  type RouteHandler,
} from './http';
import { listPublishedRestaurants, listVisibleReviews, toReview } from './queries';
import { getTimestamp, type StoredReview } from './state';

const PAGE_SIZE = 20;
// The real API also holds bare domains and obscenity.
const LINK = /https?:\/\/|www\./i;

function holdIfLinked(review: StoredReview): void {
  if (review.status !== 'visible' || !LINK.test(review.text)) return;
  review.status = 'flagged';
  review.flagReason = 'link';
}

function requireUnblockedAuthorId(context: RouteContext): string {
  const authorId = requireAuthorId(context);
  if (context.state.blockedAuthors.some(blocked => blocked.authorId === authorId))
    throw new HttpError('authorBlocked');
  return authorId;
}

function requireOwnReview(context: RouteContext): StoredReview {
  const authorId = requireAuthorId(context);
  const review = requireById(context.state.reviews, context.id);
  if (review.authorId !== authorId) throw new HttpError('forbidden');
  return review;
}

export const REVIEW_ROUTES = {
  'GET /restaurants/:id/reviews': ({ state, id, query, authorId }) => {
    requireById(listPublishedRestaurants(state), id);
    const reviews = listVisibleReviews(state, id);
    const startIndex = reviews.findIndex(review => review.id === query.get('cursor')) + 1;
    const endIndex = startIndex + Number(query.get('limit') ?? PAGE_SIZE);
    const items = reviews.slice(startIndex, endIndex).map(review => toReview(review, authorId));
    return { status: 200, body: { items, nextCursor: endIndex < reviews.length ? items.at(-1)?.id : null } };
  },

  'POST /restaurants/:id/reviews': context => {
    const { state, id } = context;
    const authorId = requireUnblockedAuthorId(context);
    const input = requireValid(parseReviewInput(context.body as ReviewInput));
    requireById(listPublishedRestaurants(state), id);
    if (state.reviews.some(review => review.restaurantId === id && review.authorId === authorId)) {
      throw new HttpError('reviewExists');
    }
    const review: StoredReview = {
      ...input,
      id: createUuid(),
      restaurantId: id,
      authorId,
      status: 'visible',
      flaggerIds: [],
      createdAt: getTimestamp(),
    };
    holdIfLinked(review);
    state.reviews.push(review);
    return { status: 201, body: toReview(review, authorId) };
  },

  'PATCH /reviews/:id': context => {
    const authorId = requireUnblockedAuthorId(context);
    const review = requireOwnReview(context);
    const input = requireValid(parseReviewInput({ ...review, ...(context.body as Partial<ReviewInput>) }));
    Object.assign(review, input, { editedAt: getTimestamp() });
    holdIfLinked(review);
    return { status: 200, body: toReview(review, authorId) };
  },

  'DELETE /reviews/:id': context => {
    const ownReview = requireOwnReview(context);
    context.state.reviews = context.state.reviews.filter(review => review !== ownReview);
    return NO_CONTENT;
  },

  'POST /reviews/:id/flag': context => {
    const authorId = requireAuthorId(context);
    const review = requireById(context.state.reviews, context.id);
    if (review.authorId === authorId) throw new HttpError('forbidden');
    if (review.status !== 'visible' || review.flaggerIds.includes(authorId)) return NO_CONTENT;
    review.flaggerIds.push(authorId);
    if (review.flaggerIds.length >= FLAG_COUNT_TO_HIDE_REVIEW) review.status = 'flagged';
    return NO_CONTENT;
  },
} satisfies Record<string, RouteHandler>;
