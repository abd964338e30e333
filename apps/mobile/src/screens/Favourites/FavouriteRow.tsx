import { getDistanceMeters } from '@kerasma/shared';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { Icon } from '../../components/Icon';
import { RestaurantRow } from '../../components/restaurant/RestaurantRow';
import { useOpenRestaurant } from '../../hooks/useOpenRestaurant';
import { useRemoveFavourite } from '../../hooks/useRemoveFavourite';
import { selectRestaurant } from '../../store/catalog/catalog.selectors';
import type { Favourite } from '../../store/favourites.slice';
import { useAppSelector } from '../../store/hooks';
import { selectIslandPosition } from '../../store/location.slice';
import { createThemedStyles, MAX_BAR_FONT_SCALE, SPACING } from '../../theme';
import { SnapshotRow } from './SnapshotRow';

export const FavouriteRow = memo(function FavouriteRow({
  favourite,
}: {
  favourite: Favourite;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const openRestaurant = useOpenRestaurant();
  const removeFavourite = useRemoveFavourite();
  const restaurant = useAppSelector(state => selectRestaurant(state, favourite.restaurantId));
  const position = useAppSelector(selectIslandPosition);
  const handleRemove = (): void => removeFavourite(favourite);
  const isSwiped = useRef(false);

  // The row moves with the pointer, so the end of a swipe can also arrive as a press.
  function handlePress(restaurantId: string): void {
    if (!isSwiped.current) openRestaurant(restaurantId);
  }

  // Screen readers get the row's own action in place of this button, which is covered until a swipe.
  const renderRemoveButton = (): ReactElement => (
    <Touchable aria-hidden tabIndex={-1} onPress={handleRemove} style={styles.removeButton}>
      <Icon name="trash" size={18} color="white" />
      <AppText variant="captionStrong" color="white" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {t('common.remove')}
      </AppText>
    </Touchable>
  );

  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
      onSwipeableClose={() => (isSwiped.current = false)}
      renderRightActions={renderRemoveButton}
      childrenContainerStyle={styles.row}
    >
      {restaurant ? (
        <RestaurantRow
          restaurant={restaurant}
          distanceMeters={position && getDistanceMeters(position, restaurant)}
          onPress={handlePress}
          accessibilityActions={[{ name: 'remove', label: t('common.remove') }]}
          onAccessibilityAction={handleRemove}
        />
      ) : (
        <SnapshotRow favourite={favourite} onRemove={handleRemove} />
      )}
    </Swipeable>
  );
});

const useStyles = createThemedStyles(colors => ({
  row: { backgroundColor: colors.background },
  removeButton: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.dangerFill,
  },
}));
