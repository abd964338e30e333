import type { VoteCounts } from '../schemas';

/** The standard normal quantile of a 95% confidence interval. */
const Z_SCORE = 1.96;

export const NO_VOTES: VoteCounts = { likeCount: 0, dislikeCount: 0 };

/** Returns undefined when there are no votes. */
export function getLikePercentage({ likeCount, dislikeCount }: VoteCounts): number | undefined {
  const voteCount = likeCount + dislikeCount;
  return voteCount === 0 ? undefined : Math.round((100 * likeCount) / voteCount);
}

/** Returns the lower Wilson bound of the like share, so that 1 like of 1 ranks below 174 of 181. */
export function getLikeScore({ likeCount, dislikeCount }: VoteCounts): number {
  if (likeCount === 0) return 0;

  const voteCount = likeCount + dislikeCount;
  const zSquared = Z_SCORE * Z_SCORE;
  const margin = Z_SCORE * Math.sqrt((likeCount * dislikeCount) / voteCount + zSquared / 4);
  return (likeCount + zSquared / 2 - margin) / (voteCount + zSquared);
}
