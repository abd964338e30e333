import type {
  AcceptedSuggestion,
  BlockedAuthor,
  BlockedAuthorList,
  FlaggedReview,
  FlaggedReviewList,
  Suggestion,
  SuggestionList,
} from '@kerasma/shared';
import { api } from './api';

export const {
  useListNewSuggestionsQuery,
  useAcceptSuggestionMutation,
  useRejectSuggestionMutation,
  useListFlaggedReviewsQuery,
  useRestoreReviewMutation,
  useRemoveReviewMutation,
  useListBlockedAuthorsQuery,
  useBlockAuthorMutation,
  useUnblockAuthorMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    listNewSuggestions: build.query<Suggestion[], void>({
      query: () => ({ url: '/editor/suggestions' }),
      transformResponse: (list: SuggestionList) => list.items,
      providesTags: ['EditorSuggestions'],
    }),
    acceptSuggestion: build.mutation<AcceptedSuggestion, string>({
      query: suggestionId => ({ url: `/editor/suggestions/${suggestionId}/accept`, method: 'POST' }),
      invalidatesTags: ['EditorSuggestions', 'EditorRestaurants', 'OwnSuggestions'],
    }),
    rejectSuggestion: build.mutation<null, string>({
      query: suggestionId => ({ url: `/editor/suggestions/${suggestionId}/reject`, method: 'POST' }),
      invalidatesTags: ['EditorSuggestions', 'OwnSuggestions'],
    }),

    listFlaggedReviews: build.query<FlaggedReview[], void>({
      query: () => ({ url: '/editor/reviews' }),
      transformResponse: (list: FlaggedReviewList) => list.items,
      providesTags: ['FlaggedReviews'],
    }),
    restoreReview: build.mutation<null, string>({
      query: reviewId => ({ url: `/editor/reviews/${reviewId}/restore`, method: 'POST' }),
      invalidatesTags: ['Reviews', 'RestaurantDetail', 'FlaggedReviews'],
    }),
    removeReview: build.mutation<null, string>({
      query: reviewId => ({ url: `/editor/reviews/${reviewId}/remove`, method: 'POST' }),
      invalidatesTags: ['Reviews', 'RestaurantDetail', 'FlaggedReviews'],
    }),

    listBlockedAuthors: build.query<BlockedAuthor[], void>({
      query: () => ({ url: '/editor/blocked-authors' }),
      transformResponse: (list: BlockedAuthorList) => list.items,
      providesTags: ['BlockedAuthors'],
    }),
    blockAuthor: build.mutation<null, string>({
      query: authorId => ({ url: `/editor/blocked-authors/${authorId}`, method: 'PUT' }),
      invalidatesTags: ['BlockedAuthors'],
    }),
    unblockAuthor: build.mutation<null, string>({
      query: authorId => ({ url: `/editor/blocked-authors/${authorId}`, method: 'DELETE' }),
      invalidatesTags: ['BlockedAuthors'],
    }),
  }),
});
