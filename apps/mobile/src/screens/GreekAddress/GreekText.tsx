import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { SCREEN_MARGIN } from '../../theme';
import { getFittingFontSize, LINE_HEIGHT_EM } from './getFittingFontSize';

export interface TextLimits {
  /** Of the screen's height. */
  screenFraction: number;
  maxFontSize: number;
}

interface GreekTextProps extends Pick<ComponentProps<typeof AppText>, 'variant' | 'color' | 'role'> {
  text: string;
  limits: TextLimits;
}

/** Greek text as large as `limits` allow, which therefore ignores the system's text size. */
export function GreekText({ text, limits, ...props }: GreekTextProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const fontSize = getFittingFontSize(text, {
    width: width - 2 * SCREEN_MARGIN,
    height: height * limits.screenFraction,
    maxFontSize: limits.maxFontSize,
  });

  return (
    <AppText
      allowFontScaling={false}
      accessibilityLanguage="el"
      style={{ fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_EM) }}
      {...props}
    >
      {text}
    </AppText>
  );
}
