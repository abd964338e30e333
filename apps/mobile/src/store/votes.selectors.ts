import type { VoteCounts } from '@kerasma/shared';
import { selectSyncedVoteCounts } from './catalog/catalog.selectors';
import type { RootState } from './store';

const ZERO_VOTE_COUNTS: VoteCounts = { likeCount: 0, dislikeCount: 0 };

/** The counts that every screen displays. */
export function selectVoteCounts(state: RootState, restaurantId: string): VoteCounts {
  return selectSyncedVoteCounts(state)[restaurantId] ?? ZERO_VOTE_COUNTS;
}
