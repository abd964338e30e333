import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useBottomInset } from '../../../hooks/useBottomInset';

/** Between the point that was pressed and the sheet. It exceeds the radius of the selected pin. */
const PIN_CLEARANCE = 52;
const SHIFT_DURATION_MS = 240;

interface MapFrameProps {
  /** The top edge of the sheet that covers the map, in window coordinates. */
  sheetTop: number | undefined;
  children: ReactNode;
}

/** Shifts the map up while a sheet would cover the pin that was last pressed. The camera does not move. */
export function MapFrame({ sheetTop, children }: MapFrameProps): ReactElement {
  const mapBottom = useWindowDimensions().height - useBottomInset();
  const pressYRef = useRef(0);
  const translateY = useSharedValue(0);
  const shiftStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => {
    const lowestVisibleY = Math.min(pressYRef.current + PIN_CLEARANCE, mapBottom);
    const overlap = sheetTop === undefined ? 0 : Math.max(0, lowestVisibleY - sheetTop);
    translateY.set(withTiming(-overlap, { duration: SHIFT_DURATION_MS }));
  }, [sheetTop, mapBottom, translateY]);

  /** Returns false, so that the map still receives the touch. */
  function recordPress({ nativeEvent }: GestureResponderEvent): boolean {
    pressYRef.current = nativeEvent.pageY;
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={recordPress} style={styles.frame}>
      <Animated.View style={[StyleSheet.absoluteFill, shiftStyle]}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
