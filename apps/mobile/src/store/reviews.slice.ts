import type { ReviewInput } from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { reviewsApi } from '../api/reviews.api';
import { dinerDataDeleted } from './dinerDataDeleted';

export interface HiddenAuthor {
  authorId: string;
  authorName: string;
}

interface ReviewsState {
  /** The name on this diner's last review. */
  authorName: string;
  /** A `rating` of 0 means that no star is chosen. */
  draftsByRestaurantId: Record<string, ReviewInput>;
  hiddenAuthors: HiddenAuthor[];
  flaggedReviewIds: string[];
}

const initialState: ReviewsState = {
  authorName: '',
  draftsByRestaurantId: {},
  hiddenAuthors: [],
  flaggedReviewIds: [],
};

export const reviewsSlice = createSlice({
  name: 'reviews',
  initialState,
  reducers: {
    reviewDraftSaved(state, { payload }: PayloadAction<{ restaurantId: string; draft: ReviewInput }>) {
      state.draftsByRestaurantId[payload.restaurantId] = payload.draft;
    },
    reviewDraftDiscarded(state, { payload: restaurantId }: PayloadAction<string>) {
      delete state.draftsByRestaurantId[restaurantId];
    },
    authorHidden(state, { payload: author }: PayloadAction<HiddenAuthor>) {
      state.hiddenAuthors = [
        author,
        ...state.hiddenAuthors.filter(({ authorId }) => authorId !== author.authorId),
      ];
    },
    authorShown(state, { payload: shownId }: PayloadAction<string>) {
      state.hiddenAuthors = state.hiddenAuthors.filter(({ authorId }) => authorId !== shownId);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dinerDataDeleted, state => ({ ...initialState, hiddenAuthors: state.hiddenAuthors }))
      .addMatcher(reviewsApi.endpoints.saveReview.matchFulfilled, (state, { payload: review }) => {
        state.authorName = review.authorName;
        delete state.draftsByRestaurantId[review.restaurantId];
      })
      .addMatcher(reviewsApi.endpoints.deleteReview.matchFulfilled, (state, { meta }) => {
        delete state.draftsByRestaurantId[meta.arg.originalArgs.restaurantId];
      })
      .addMatcher(reviewsApi.endpoints.flagReview.matchFulfilled, (state, { meta }) => {
        state.flaggedReviewIds.push(meta.arg.originalArgs.id);
      }),
  selectors: {
    selectHiddenAuthors: state => state.hiddenAuthors,
    selectIsReviewFlagged: (state, reviewId: string) => state.flaggedReviewIds.includes(reviewId),
    selectReviewDraft: (state, restaurantId: string): ReviewInput | undefined =>
      state.draftsByRestaurantId[restaurantId],
  },
});

export const { reviewDraftSaved, reviewDraftDiscarded, authorHidden, authorShown } = reviewsSlice.actions;
export const { selectHiddenAuthors, selectIsReviewFlagged, selectReviewDraft } = reviewsSlice.selectors;
