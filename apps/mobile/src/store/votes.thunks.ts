import type { VoteValue } from '@kerasma/shared';
import { api } from '../api/api';
import { reviewsApi } from '../api/reviews.api';
import type { AppThunk } from './store';
import { selectOwnVote, selectPendingVote, selectVoteCounts } from './votes.selectors';
import { voteRequested, voteSettled } from './votes.slice';

/**
 * Shows the vote at once and sends it. While a request is in flight, a further call only replaces the queued
 * intent. Rejects, after the rollback, when the latest intent could not be stored.
 */
export function toggleVote(restaurantId: string, pressedValue: 'like' | 'dislike'): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const value = selectOwnVote(state, restaurantId) === pressedValue ? 'none' : pressedValue;
    dispatch(voteRequested({ restaurantId, value, displayedCounts: selectVoteCounts(state, restaurantId) }));
    if (!selectPendingVote(state, restaurantId)) await dispatch(sendVote(restaurantId, value));
  };
}

function sendVote(restaurantId: string, value: VoteValue): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { error } = await dispatch(
      reviewsApi.endpoints.setVote.initiate({ restaurantId, value }, { track: false }),
    );

    const latestValue = selectPendingVote(getState(), restaurantId);
    if (latestValue && latestValue !== value) return dispatch(sendVote(restaurantId, latestValue));

    dispatch(voteSettled(restaurantId));
    if (!error) return;
    // A request that timed out may still have been stored.
    dispatch(api.util.invalidateTags([{ type: 'RestaurantDetail', id: restaurantId }]));
    throw error;
  };
}
