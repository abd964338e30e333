import type { SearchResult } from '@kerasma/shared';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { Photo } from '../../components/Photo';
import { FavouriteButton } from '../../components/restaurant/FavouriteButton';
import { LikePercentage } from '../../components/restaurant/LikePercentage';
import { OpenStatusText } from '../../components/restaurant/OpenStatusText';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenRestaurant } from '../../hooks/useOpenRestaurant';
import { joinTextParts } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { RADII, SPACING } from '../../theme';

export const CARD_WIDTH = 216;
export const CARD_PHOTO_HEIGHT = 144;
const LARGE_TEXT_CARD_WIDTH = 280;

export const RestaurantCard = memo(function RestaurantCard({
  restaurant,
  distanceMeters,
}: SearchResult): ReactElement {
  const { formatName, formatCuisineAndPrice, formatDistance, formatLocality } = useFormatters();
  const openRestaurant = useOpenRestaurant();
  const isLargeText = useIsLargeText();
  const location = distanceMeters === undefined ? formatLocality(restaurant) : formatDistance(distanceMeters);

  return (
    <View style={{ width: isLargeText ? LARGE_TEXT_CARD_WIDTH : CARD_WIDTH }}>
      <Touchable onPress={() => openRestaurant(restaurant.id)} style={styles.card}>
        <Photo url={restaurant.photoUrls[0]} size="card" style={styles.photo} />
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
            {formatName(restaurant)}
          </AppText>
          <LikePercentage restaurantId={restaurant.id} />
        </View>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {joinTextParts([formatCuisineAndPrice(restaurant), location])}
        </AppText>
        <OpenStatusText schedule={restaurant} />
      </Touchable>
      <View style={styles.favourite}>
        <FavouriteButton restaurant={restaurant} variant="onPhoto" diameter={32} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { gap: 3 },
  photo: { height: CARD_PHOTO_HEIGHT, marginBottom: 6, borderRadius: RADII.tile },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  favourite: { position: 'absolute', top: 2, right: 2 },
});
