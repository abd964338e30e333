import { getDistanceMeters, type Coordinates } from '@kerasma/shared';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';
import { selectIslandPosition } from '../../store/location.slice';

/** Returns "850 m", or undefined unless the diner is known to be on the island. */
export function useDistanceText(destination: Coordinates): string | undefined {
  const { formatDistance } = useFormatters();
  const position = useAppSelector(selectIslandPosition);
  return position && formatDistance(getDistanceMeters(position, destination));
}
