import type { Coordinates } from '@kerasma/shared';
import type OpenLayersMap from 'ol/Map';
import Overlay from 'ol/Overlay';
import { fromLonLat } from 'ol/proj';
import { type PropsWithChildren, type ReactElement, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

type MapOverlayProps = PropsWithChildren<{ map: OpenLayersMap; coordinates: Coordinates }>;

/** Centres `children` on `coordinates`. */
export function MapOverlay({ map, coordinates, children }: MapOverlayProps): ReactElement {
  const { lat, lng } = coordinates;
  const [element] = useState(() => document.createElement('div'));

  useLayoutEffect(() => {
    const position = fromLonLat([lng, lat]);
    const overlay = new Overlay({ element, position, positioning: 'center-center', insertFirst: false });
    map.addOverlay(overlay);
    return () => void map.removeOverlay(overlay);
  }, [map, element, lat, lng]);

  return createPortal(children, element);
}
