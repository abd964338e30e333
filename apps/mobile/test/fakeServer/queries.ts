import type { EditorRestaurant, Review, Suggestion } from '@kerasma/shared';
import { sortNewestFirst, type FakeServerState, type StoredReview, type StoredSuggestion } from './state';

export function listPublishedRestaurants(state: FakeServerState): EditorRestaurant[] {
  return state.restaurants.filter(restaurant => restaurant.status === 'published');
}

export function listVisibleReviews(state: FakeServerState, restaurantId: string): StoredReview[] {
  const reviews = state.reviews.filter(
    review => review.restaurantId === restaurantId && review.status === 'visible',
  );
  return sortNewestFirst(reviews, review => review.createdAt);
}

export function countActiveFlags(review: StoredReview): number {
  return review.flags.filter(flag => !flag.isDismissed).length;
}

export function toReview({ flags, ...review }: StoredReview, viewerAuthorId?: string): Review {
  return { ...review, isOwn: review.authorId === viewerAuthorId };
}

export function toSuggestion({
  authorId,
  acceptedRestaurantId,
  ...suggestion
}: StoredSuggestion): Suggestion {
  return suggestion;
}
