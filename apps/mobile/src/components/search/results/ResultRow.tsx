import type { IslandTime, SearchResult } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { RestaurantRow } from '../../restaurant/RestaurantRow';

interface ResultRowProps {
  result: SearchResult;
  statusTime: IslandTime | undefined;
  onPress: (restaurantId: string) => void;
}

export function ResultRow({ result, ...props }: ResultRowProps): ReactElement {
  const { formatName } = useFormatters();
  const { restaurant, distanceMeters, matchedDish } = result;

  return (
    <RestaurantRow
      restaurant={restaurant}
      distanceMeters={distanceMeters}
      dishName={matchedDish && formatName(matchedDish)}
      {...props}
    />
  );
}
