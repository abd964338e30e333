import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../../theme';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { height: 6, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
}));
