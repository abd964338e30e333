import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ReviewsSkeleton } from '../../components/reviews/ReviewsSkeleton';
import { useRestaurantReviews } from '../../components/reviews/useRestaurantReviews';
import { WriteReviewButton } from '../../components/reviews/WriteReviewButton';
import type { ScreenProps } from '../../navigation/routes';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { ReviewList } from './ReviewList';

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactElement {
  const { t } = useTranslation();
  const { restaurantId } = route.params;

  return (
    <Screen>
      <ScreenHeader title={t('reviews.title')} />
      <ReviewsBody restaurantId={restaurantId} />
      <BottomBar>
        <WriteReviewButton restaurantId={restaurantId} variant="primary" />
      </BottomBar>
    </Screen>
  );
}

function ReviewsBody({ restaurantId }: { restaurantId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useRestaurantReviews(restaurantId);
  const { content, reviewCount, error } = query;

  if (content?.reviews.length === 0 && reviewCount === 0) {
    return <EmptyState icon="review" title={t('reviews.emptyTitle')} message={t('reviews.emptyMessage')} />;
  }
  if (content) return <ReviewList {...content} query={query} />;
  if (error) return <ErrorState error={error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  return (
    <View style={styles.skeleton}>
      <ReviewsSkeleton rowCount={4} hasSummary />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', paddingTop: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
});
