import { getLikePercentage } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectVoteCounts } from '../../store/votes.selectors';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function LikePercentage({ restaurantId }: { restaurantId: string }): ReactElement {
  const { t } = useTranslation();
  const percentage = useAppSelector(state => getLikePercentage(selectVoteCounts(state, restaurantId)));
  const hasVotes = percentage !== undefined;

  return (
    <View
      role="img"
      aria-label={hasVotes ? t('restaurant.likedBy', { percentage }) : t('restaurant.noVotes')}
      style={styles.row}
    >
      <Icon name="like" size={13} color={hasVotes ? 'accent' : 'textMuted'} />
      <AppText variant="captionStrong" color={hasVotes ? 'text' : 'textMuted'}>
        {hasVotes ? `${percentage}%` : '—'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
