import { useCallback } from 'react';
import { useAppNavigation } from '../navigation/routes';

/** Returns a stable function that opens a restaurant's detail screen. */
export function useOpenRestaurant(): (restaurantId: string) => void {
  const navigation = useAppNavigation();
  return useCallback(restaurantId => navigation.navigate('RestaurantDetail', { restaurantId }), [navigation]);
}
