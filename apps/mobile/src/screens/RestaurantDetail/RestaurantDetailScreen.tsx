import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { selectRestaurant } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { MissingRestaurant } from './MissingRestaurant';
import { RestaurantDetailView } from './RestaurantDetailView';

export function RestaurantDetailScreen({ route }: ScreenProps<'RestaurantDetail'>): ReactElement {
  const restaurantId = route.params.restaurantId.toLowerCase();
  const restaurant = useAppSelector(state => selectRestaurant(state, restaurantId));

  if (restaurant) return <RestaurantDetailView restaurant={restaurant} />;
  return <MissingRestaurant restaurantId={restaurantId} />;
}
