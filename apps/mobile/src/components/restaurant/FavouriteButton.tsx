import type { CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useRemoveFavourite } from '../../hooks/useRemoveFavourite';
import { useFormatters } from '../../i18n/useFormatters';
import { createFavourite, favouriteAdded, selectFavourite } from '../../store/favourites.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IconButton, type IconButtonProps } from '../controls/IconButton';

interface FavouriteButtonProps extends Pick<IconButtonProps, 'variant' | 'color' | 'diameter' | 'style'> {
  restaurant: CatalogRestaurant;
}

export function FavouriteButton({ restaurant, color, ...props }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDeviceServices();
  const dispatch = useAppDispatch();
  const removeFavourite = useRemoveFavourite();
  const favourite = useAppSelector(state => selectFavourite(state, restaurant.id));
  const name = useFormatters().formatName(restaurant);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function addFavourite(): void {
    dispatch(favouriteAdded(createFavourite(restaurant, new Date().toISOString())));
    haptics.trigger('selection');
    scale.set(withSequence(withTiming(1.2, { duration: 110 }), withTiming(1, { duration: 160 })));
  }

  return (
    <Animated.View style={scaleStyle}>
      <IconButton
        icon={favourite ? 'heart' : 'heartOutline'}
        label={t(favourite ? 'restaurant.removeFavourite' : 'restaurant.addFavourite', { name })}
        color={favourite ? 'danger' : color}
        onPress={favourite ? () => removeFavourite(favourite) : addFavourite}
        {...props}
      />
    </Animated.View>
  );
}
