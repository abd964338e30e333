import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SHADOWS, SPACING } from '../../../theme';
import { AppText } from '../../AppText';

const BASE_DIAMETER = 33;
const DIAMETER_PER_POWER_OF_TEN = 7;

export function ClusterBubble({ markerCount }: { markerCount: number }): ReactElement {
  const styles = useStyles();
  const diameter = Math.round(BASE_DIAMETER + DIAMETER_PER_POWER_OF_TEN * Math.log10(markerCount));

  return (
    <View style={[styles.bubble, { width: diameter, height: diameter }]}>
      <AppText variant="labelStrong" color="white" maxFontSizeMultiplier={1}>
        {markerCount}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    // Leaves room for the shadow in the marker's bitmap, as MapPin does.
    margin: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.white,
    backgroundColor: colors.accentFill,
    boxShadow: SHADOWS.control,
  },
}));
