import { getLocalizedText, type CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/controls/IconButton';
import { ListRow } from '../../../components/controls/ListRow';
import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { MapPin } from '../../../components/restaurant/MapPin';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { useFormatters } from '../../../i18n/useFormatters';
import { useLanguage } from '../../../i18n/useLanguage';
import { useAppNavigation } from '../../../navigation/routes';
import { RADII, SPACING, useTheme } from '../../../theme';
import { useDistanceText } from '../useDistanceText';

/** About 700 m north and south of the restaurant. */
const MAP_RADIUS_DEGREES = 0.006;

interface LocationCardProps {
  restaurant: CatalogRestaurant;
  isPreview: boolean;
}

export function LocationCard({ restaurant, isPreview }: LocationCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatName, formatLocality } = useFormatters();
  const { openDirections } = useExternalLinks();
  const distance = useDistanceText(restaurant);
  const address = getLocalizedText(useLanguage(), restaurant.address, restaurant.addressGreek);

  return (
    <Card style={styles.card}>
      <LocationMap restaurant={restaurant} />
      <View style={styles.body}>
        <View style={styles.addressRow}>
          <View style={styles.address}>
            <AppText selectable>{address || formatLocality(restaurant)}</AppText>
            {!!distance && (
              <AppText variant="caption" color="textMuted">
                {t('detail.straightLine', { distance })}
              </AppText>
            )}
          </View>
          <IconButton
            icon="directions"
            iconSize={22}
            label={t('detail.directionsTo', { name: formatName(restaurant) })}
            onPress={() => openDirections(restaurant)}
            style={styles.directions}
          />
        </View>
        {!isPreview && (
          <>
            <Divider />
            <ListRow
              icon="taxi"
              label={t('detail.showInGreek')}
              onPress={() => navigation.navigate('GreekAddress', { restaurantId: restaurant.id })}
            />
          </>
        )}
      </View>
    </Card>
  );
}

function LocationMap({
  restaurant: { id, name, lat, lng },
}: {
  restaurant: CatalogRestaurant;
}): ReactElement {
  const { Map } = useDeviceServices().components;
  const { colorScheme } = useTheme();

  return (
    <View aria-hidden style={styles.map}>
      <Map
        // `initialBounds` is read once, and a sync can move the restaurant.
        key={`${lat},${lng}`}
        isInteractive={false}
        colorScheme={colorScheme}
        initialBounds={{
          south: lat - MAP_RADIUS_DEGREES,
          west: lng - MAP_RADIUS_DEGREES,
          north: lat + MAP_RADIUS_DEGREES,
          east: lng + MAP_RADIUS_DEGREES,
        }}
        markers={[{ id, lat, lng, accessibilityLabel: name, variant: 'open' }]}
        renderMarker={() => <MapPin variant="open" />}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  map: {
    height: 132,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
  body: { paddingHorizontal: 14 },
  addressRow: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  address: { flex: 1, gap: 2 },
  directions: { marginRight: -SPACING.sm },
});
