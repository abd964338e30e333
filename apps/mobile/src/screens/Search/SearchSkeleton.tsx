import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme';

const CHIP_WIDTHS_BY_ROW = [
  ['23%', '23%', '23%', '23%'],
  ['27%', '38%', '28%'],
  ['21%', '24%', '17%', '19%'],
] as const;

export function SearchSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width={56} />
      <SkeletonBlock height={220} radius={RADII.card} />
      {CHIP_WIDTHS_BY_ROW.map((chipWidths, rowIndex) => (
        <View key={rowIndex} style={styles.group}>
          <SkeletonBlock width={56} />
          <View style={styles.chips}>
            {chipWidths.map((width, chipIndex) => (
              <SkeletonBlock key={chipIndex} width={width} height={36} radius={RADII.pill} />
            ))}
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    flexShrink: 1,
    overflow: 'hidden',
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  group: { gap: SPACING.sm, marginTop: SPACING.md },
  chips: { flexDirection: 'row', gap: SPACING.sm },
});
