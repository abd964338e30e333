import type { Review } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../feedback/Banner';
import { describeReviewStatus } from './describeReviewStatus';

/** Renders nothing for a visible review. */
export function ReviewStatusBanner({ review }: { review: Review }): ReactElement | null {
  const { t } = useTranslation();
  const description = describeReviewStatus(review, t);
  if (!description) return null;

  const isRemoved = review.status === 'removed';
  return (
    <Banner
      icon={isRemoved ? 'block' : 'hourglass'}
      tone={isRemoved ? 'danger' : 'warning'}
      {...description}
    />
  );
}
