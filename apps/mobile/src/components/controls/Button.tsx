import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  BUTTON_HEIGHT,
  MIN_TOUCH_SIZE,
  RADII,
  SPACING,
  useTheme,
  type ColorName,
  type IconName,
} from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accentFill', content: 'white' },
  tinted: { fill: 'accentTint', content: 'accent' },
  neutral: { fill: 'control', content: 'text' },
  danger: { fill: 'dangerFill', content: 'white' },
  dangerTinted: { fill: 'dangerTint', content: 'danger' },
  onPhoto: { fill: 'white', content: 'black' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** For buttons inside a card. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} style={styles.spinner} />}
      {icon && !isBusy && <Icon name={icon} color={content} />}
      <AppText variant={isCompact ? 'bodyStrong' : 'rowTitle'} color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, borderRadius: RADII.input },
  // As wide as the icon that it replaces, so that a row of buttons does not wrap while one is busy.
  spinner: { width: 16 },
  label: { flexShrink: 1, textAlign: 'center' },
});
