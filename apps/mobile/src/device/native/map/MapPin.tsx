import { createContext, use } from 'react';
import type { ReactElement } from 'react';
import type { LatLng } from 'react-native-maps';
import type { MapProps } from '../../DeviceComponents';
import { SnapshotMarker } from './SnapshotMarker';

type MapPinContextValue = Pick<MapProps, 'markers' | 'renderMarker' | 'onMarkerPress' | 'colorScheme'>;

/**
 * The clustering library rebuilds its index whenever a child element changes. Pins therefore take only
 * their position as props, so that selecting one re-renders the visible pins and nothing else.
 */
export const MapPinContext = createContext<MapPinContextValue | null>(null);

export interface MapPinProps {
  markerIndex: number;
  /** The clustering library recognises a pin by this prop. */
  coordinate: LatLng;
}

export function MapPin({ markerIndex, coordinate }: MapPinProps): ReactElement | null {
  const context = use(MapPinContext);
  // After the markers change, the library renders its previous pins once more.
  const marker = context?.markers[markerIndex];
  if (!context || !marker) return null;

  return (
    <SnapshotMarker
      key={`${context.colorScheme}:${marker.variant}`}
      coordinate={coordinate}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={() => context.onMarkerPress?.(marker.id)}
    >
      {context.renderMarker(marker)}
    </SnapshotMarker>
  );
}
