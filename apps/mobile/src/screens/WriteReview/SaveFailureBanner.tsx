import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { hasErrorCode, toApiFailure } from '../../api/ApiFailure';
import { useGetRestaurantFeedbackQuery } from '../../api/reviews.api';
import { Banner } from '../../components/feedback/Banner';
import { FailureBanner } from '../../components/feedback/FailureBanner';

export function SaveFailureBanner({
  restaurantId,
  error,
}: {
  restaurantId: string;
  error: unknown;
}): ReactElement | null {
  const { t } = useTranslation();
  // A failed save fetches this again, which tells the two causes of `reviewExists` apart.
  const feedback = useGetRestaurantFeedbackQuery(restaurantId);
  // Above the keyboard, the banner would cover the focused field.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);

  if (!error || isKeyboardVisible) return null;

  if (toApiFailure(error).kind !== 'refused') {
    return <FailureBanner error={error} message={t('reviews.form.draftKept')} />;
  }
  if (!hasErrorCode(error, 'reviewExists') || feedback.isError) return <FailureBanner error={error} />;
  if (feedback.isFetching) return null;

  const ownReview = feedback.data?.ownReview;
  return ownReview && ownReview.status !== 'removed' ? (
    <Banner
      icon="info"
      tone="accent"
      title={t('reviews.form.existsTitle')}
      message={t('reviews.form.existsMessage')}
    />
  ) : (
    <Banner
      icon="block"
      tone="danger"
      title={t('reviews.status.removed.title')}
      message={t('reviews.form.removedMessage')}
    />
  );
}
