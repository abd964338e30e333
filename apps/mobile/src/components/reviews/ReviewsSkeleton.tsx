import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../theme';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton';
import { AVATAR_SIZE } from './Avatar';

const SUMMARY_HEIGHT = 128;

export function ReviewsSkeleton({
  rowCount,
  hasSummary,
}: {
  rowCount: number;
  hasSummary?: boolean;
}): ReactElement {
  return (
    <Skeleton>
      {hasSummary && <SkeletonBlock height={SUMMARY_HEIGHT} radius={RADII.card} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.header}>
            <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={RADII.pill} />
            <View style={styles.byline}>
              <SkeletonBlock width={90} />
              <SkeletonBlock width={150} height={12} />
            </View>
          </View>
          <SkeletonBlock />
          <SkeletonBlock width="60%" />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: SPACING.xs },
  byline: { gap: 6 },
});
