import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, useTheme, type ColorName, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { fill: undefined, content: 'accent' },
  primary: { fill: 'accentFill', content: 'white' },
  tinted: { fill: 'accentTint', content: 'accent' },
  neutral: { fill: 'control', content: 'text' },
  onPhoto: { fill: 'photoButton', content: 'text' },
} satisfies Record<string, { fill?: ColorName; content: ColorName }>;

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** Of the visible circle. The touch target is always at least 44 points. */
  diameter?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  diameter = 40,
  iconSize = 18,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANTS[variant];

  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <View
        style={[styles.circle, { width: diameter, height: diameter, backgroundColor: fill && colors[fill] }]}
      >
        <Icon name={icon} size={iconSize} color={color ?? content} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
