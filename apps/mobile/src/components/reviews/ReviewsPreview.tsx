import { Fragment, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toApiFailure } from '../../api/ApiFailure';
import { useAppNavigation } from '../../navigation/routes';
import { useAppStore } from '../../store/hooks';
import { NEWEST_REVIEW_COUNT, restaurantViewed } from '../../store/viewedReviews.slice';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { TextButton } from '../controls/TextButton';
import { LoadFailureBanner } from '../feedback/LoadFailureBanner';
import { Divider } from '../layout/Divider';
import { SectionHeader } from '../layout/SectionHeader';
import { Icon } from '../Icon';
import { useReviewMenu } from './ReviewMenu';
import { ReviewRow } from './ReviewRow';
import { ReviewsSkeleton } from './ReviewsSkeleton';
import { useRestaurantReviews } from './useRestaurantReviews';
import { WriteReviewButton } from './WriteReviewButton';

export function ReviewsPreview({ restaurantId }: { restaurantId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const { content, reviewCount, error, refetch } = useRestaurantReviews(restaurantId);
  const { openMenu, menu } = useReviewMenu();

  useEffect(() => {
    const favouriteIds = Object.keys(store.getState().favourites.byRestaurantId);
    store.dispatch(restaurantViewed({ restaurantId, favouriteIds }));
  }, [store, restaurantId]);

  function describeStoredReviews(): string | undefined {
    if (content) return t('reviews.offline');
    return toApiFailure(error).kind === 'offline' ? t('reviews.notStored') : undefined;
  }

  return (
    <View>
      <SectionHeader title={t('reviews.title')}>
        {reviewCount > 0 && (
          <TextButton
            label={t('reviews.seeAll', { count: reviewCount })}
            textVariant="labelStrong"
            onPress={() => navigation.navigate('Reviews', { restaurantId })}
          />
        )}
      </SectionHeader>
      {!content && !error && <ReviewsSkeleton rowCount={NEWEST_REVIEW_COUNT} />}
      {content?.reviews.slice(0, NEWEST_REVIEW_COUNT).map((review, index) => (
        <Fragment key={review.id}>
          {index > 0 && <Divider />}
          <ReviewRow review={review} onOpenMenu={openMenu} />
        </Fragment>
      ))}
      {content?.reviews.length === 0 && <NoReviews areAllHidden={reviewCount > 0} />}
      <View style={styles.footer}>
        <LoadFailureBanner error={error} message={describeStoredReviews()} onRetry={refetch} />
        <WriteReviewButton restaurantId={restaurantId} variant="tinted" />
      </View>
      {menu}
    </View>
  );
}

function NoReviews({ areAllHidden }: { areAllHidden: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.empty}>
      <Icon name={areAllHidden ? 'userHidden' : 'review'} size={28} color="accent" />
      {!areAllHidden && (
        <AppText variant="rowTitle" style={styles.emptyText}>
          {t('reviews.emptyTitle')}
        </AppText>
      )}
      <AppText color="textMuted" style={styles.emptyText}>
        {areAllHidden ? t('reviews.allHidden') : t('reviews.emptyMessage')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, marginTop: SPACING.xs },
  empty: { alignItems: 'center', gap: 6, paddingVertical: SPACING.lg },
  emptyText: { textAlign: 'center' },
});
