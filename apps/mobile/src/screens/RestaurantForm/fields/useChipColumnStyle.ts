import type { ViewStyle } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../theme';

const LARGE_TEXT_COLUMN_COUNT = 2;

/** Returns the style that lays the chips of a ChipGroup out in equal columns, fewer of them in large text. */
export function useChipColumnStyle(columnCount: number): ViewStyle {
  const shownColumnCount = useIsLargeText() ? LARGE_TEXT_COLUMN_COUNT : columnCount;
  // With the gaps, one more chip of this width does not fit on a line.
  return { flexGrow: 1, flexBasis: `${100 / (shownColumnCount + 1)}%`, paddingHorizontal: SPACING.xs };
}
