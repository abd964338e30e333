import type { Review } from '@kerasma/shared';

/**
 * Applies the latest state of the diner's own review to `fetched`, so that a post, an edit or a deletion shows
 * before the list is fetched again. A review that other diners cannot see comes first.
 */
export function mergeOwnReview(fetched: Review[], ownReview: Review | undefined): Review[] {
  const others = fetched.filter(review => !review.isOwn);
  if (!ownReview) return others;

  const isNewest = others.every(review => review.createdAt <= ownReview.createdAt);
  if (isNewest || ownReview.status !== 'visible') return [ownReview, ...others];
  return fetched.map(review => (review.isOwn ? ownReview : review));
}
