import type { Region } from 'react-native-maps';
import type { MapBounds } from '../../DeviceComponents';

// Keeps a pin on the edge of the bounds inside the view.
const REGION_PADDING_FACTOR = 1.3;
const SINGLE_POINT_DELTA_DEGREES = 0.005;
// About 30 m. Closer pins still overlap at the map's highest zoom.
const MIN_SPLITTABLE_DEGREES = 0.0003;

export function isSplittable({ south, west, north, east }: MapBounds): boolean {
  return Math.max(north - south, east - west) > MIN_SPLITTABLE_DEGREES;
}

export function toRegion(bounds: MapBounds): Region {
  const { south, west, north, east } = bounds;
  const minDelta = isSplittable(bounds) ? MIN_SPLITTABLE_DEGREES : SINGLE_POINT_DELTA_DEGREES;
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: Math.max((north - south) * REGION_PADDING_FACTOR, minDelta),
    longitudeDelta: Math.max((east - west) * REGION_PADDING_FACTOR, minDelta),
  };
}
