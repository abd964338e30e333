import type {
  RestaurantDetail,
  Review,
  ReviewInput,
  ReviewPage,
  VoteResult,
  VoteValue,
} from '@kerasma/shared';
import { api } from './api';

/** The part of a restaurant that diners write, and that the stored catalog does not hold. */
interface RestaurantFeedback extends Pick<RestaurantDetail, 'ratingSummary' | 'ownReview'> {
  votes: VoteResult;
  requestedAtMs: number;
}

type ReviewReference = Pick<Review, 'id' | 'restaurantId'>;

/** Applies after a failure too, because a request that timed out may still have been stored. */
function getReviewTags(
  _result: unknown,
  _error: unknown,
  { restaurantId }: { restaurantId: string },
): { type: 'RestaurantDetail' | 'Reviews' | 'FlaggedReviews'; id?: string }[] {
  return [
    { type: 'RestaurantDetail', id: restaurantId },
    { type: 'Reviews', id: restaurantId },
    { type: 'FlaggedReviews' },
  ];
}

export const reviewsApi = api.injectEndpoints({
  endpoints: build => ({
    getRestaurantFeedback: build.query<RestaurantFeedback, string>({
      // The request time lets the votes slice ignore a response that a later vote overtook.
      async queryFn(restaurantId, _api, _options, sendRequest) {
        const requestedAtMs = Date.now();
        const { data, error } = await sendRequest({ url: `/restaurants/${restaurantId}` });
        if (error) return { error };
        const {
          likeCount,
          dislikeCount,
          ownVote = 'none',
          ratingSummary,
          ownReview,
        } = data as RestaurantDetail;
        return {
          data: { votes: { likeCount, dislikeCount, ownVote }, ratingSummary, ownReview, requestedAtMs },
        };
      },
      providesTags: (_result, _error, id) => [{ type: 'RestaurantDetail', id }],
    }),
    setVote: build.mutation<VoteResult, { restaurantId: string; value: VoteValue }>({
      query: ({ restaurantId, value }) => ({
        url: `/restaurants/${restaurantId}/vote`,
        method: 'PUT',
        body: { value },
      }),
    }),
    listReviews: build.infiniteQuery<ReviewPage, string, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: restaurantId, pageParam: cursor }) => ({
        url: `/restaurants/${restaurantId}/reviews`,
        params: { cursor },
      }),
      providesTags: (_result, _error, id) => [{ type: 'Reviews', id }],
    }),
    /** Edits the review `id`, or without one posts a new review. */
    saveReview: build.mutation<Review, { restaurantId: string; id?: string; input: ReviewInput }>({
      query: ({ restaurantId, id, input }) =>
        id
          ? { url: `/reviews/${id}`, method: 'PATCH', body: input }
          : { url: `/restaurants/${restaurantId}/reviews`, method: 'POST', body: input },
      invalidatesTags: getReviewTags,
    }),
    deleteReview: build.mutation<null, ReviewReference>({
      query: ({ id }) => ({ url: `/reviews/${id}`, method: 'DELETE' }),
      invalidatesTags: getReviewTags,
    }),
    flagReview: build.mutation<null, ReviewReference>({
      query: ({ id }) => ({ url: `/reviews/${id}/flag`, method: 'POST' }),
      invalidatesTags: getReviewTags,
    }),
  }),
});

export const {
  useGetRestaurantFeedbackQuery,
  useListReviewsInfiniteQuery,
  useSaveReviewMutation,
  useDeleteReviewMutation,
  useFlagReviewMutation,
} = reviewsApi;
