import type { RatingSummary, Review } from '@kerasma/shared';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { LoadFailureBanner } from '../../components/feedback/LoadFailureBanner';
import { Divider } from '../../components/layout/Divider';
import { List } from '../../components/layout/List';
import { useReviewMenu } from '../../components/reviews/ReviewMenu';
import { ReviewRow } from '../../components/reviews/ReviewRow';
import { ReviewsSkeleton } from '../../components/reviews/ReviewsSkeleton';
import type { RestaurantReviews } from '../../components/reviews/useRestaurantReviews';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { RatingSummaryCard } from './RatingSummaryCard';

interface ReviewListProps {
  reviews: Review[];
  ratingSummary: RatingSummary;
  query: RestaurantReviews;
}

function getReviewKey(review: Review): string {
  return review.id;
}

export function ReviewList({ reviews, ratingSummary, query }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const { openMenu, menu } = useReviewMenu();
  const refreshProps = usePullToRefresh(query.refetch);
  const renderRow: ListRenderItem<Review> = useCallback(
    ({ item }) => <ReviewRow review={item} onOpenMenu={openMenu} />,
    [openMenu],
  );

  return (
    <>
      <List
        data={reviews}
        keyExtractor={getReviewKey}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.header}>
            {!query.isFetchNextPageError && (
              <LoadFailureBanner error={query.error} message={t('reviews.offline')} onRetry={query.refetch} />
            )}
            <RatingSummaryCard summary={ratingSummary} />
          </View>
        }
        ListEmptyComponent={
          <AppText color="textMuted" style={styles.allHidden}>
            {t('reviews.allHidden')}
          </AppText>
        }
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={query.hasNextPage && !query.error ? query.fetchNextPage : undefined}
        onEndReachedThreshold={1}
        contentContainerStyle={styles.content}
        {...refreshProps}
      />
      {menu}
    </>
  );
}

function NextPageFooter({ query }: { query: RestaurantReviews }): ReactElement | null {
  const { t } = useTranslation();

  if (query.isFetchingNextPage) return <ReviewsSkeleton rowCount={1} />;
  if (query.isFetchNextPageError)
    return <LoadFailureBanner error={query.error} onRetry={query.fetchNextPage} />;
  if (!query.hasNextPage) return null;
  return <Button label={t('reviews.showMore')} variant="neutral" isCompact onPress={query.fetchNextPage} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingVertical: SPACING.sm },
  allHidden: { paddingVertical: SPACING.xl, textAlign: 'center' },
});
