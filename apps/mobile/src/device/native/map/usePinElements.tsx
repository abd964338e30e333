import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import type { MapMarker } from '../../DeviceComponents';
import { MapPin } from './MapPin';

function haveSamePositions(first: MapMarker[], second: MapMarker[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ id, lat, lng }, index) => {
      const other = second[index];
      return id === other?.id && lat === other.lat && lng === other.lng;
    })
  );
}

/** Returns the same array until a marker is added, removed or moved. */
export function usePinElements(markers: MapMarker[]): ReactElement[] {
  const [indexedMarkers, setIndexedMarkers] = useState(markers);
  if (!haveSamePositions(indexedMarkers, markers)) setIndexedMarkers(markers);

  return useMemo(
    () =>
      indexedMarkers.map(({ id, lat, lng }, index) => (
        <MapPin key={id} markerIndex={index} coordinate={{ latitude: lat, longitude: lng }} />
      )),
    [indexedMarkers],
  );
}
