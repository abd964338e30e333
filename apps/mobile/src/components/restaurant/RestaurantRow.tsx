import type { CatalogRestaurant, IslandTime } from '@kerasma/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { joinTextParts } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { RADII, SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Photo } from '../Photo';
import { FavouriteButton } from './FavouriteButton';
import { LikePercentage } from './LikePercentage';
import { OpenStatusText } from './OpenStatusText';

interface RestaurantRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  restaurant: CatalogRestaurant;
  distanceMeters?: number;
  /** Names the dish that a search matched. */
  dishName?: string;
  /** Shows the open status at a picked time. */
  statusTime?: IslandTime;
  /** Keep this stable, or every row renders again with its list. */
  onPress: (restaurantId: string) => void;
}

/** A row that spans the screen, margins included. */
export const RestaurantRow = memo(function RestaurantRow({
  restaurant,
  distanceMeters,
  dishName,
  statusTime,
  onPress,
  ...accessibilityProps
}: RestaurantRowProps): ReactElement {
  const { formatName, formatCuisineAndPrice, formatLocality, formatDistance } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <View>
      <Touchable onPress={() => onPress(restaurant.id)} style={styles.row} {...accessibilityProps}>
        <Photo
          url={restaurant.photoUrls[0]}
          size="thumbnail"
          style={[styles.photo, isLargeText && styles.smallPhoto]}
        />
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={1.8} style={styles.name}>
            {formatName(restaurant)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinTextParts([formatCuisineAndPrice(restaurant), formatLocality(restaurant)])}
          </AppText>
          <OpenStatusText schedule={restaurant} at={statusTime} />
          <View style={styles.facts}>
            <LikePercentage restaurantId={restaurant.id} />
            {distanceMeters !== undefined && (
              <View style={styles.fact}>
                <Icon name="locate" size={12} color="textMuted" />
                <AppText variant="caption" color="textMuted">
                  {formatDistance(distanceMeters)}
                </AppText>
              </View>
            )}
          </View>
          {!!dishName && (
            <View style={styles.fact}>
              <Icon name="restaurant" size={12} color="accent" />
              <AppText variant="caption" color="accent" numberOfLines={1} style={styles.dishName}>
                {dishName}
              </AppText>
            </View>
          )}
        </View>
      </Touchable>
      {/* A sibling of the row, because screen readers cannot reach a button inside a button. */}
      <View style={styles.favourite}>
        <FavouriteButton restaurant={restaurant} color="textMuted" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 14, paddingVertical: 14, paddingHorizontal: SCREEN_MARGIN },
  photo: { width: 96, height: 96, borderRadius: RADII.thumbnail },
  smallPhoto: { width: 56, height: 56 },
  texts: { flex: 1, gap: 3, paddingTop: SPACING.xs },
  name: { marginRight: SPACING.xxl },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: 2 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dishName: { flex: 1 },
  favourite: { position: 'absolute', top: 7, right: SPACING.xs },
});
