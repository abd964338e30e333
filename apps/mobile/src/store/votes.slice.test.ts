import type { VoteCounts } from '@kerasma/shared';
import { createFakeDeviceServices } from '../../test/fakeDeviceServices';
import type { ApiClient } from '../api/apiClient';
import { reviewsApi } from '../api/reviews.api';
import { catalogSynced } from './catalog/catalog.slice';
import { createAppStore } from './store';
import { selectOwnVote, selectVoteCounts } from './votes.selectors';
import { toggleVote } from './votes.thunks';

const RESTAURANT_ID = 'restaurant';
const BEFORE_LIKE = { likeCount: 4, dislikeCount: 0 };
const AFTER_LIKE = { likeCount: 5, dislikeCount: 0 };

/** A store whose requests wait until the test responds, in any order. Each step takes a millisecond. */
function createVoteStore() {
  jest.useFakeTimers();
  const respondByMethod: Record<string, (result: { data: unknown }) => void> = {};
  const apiClient = {
    send: ({ method = 'GET' }) => new Promise(resolve => (respondByMethod[method] = resolve)),
  } as ApiClient;
  const store = createAppStore({ apiClient, deviceServices: createFakeDeviceServices() });

  function sync(counts: VoteCounts, syncedAtMs = Date.now()) {
    store.dispatch(
      catalogSynced({ voteCountsById: { [RESTAURANT_ID]: counts }, guide: { publicUrl: '' }, syncedAtMs }),
    );
  }
  sync(BEFORE_LIKE);

  return {
    sync,
    async requestLike() {
      void store.dispatch(toggleVote(RESTAURANT_ID, 'like'));
      await jest.advanceTimersByTimeAsync(1);
    },
    async requestDetail() {
      void store.dispatch(reviewsApi.endpoints.getRestaurantFeedback.initiate(RESTAURANT_ID));
      await jest.advanceTimersByTimeAsync(1);
    },
    async respond(method: 'GET' | 'PUT', data: object) {
      respondByMethod[method]?.({ data });
      await jest.advanceTimersByTimeAsync(1);
    },
    getDisplayedVotes: () => ({
      ...selectVoteCounts(store.getState(), RESTAURANT_ID),
      ownVote: selectOwnVote(store.getState(), RESTAURANT_ID),
    }),
  };
}

it('counts a pending vote once when a sync already includes it', async () => {
  const { requestLike, sync, getDisplayedVotes } = createVoteStore();
  await requestLike();

  sync(AFTER_LIKE);

  expect(getDisplayedVotes()).toEqual({ ...AFTER_LIKE, ownVote: 'like' });
});

it('keeps the counts of a vote over a sync that started before it', async () => {
  const { requestLike, respond, sync, getDisplayedVotes } = createVoteStore();
  const syncedAtMs = Date.now();
  await requestLike();
  await respond('PUT', { ...AFTER_LIKE, ownVote: 'like' });

  sync(BEFORE_LIKE, syncedAtMs);

  expect(getDisplayedVotes()).toMatchObject(AFTER_LIKE);
});

it('takes the counts of a sync that started after the vote, and keeps the own vote', async () => {
  const { requestLike, respond, sync, getDisplayedVotes } = createVoteStore();
  await requestLike();
  await respond('PUT', { ...AFTER_LIKE, ownVote: 'like' });

  sync({ likeCount: 9, dislikeCount: 2 });

  expect(getDisplayedVotes()).toEqual({ likeCount: 9, dislikeCount: 2, ownVote: 'like' });
});

it('ignores a detail response that was requested before the vote', async () => {
  const { requestDetail, requestLike, respond, getDisplayedVotes } = createVoteStore();
  await requestDetail();
  await requestLike();
  await respond('PUT', { ...AFTER_LIKE, ownVote: 'like' });

  await respond('GET', { ...BEFORE_LIKE, ownVote: 'none' });

  expect(getDisplayedVotes()).toEqual({ ...AFTER_LIKE, ownVote: 'like' });
});
