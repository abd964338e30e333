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
import { countActiveFlags, listPublishedRestaurants, listVisibleReviews, toReview } from './queries';
import { deleteReviews, getTimestamp, type StoredReview } from './state';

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
    // The cursor lists the ids of the remaining reviews, so that later posts and deletes shift no page.
    const cursor = query.get('cursor');
    const reviews = listVisibleReviews(state, id).filter(review => !cursor || cursor.includes(review.id));
    const limit = Number(query.get('limit') ?? PAGE_SIZE);
    const items = reviews.slice(0, limit).map(review => toReview(review, authorId));
    const remainingIds = reviews.slice(limit).map(review => review.id);
    return { status: 200, body: { items, nextCursor: remainingIds.join() || null } };
  },

  'POST /restaurants/:id/reviews': context => {
    const { state, id } = context;
    const authorId = requireUnblockedAuthorId(context);
    const input = requireValid(parseReviewInput(context.body as ReviewInput));
    requireById(listPublishedRestaurants(state), id);
    const isOwn = (review: StoredReview) => review.restaurantId === id && review.authorId === authorId;
    const tombstone = state.reviewTombstones.find(isOwn);
    if (state.reviews.some(isOwn) || tombstone?.status === 'removed') throw new HttpError('reviewExists');

    state.reviewTombstones = state.reviewTombstones.filter(review => review !== tombstone);
    const review: StoredReview = {
      ...input,
      id: createUuid(),
      restaurantId: id,
      authorId,
      status: tombstone?.status ?? 'visible',
      flagReason: tombstone?.flagReason,
      flags: [],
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
    const isTextChanged = input.text !== review.text;
    Object.assign(review, input, { editedAt: getTimestamp() });
    if (isTextChanged) holdIfLinked(review);
    return { status: 200, body: toReview(review, authorId) };
  },

  'DELETE /reviews/:id': context => {
    deleteReviews(context.state, [requireOwnReview(context)]);
    return NO_CONTENT;
  },

  'POST /reviews/:id/flag': context => {
    const authorId = requireAuthorId(context);
    const review = requireById(context.state.reviews, context.id);
    if (review.authorId === authorId) throw new HttpError('forbidden');
    if (review.flags.some(flag => flag.authorId === authorId)) return NO_CONTENT;

    review.flags.push({ authorId, isDismissed: false });
    if (review.status === 'visible' && countActiveFlags(review) >= FLAG_COUNT_TO_HIDE_REVIEW) {
      review.status = 'flagged';
    }
    return NO_CONTENT;
  },
} satisfies Record<string, RouteHandler>;
