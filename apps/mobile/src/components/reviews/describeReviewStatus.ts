import type { Review } from '@kerasma/shared';
import type { TFunction } from 'i18next';

/** Tells an author why other diners cannot see their review. Returns undefined for a visible review. */
export function describeReviewStatus(
  { status, flagReason }: Review,
  t: TFunction,
): { title: string; message: string } | undefined {
  if (status === 'visible') return undefined;
  const reason = status === 'flagged' ? (flagReason ?? status) : status;
  return { title: t(`reviews.status.${reason}.title`), message: t(`reviews.status.${reason}.message`) };
}
