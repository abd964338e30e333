import { useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Renders again only when `scrollY` crosses `thresholdY`. */
export function useIsScrolledPast(scrollY: SharedValue<number>, thresholdY: number): boolean {
  const [isScrolledPast, setIsScrolledPast] = useState(false);
  useAnimatedReaction(
    () => scrollY.get() >= thresholdY,
    (isPast, wasPast) => {
      if (isPast !== wasPast) scheduleOnRN(setIsScrolledPast, isPast);
    },
  );
  return isScrolledPast;
}
