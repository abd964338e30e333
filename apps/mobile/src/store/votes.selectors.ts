import type { VoteCounts, VoteValue } from '@kerasma/shared';
import { createSelector } from '@reduxjs/toolkit';
import { selectSyncedVoteCounts } from './catalog/catalog.selectors';
import type { RootState } from './store';

const ZERO_VOTE_COUNTS: VoteCounts = { likeCount: 0, dislikeCount: 0 };

function selectConfirmedCounts(state: RootState, restaurantId: string): VoteCounts {
  return (
    state.votes.overlaysByRestaurantId[restaurantId]?.counts ??
    selectSyncedVoteCounts(state)[restaurantId] ??
    ZERO_VOTE_COUNTS
  );
}

function selectConfirmedVote(state: RootState, restaurantId: string): VoteValue {
  return state.votes.ownVotesByRestaurantId[restaurantId]?.value ?? 'none';
}

export function selectPendingVote(state: RootState, restaurantId: string): VoteValue | undefined {
  return state.votes.pendingByRestaurantId[restaurantId];
}

export function selectOwnVote(state: RootState, restaurantId: string): VoteValue {
  return selectPendingVote(state, restaurantId) ?? selectConfirmedVote(state, restaurantId);
}

function moveVote(counts: VoteCounts, from: VoteValue, to: VoteValue): VoteCounts {
  const getChange = (value: VoteValue): number => Number(to === value) - Number(from === value);
  return {
    likeCount: Math.max(0, counts.likeCount + getChange('like')),
    dislikeCount: Math.max(0, counts.dislikeCount + getChange('dislike')),
  };
}

const selectOptimisticCounts = createSelector(
  [selectConfirmedCounts, selectConfirmedVote, selectOwnVote],
  moveVote,
);

/** The counts that every screen displays. The result keeps its identity while the counts are unchanged. */
export function selectVoteCounts(state: RootState, restaurantId: string): VoteCounts {
  return selectPendingVote(state, restaurantId)
    ? selectOptimisticCounts(state, restaurantId)
    : selectConfirmedCounts(state, restaurantId);
}
