import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../theme';

interface PhotoScrimProps {
  edge: 'top' | 'bottom';
  height: DimensionValue;
  opacity?: number;
}

/** Darkens one edge of a photo, so that white text is legible on any picture. */
export function PhotoScrim({ edge, height, opacity = 0.75 }: PhotoScrimProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const isTop = edge === 'top';

  return (
    <View aria-hidden style={[styles.scrim, { height, [edge]: 0 }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" x2="0" y1={isTop ? '0' : '1'} y2={isTop ? '1' : '0'}>
            <Stop offset="0" stopColor={colors.black} stopOpacity={opacity} />
            <Stop offset="0.5" stopColor={colors.black} stopOpacity={opacity * 0.65} />
            <Stop offset="1" stopColor={colors.black} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
