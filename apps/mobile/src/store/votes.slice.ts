import type { VoteCounts, VoteResult, VoteValue } from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { reviewsApi } from '../api/reviews.api';
import { catalogSynced } from './catalog/catalog.slice';
import { dinerDataDeleted } from './dinerDataDeleted';

interface VotesState {
  /** This diner's votes, as the server confirmed them. */
  ownVotesByRestaurantId: Record<string, { value: VoteValue; confirmedAtMs: number }>;
  /** Counts that are newer than the catalog's. They exclude a pending vote. */
  overlaysByRestaurantId: Record<string, { counts: VoteCounts; readAtMs: number }>;
  /** The diner's latest intent, while a request is in flight. */
  pendingByRestaurantId: Record<string, VoteValue>;
}

const initialState: VotesState = {
  ownVotesByRestaurantId: {},
  overlaysByRestaurantId: {},
  pendingByRestaurantId: {},
};

function storeServerVotes(
  state: VotesState,
  restaurantId: string,
  { likeCount, dislikeCount, ownVote }: VoteResult,
  readAtMs: number,
): void {
  state.overlaysByRestaurantId[restaurantId] = { counts: { likeCount, dislikeCount }, readAtMs };
  state.ownVotesByRestaurantId[restaurantId] = { value: ownVote, confirmedAtMs: readAtMs };
}

export const votesSlice = createSlice({
  name: 'votes',
  initialState,
  reducers: {
    voteRequested(
      state,
      { payload }: PayloadAction<{ restaurantId: string; value: VoteValue; displayedCounts: VoteCounts }>,
    ) {
      state.pendingByRestaurantId[payload.restaurantId] = payload.value;
      // A sync during the request may already include the vote, which would then count twice.
      state.overlaysByRestaurantId[payload.restaurantId] ??= { counts: payload.displayedCounts, readAtMs: 0 };
    },
    voteSettled(state, { payload: restaurantId }: PayloadAction<string>) {
      delete state.pendingByRestaurantId[restaurantId];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dinerDataDeleted, () => initialState)
      .addCase(catalogSynced, (state, { payload: { syncedAtMs } }) => {
        for (const [restaurantId, { readAtMs }] of Object.entries(state.overlaysByRestaurantId)) {
          if (readAtMs < syncedAtMs && !state.pendingByRestaurantId[restaurantId]) {
            delete state.overlaysByRestaurantId[restaurantId];
          }
        }
      })
      .addMatcher(reviewsApi.endpoints.setVote.matchFulfilled, (state, { payload, meta }) => {
        storeServerVotes(state, meta.arg.originalArgs.restaurantId, payload, meta.fulfilledTimeStamp);
      })
      .addMatcher(reviewsApi.endpoints.getRestaurantFeedback.matchFulfilled, (state, { payload, meta }) => {
        const restaurantId = meta.arg.originalArgs;
        const isStale =
          payload.requestedAtMs < (state.ownVotesByRestaurantId[restaurantId]?.confirmedAtMs ?? 0);
        if (isStale || state.pendingByRestaurantId[restaurantId]) return;
        storeServerVotes(state, restaurantId, payload.votes, payload.requestedAtMs);
      }),
});

export const { voteRequested, voteSettled } = votesSlice.actions;
