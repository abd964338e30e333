import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, RADII } from '../../theme';

/** The page's rounded top edge covers this much of the photo. */
export const PAGE_OVERLAP = RADII.card;

const PHOTO_ASPECT_RATIO = 1.3;
const MAX_PHOTO_SCREEN_FRACTION = 0.42;

interface HeroLayout {
  photoWidth: number;
  photoHeight: number;
  /** Includes the status bar. */
  headerHeight: number;
}

export function useHeroLayout(): HeroLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    photoWidth: width,
    photoHeight: Math.round(Math.min(width / PHOTO_ASPECT_RATIO, height * MAX_PHOTO_SCREEN_FRACTION)),
    headerHeight: insets.top + HEADER_HEIGHT,
  };
}
