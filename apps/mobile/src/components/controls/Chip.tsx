import type { ReactElement } from 'react';
import { createThemedStyles, RADII, SPACING, type IconName } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  /** Adds a cross after the label. */
  isRemovable?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({
  label,
  isSelected = false,
  isRemovable = false,
  icon,
  role = 'checkbox',
  style,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={SPACING.xs}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText variant={isSelected ? 'labelStrong' : 'label'} color={color} style={styles.label}>
        {label}
      </AppText>
      {isRemovable && <Icon name="close" size={11} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.pill,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
