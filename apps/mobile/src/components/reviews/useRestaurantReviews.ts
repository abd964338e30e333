import type { RatingSummary, Review } from '@kerasma/shared';
import { useMemo } from 'react';
import { useGetRestaurantFeedbackQuery, useListReviewsInfiniteQuery } from '../../api/reviews.api';
import { useAppSelector } from '../../store/hooks';
import { selectHiddenAuthors } from '../../store/reviews.slice';
import { selectViewedReviews } from '../../store/viewedReviews.slice';
import { mergeOwnReview } from './mergeOwnReview';

export interface RestaurantReviews {
  /** From the server, or else from the phone. Undefined until either has them. */
  content?: { reviews: Review[]; ratingSummary: RatingSummary };
  /** Known before `content` when the summary arrives before the list. */
  reviewCount: number;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  fetchNextPage: () => void;
  refetch: () => Promise<unknown>;
}

const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

export function useRestaurantReviews(restaurantId: string): RestaurantReviews {
  const feedback = useGetRestaurantFeedbackQuery(restaurantId, QUERY_OPTIONS);
  const list = useListReviewsInfiniteQuery(restaurantId, QUERY_OPTIONS);
  const { ratingSummary, newestReviews, ownReview } = useAppSelector(state =>
    selectViewedReviews(state, restaurantId),
  );
  const hiddenAuthors = useAppSelector(selectHiddenAuthors);
  const pages = list.currentData?.pages;

  const content = useMemo(() => {
    const fetched = pages?.flatMap(page => page.items) ?? newestReviews;
    if (!fetched || !ratingSummary) return undefined;
    const hiddenAuthorIds = new Set(hiddenAuthors.map(author => author.authorId));
    const reviews = mergeOwnReview(fetched, ownReview).filter(
      review => !hiddenAuthorIds.has(review.authorId),
    );
    return { reviews, ratingSummary };
  }, [pages, newestReviews, ratingSummary, ownReview, hiddenAuthors]);

  return {
    content,
    reviewCount: ratingSummary?.reviewCount ?? 0,
    error: list.error ?? feedback.error,
    isFetching: list.isFetching || feedback.isFetching,
    hasNextPage: list.hasNextPage,
    isFetchingNextPage: list.isFetchingNextPage,
    isFetchNextPageError: list.isFetchNextPageError,
    fetchNextPage: () => void list.fetchNextPage(),
    refetch: () => Promise.all([feedback.refetch(), list.refetch()]),
  };
}
