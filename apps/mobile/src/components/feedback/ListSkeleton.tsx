import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { Divider } from '../layout/Divider';
import { Skeleton, SkeletonBlock } from './Skeleton';

interface ListSkeletonProps {
  rowCount?: number;
  thumbnailSize?: number;
  thumbnailRadius?: number;
}

/** Hairline rows of a thumbnail and three lines of text. */
export function ListSkeleton({
  rowCount = 7,
  thumbnailSize = 96,
  thumbnailRadius,
}: ListSkeletonProps): ReactElement {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <View style={styles.row}>
            <SkeletonBlock width={thumbnailSize} height={thumbnailSize} radius={thumbnailRadius} />
            <View style={styles.lines}>
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="85%" height={12} />
              <SkeletonBlock width="45%" height={12} />
            </View>
          </View>
        </Fragment>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 14 },
  lines: { flex: 1, gap: SPACING.sm },
});
