import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII, SHADOWS, SPACING } from '../../theme';
import { Icon } from '../Icon';

export type MapPinVariant = 'open' | 'closed' | 'selected';

export function MapPin({ variant }: { variant: MapPinVariant }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles[variant]]}>
      <Icon name="restaurant" size={variant === 'selected' ? 18 : 12} color="white" />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pin: {
    // Google Maps draws a marker into a bitmap of the view's size, which would crop the shadow.
    margin: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
    borderColor: colors.white,
    boxShadow: SHADOWS.control,
  },
  open: { width: 32, height: 32, backgroundColor: colors.accentFill },
  closed: { width: 28, height: 28, backgroundColor: colors.closedPin },
  selected: { width: 46, height: 46, backgroundColor: colors.black },
}));
