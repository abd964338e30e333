import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TEXT_VARIANTS,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({ variant = 'body', color = 'text', style, ...props }: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TEXT_VARIANTS[variant].fontSize)}
      style={[TEXT_VARIANTS[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
