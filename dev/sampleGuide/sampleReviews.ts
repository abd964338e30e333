import { createHash } from 'node:crypto';
import type { Cuisine, RestaurantContent, ReviewInput } from '@kerasma/shared';
import { subDays, subMinutes } from 'date-fns';
import reviewPools from './data/reviews.json' with { type: 'json' };

/** The fields of a restaurant in data/ that select its reviews. */
export interface ReviewSettings {
  likeCount?: number;
  dislikeCount?: number;
  /** Reviews written for this restaurant. They are newer than its pooled reviews. */
  recentReviews?: (ReviewInput & { ageDays: number })[];
  /** The number of reviews to take from reviews.json. */
  pooledReviewCount?: number;
}

export interface SampleReview extends ReviewInput {
  createdAt: Date;
}

type ReviewedRestaurant = Pick<RestaurantContent, 'name' | 'cuisines' | 'seasonMonths'>;

const CUISINE_POOLS: Partial<Record<Cuisine, ReviewInput[]>> = reviewPools;
/** Dissatisfied diners write more often than they vote. */
const CRITICAL_SHARE_PER_DISLIKE_SHARE = 2;
const MAX_MINUTES_BETWEEN_REVIEWS = 30 * 24 * 60;

/** Stands in for a random number, so that every run builds the same guide. */
function hashToInteger(text: string): number {
  return createHash('sha256').update(text).digest().readUInt32BE();
}

function shuffleReviews(reviews: ReviewInput[], seed: string): ReviewInput[] {
  return reviews.toSorted(
    (left, right) => hashToInteger(seed + left.text) - hashToInteger(seed + right.text),
  );
}

function selectPooledReviews(
  settings: ReviewSettings,
  { name, cuisines }: ReviewedRestaurant,
): ReviewInput[] {
  const { likeCount = 0, dislikeCount = 0, pooledReviewCount = 0 } = settings;
  if (pooledReviewCount === 0) return [];

  const dislikeShare = dislikeCount / (likeCount + dislikeCount);
  const criticalCount = Math.round(pooledReviewCount * dislikeShare * CRITICAL_SHARE_PER_DISLIKE_SHARE);
  const favourableReviews = [
    ...cuisines.flatMap(cuisine => CUISINE_POOLS[cuisine] ?? []),
    ...reviewPools.general,
  ];
  const reviews = [
    ...shuffleReviews(reviewPools.critical, name).slice(0, criticalCount),
    ...shuffleReviews(favourableReviews, name),
  ];
  return shuffleReviews(reviews.slice(0, pooledReviewCount), `${name} order`);
}

/** Returns a restaurant's reviews, newest first. Pooled reviews are dated within its season. */
export function buildReviews(
  settings: ReviewSettings,
  restaurant: ReviewedRestaurant,
  now: Date,
): SampleReview[] {
  const reviews = (settings.recentReviews ?? []).map(({ ageDays, ...review }) => ({
    ...review,
    createdAt: subDays(now, ageDays),
  }));

  let createdAt = reviews.at(-1)?.createdAt ?? subDays(now, 1);
  for (const review of selectPooledReviews(settings, restaurant)) {
    const intervalMinutes = 1 + (hashToInteger(review.text + restaurant.name) % MAX_MINUTES_BETWEEN_REVIEWS);
    createdAt = subMinutes(createdAt, intervalMinutes);
    while (!restaurant.seasonMonths.includes(createdAt.getUTCMonth() + 1)) createdAt = subDays(createdAt, 7);
    reviews.push({ ...review, createdAt });
  }
  return reviews;
}
