import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SHADOWS, SPACING, type IconName } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> {
  segments: { value: T; label: string; icon?: IconName }[];
  value: T;
  onChange: (value: T) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<T extends string>({
  segments,
  value,
  onChange,
  style,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();

  return (
    <View role="tablist" style={[styles.track, style]}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, segment.icon && styles.withIcon, isSelected && styles.selected]}
          >
            {segment.icon && <Icon name={segment.icon} size={13} color={color} />}
            <AppText
              variant={isSelected ? 'labelStrong' : 'label'}
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.input, backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 56,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input - 3,
  },
  withIcon: { paddingHorizontal: SPACING.sm },
  selected: { backgroundColor: colors.selectedSegment, boxShadow: SHADOWS.control },
  label: { flexShrink: 1, textAlign: 'center' },
}));
