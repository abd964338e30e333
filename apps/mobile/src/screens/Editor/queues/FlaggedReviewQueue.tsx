import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListFlaggedReviewsQuery } from '../../../api/moderation.api';
import { FlaggedReviewCard } from './FlaggedReviewCard';
import { Queue } from './Queue';

export function FlaggedReviewQueue(): ReactElement {
  const { t } = useTranslation();
  const query = useListFlaggedReviewsQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <Queue
      query={query}
      emptyState={{
        icon: 'flag',
        title: t('editor.flagged.empty.title'),
        message: t('editor.flagged.empty.message'),
      }}
      renderCard={review => <FlaggedReviewCard review={review} />}
    />
  );
}
