import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/feedback/Toast';
import { useFormatters } from '../i18n/useFormatters';
import { favouriteAdded, favouriteRemoved, type Favourite } from '../store/favourites.slice';
import { useAppDispatch } from '../store/hooks';

/** Returns a function that removes a favourite and offers Undo. */
export function useRemoveFavourite(): (favourite: Favourite) => void {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  return favourite => {
    dispatch(favouriteRemoved(favourite.restaurantId));
    showToast({
      message: t('restaurant.favouriteRemoved', { name: formatName(favourite.snapshot) }),
      action: { label: t('common.undo'), onPress: () => dispatch(favouriteAdded(favourite)) },
    });
  };
}
