import { useListFlaggedReviewsQuery, useListNewSuggestionsQuery } from '../../api/moderation.api';
import { useAppSelector } from '../../store/hooks';
import { selectIsEditor } from '../../store/session.slice';

export function useQueueCounts(): { suggestionCount: number; flaggedCount: number } {
  const skip = !useAppSelector(selectIsEditor);
  const { currentData: suggestions } = useListNewSuggestionsQuery(undefined, { skip });
  const { currentData: flaggedReviews } = useListFlaggedReviewsQuery(undefined, { skip });
  return { suggestionCount: suggestions?.length ?? 0, flaggedCount: flaggedReviews?.length ?? 0 };
}
