import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN, SPACING } from '../../../theme';
import { AppText } from '../../AppText';
import { ListSkeleton } from '../../feedback/ListSkeleton';
import { SkeletonBlock } from '../../feedback/Skeleton';

/** `message` says what the screen is waiting for. */
export function ResultsSkeleton({ message }: { message?: string }): ReactElement {
  return (
    <>
      <View style={styles.toolbar}>
        {message ? (
          <AppText aria-live="polite" variant="label" color="textMuted" style={styles.message}>
            {message}
          </AppText>
        ) : (
          <SkeletonBlock width={110} />
        )}
        <SkeletonBlock width={148} height={40} radius={RADII.input} />
      </View>
      <ListSkeleton />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  message: { flexShrink: 1 },
});
