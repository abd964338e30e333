import type { RatingSummary, Review } from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { reviewsApi } from '../api/reviews.api';
import { dinerDataDeleted } from './dinerDataDeleted';

export const NEWEST_REVIEW_COUNT = 3;
export const MAX_RECENT_RESTAURANTS = 30;

interface ViewedReviews {
  ratingSummary?: RatingSummary;
  newestReviews?: Review[];
  /** In any status. */
  ownReview?: Review;
}

/** What the server last said about recently viewed and favourite restaurants, for offline use. */
interface ViewedReviewsState {
  byRestaurantId: Record<string, ViewedReviews>;
  /** Most recent first. */
  recentRestaurantIds: string[];
}

const initialState: ViewedReviewsState = { byRestaurantId: {}, recentRestaurantIds: [] };
const NOTHING_VIEWED: ViewedReviews = {};

function getEntry(state: ViewedReviewsState, restaurantId: string): ViewedReviews {
  state.byRestaurantId[restaurantId] ??= {};
  return state.byRestaurantId[restaurantId];
}

const { getRestaurantFeedback, listReviews, saveReview, deleteReview } = reviewsApi.endpoints;

export const viewedReviewsSlice = createSlice({
  name: 'viewedReviews',
  initialState,
  reducers: {
    restaurantViewed(state, { payload }: PayloadAction<{ restaurantId: string; favouriteIds: string[] }>) {
      const recentIds = new Set([payload.restaurantId, ...state.recentRestaurantIds]);
      state.recentRestaurantIds = [...recentIds].slice(0, MAX_RECENT_RESTAURANTS);

      const keptIds = new Set([...state.recentRestaurantIds, ...payload.favouriteIds]);
      for (const restaurantId of Object.keys(state.byRestaurantId)) {
        if (!keptIds.has(restaurantId)) delete state.byRestaurantId[restaurantId];
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dinerDataDeleted, state => {
        for (const [restaurantId, { ownReview, newestReviews }] of Object.entries(state.byRestaurantId)) {
          if (ownReview || newestReviews?.some(review => review.isOwn))
            delete state.byRestaurantId[restaurantId];
        }
      })
      .addMatcher(getRestaurantFeedback.matchFulfilled, (state, { payload, meta }) => {
        const entry = getEntry(state, meta.arg.originalArgs);
        entry.ratingSummary = payload.ratingSummary;
        entry.ownReview = payload.ownReview;
      })
      .addMatcher(listReviews.matchFulfilled, (state, { payload, meta }) => {
        getEntry(state, meta.arg.originalArgs).newestReviews = payload.pages[0]?.items.slice(
          0,
          NEWEST_REVIEW_COUNT,
        );
      })
      .addMatcher(saveReview.matchFulfilled, (state, { payload: review }) => {
        getEntry(state, review.restaurantId).ownReview = review;
      })
      .addMatcher(deleteReview.matchFulfilled, (state, { meta }) => {
        getEntry(state, meta.arg.originalArgs.restaurantId).ownReview = undefined;
      }),
  selectors: {
    selectViewedReviews: (state, restaurantId: string) =>
      state.byRestaurantId[restaurantId] ?? NOTHING_VIEWED,
  },
});

export const { restaurantViewed } = viewedReviewsSlice.actions;
export const { selectViewedReviews } = viewedReviewsSlice.selectors;
