import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectReviewDraft } from '../../store/reviews.slice';
import { selectViewedReviews } from '../../store/viewedReviews.slice';
import { Button } from '../controls/Button';

interface WriteReviewButtonProps {
  restaurantId: string;
  variant: 'primary' | 'tinted';
}

/** Leads to the guidelines instead when an editor removed the diner's review, which is final. */
export function WriteReviewButton({ restaurantId, variant }: WriteReviewButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownStatus = useAppSelector(state => selectViewedReviews(state, restaurantId).ownReview?.status);
  const hasDraft = useAppSelector(state => !!selectReviewDraft(state, restaurantId));

  if (ownStatus === 'removed') {
    return (
      <Button
        label={t('reviews.guidelines.title')}
        variant="tinted"
        onPress={() => navigation.navigate('ReviewGuidelines')}
      />
    );
  }
  const newReviewLabel = hasDraft ? t('reviews.continueDraft') : t('reviews.write');
  return (
    <Button
      icon="edit"
      label={ownStatus ? t('reviews.edit') : newReviewLabel}
      variant={variant}
      onPress={() => navigation.navigate('WriteReview', { restaurantId })}
    />
  );
}
