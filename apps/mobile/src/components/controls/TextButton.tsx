import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING, type ColorName, type IconName, type TextVariant } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  color?: ColorName;
  textVariant?: TextVariant;
}

export function TextButton({
  label,
  icon,
  color = 'accent',
  textVariant = 'bodyStrong',
  style,
  ...props
}: TextButtonProps): ReactElement {
  return (
    <Touchable hitSlop={{ left: SPACING.md, right: SPACING.md }} style={[styles.button, style]} {...props}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant={textVariant} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
