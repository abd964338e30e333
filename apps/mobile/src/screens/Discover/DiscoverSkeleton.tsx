import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme';
import { CARD_PHOTO_HEIGHT, CARD_WIDTH } from './RestaurantCard';

export function DiscoverSkeleton(): ReactElement {
  const card = (
    <View style={styles.card}>
      <SkeletonBlock height={CARD_PHOTO_HEIGHT} radius={RADII.tile} />
      <SkeletonBlock width="60%" />
      <SkeletonBlock width="80%" height={12} />
      <SkeletonBlock width="50%" height={12} />
    </View>
  );

  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={140} height={20} />
      <View style={styles.cards}>
        {card}
        {card}
      </View>
      <SkeletonBlock width={170} height={20} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md, paddingVertical: SPACING.xl, paddingLeft: SCREEN_MARGIN, overflow: 'hidden' },
  cards: { flexDirection: 'row', gap: SPACING.md, marginBottom: SPACING.md },
  card: { width: CARD_WIDTH, gap: SPACING.sm },
});
