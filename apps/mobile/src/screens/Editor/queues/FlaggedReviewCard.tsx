import type { FlaggedReview } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useBlockAuthorMutation,
  useRemoveReviewMutation,
  useRestoreReviewMutation,
} from '../../../api/moderation.api';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { ButtonRow } from '../../../components/controls/ButtonRow';
import { useShowToast } from '../../../components/feedback/Toast';
import { Stars } from '../../../components/reviews/Stars';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { useShowFailure } from '../../../hooks/useShowFailure';
import { SPACING } from '../../../theme';
import { QueueCard } from './QueueCard';

type Removal = 'reviewOnly' | 'reviewAndAuthor';

export function FlaggedReviewCard({ review }: { review: FlaggedReview }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showFailure = useShowFailure();
  const removalSheet = useSheet();
  const [restoreReview, { isLoading: isRestoring }] = useRestoreReviewMutation();
  const [removeReview, removal] = useRemoveReviewMutation();
  const [blockAuthor, blocking] = useBlockAuthorMutation();
  const isRemoving = removal.isLoading || blocking.isLoading;
  const name = review.authorName;
  const reason = review.flagReason
    ? t(`editor.flagged.reasons.${review.flagReason}`)
    : t('editor.flagged.flagCount', { count: review.flagCount });

  async function sendRestoration(): Promise<void> {
    await restoreReview(review.id).unwrap();
    showToast({ message: t('editor.flagged.restored') });
  }

  async function sendRemoval(scope: Removal): Promise<void> {
    const blocksAuthor = scope === 'reviewAndAuthor';
    // The block goes first, so that the card is still there for a retry if either request fails.
    if (blocksAuthor) await blockAuthor(review.authorId).unwrap();
    await removeReview(review.id).unwrap();
    showToast({
      message: blocksAuthor ? t('editor.flagged.removedAndBlocked', { name }) : t('editor.flagged.removed'),
    });
  }

  return (
    <QueueCard
      badge={{ label: reason, tone: 'danger' }}
      title={review.restaurantName}
      subtitle={
        <View style={styles.author}>
          <Stars rating={review.rating} />
          <AppText variant="caption" color="textMuted">
            {name}
          </AppText>
        </View>
      }
      createdAt={review.createdAt}
    >
      <AppText selectable>{review.text}</AppText>
      <ButtonRow>
        <Button
          label={t('editor.flagged.restore')}
          variant="neutral"
          isCompact
          isBusy={isRestoring}
          disabled={isRemoving}
          onPress={() => void sendRestoration().catch(showFailure)}
        />
        <Button
          label={t('common.remove')}
          variant="dangerTinted"
          icon="trash"
          isCompact
          isBusy={isRemoving}
          disabled={isRestoring}
          onPress={removalSheet.open}
        />
      </ButtonRow>
      <OptionSheet<Removal>
        controller={removalSheet}
        title={t('editor.flagged.removeTitle')}
        options={[
          {
            value: 'reviewOnly',
            icon: 'trash',
            label: t('editor.flagged.remove'),
            description: t('editor.flagged.removeDescription'),
            isDestructive: true,
          },
          {
            value: 'reviewAndAuthor',
            icon: 'block',
            label: t('editor.flagged.removeAndBlock'),
            description: t('editor.flagged.removeAndBlockDescription', { name }),
            isDestructive: true,
          },
        ]}
        onSelect={scope => void sendRemoval(scope).catch(showFailure)}
      />
    </QueueCard>
  );
}

const styles = StyleSheet.create({
  author: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
