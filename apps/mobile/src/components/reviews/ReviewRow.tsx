import type { Review } from '@kerasma/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeAge } from '../../i18n/describeAge';
import { joinTextParts } from '../../i18n/formatters';
import { selectIslandTime } from '../../store/deviceStatus.slice';
import { useAppSelector } from '../../store/hooks';
import { selectIsReviewFlagged } from '../../store/reviews.slice';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../controls/IconButton';
import { Badge } from '../feedback/Badge';
import { Avatar } from './Avatar';
import { ReviewStatusBanner } from './ReviewStatusBanner';
import { Stars } from './Stars';

interface ReviewRowProps {
  review: Review;
  onOpenMenu: (review: Review) => void;
}

export const ReviewRow = memo(function ReviewRow({ review, onOpenMenu }: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const today = useAppSelector(state => selectIslandTime(state).date);
  const isFlagged = useAppSelector(state => selectIsReviewFlagged(state, review.id));

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Avatar name={review.authorName} />
        <View style={styles.byline}>
          <View style={styles.line}>
            <AppText variant="bodyStrong" style={styles.name}>
              {review.authorName}
            </AppText>
            {review.isOwn && <Badge label={t('reviews.own')} tone="accent" />}
            {isFlagged && <Badge label={t('reviews.flagged')} />}
          </View>
          <View style={styles.line}>
            <Stars rating={review.rating} />
            <AppText variant="caption" color="textMuted">
              {joinTextParts([
                describeAge(review.createdAt, today, t),
                !!review.editedAt && t('reviews.edited'),
              ])}
            </AppText>
          </View>
        </View>
        <IconButton
          // Focus returns here when the menu closes, and must not follow a recycled row to another review.
          key={review.id}
          icon="more"
          iconSize={16}
          color="textMuted"
          label={t('reviews.menu.open', { name: review.authorName })}
          onPress={() => onOpenMenu(review)}
          style={styles.menuButton}
        />
      </View>
      <AppText style={styles.text}>{review.text}</AppText>
      <ReviewStatusBanner review={review} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  byline: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  name: { flexShrink: 1 },
  menuButton: { marginRight: -SPACING.md, marginLeft: -SPACING.sm },
  text: { lineHeight: 21 },
});
