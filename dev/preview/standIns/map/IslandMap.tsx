import type { MapBounds, MapProps } from '@kerasma/mobile/src/device/DeviceComponents';
import OpenLayersMap from 'ol/Map';
import type MapBrowserEvent from 'ol/MapBrowserEvent';
import { toLonLat, transformExtent } from 'ol/proj';
import OpenLayersView from 'ol/View';
import { type ReactElement, useCallback, useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { createBaseLayers } from './baseLayers';
import { ANIMATION_DURATION_MS, MapMarkers, MAX_ZOOM } from './MapMarkers';
import { MapOverlay } from './MapOverlay';

const MIN_ZOOM = 5;
const FIT_PADDING_PIXELS = [28, 36, 28, 36];

function fitBounds(map: OpenLayersMap, { west, south, east, north }: MapBounds, duration?: number): void {
  const extent = transformExtent([west, south, east, north], 'EPSG:4326', 'EPSG:3857');
  map.getView().fit(extent, { duration, padding: FIT_PADDING_PIXELS });
}

function createMap(initialBounds: MapBounds): OpenLayersMap {
  const view = new OpenLayersView({ minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM, enableRotation: false });
  const map = new OpenLayersMap({ view, controls: [] });
  // The bounds can be fitted only once the map has been laid out.
  map.on('change:size', () => {
    if (!view.isDef() && map.getSize()?.every(length => length > 0)) {
      view.setViewportSize(map.getSize());
      fitBounds(map, initialBounds);
    }
  });
  return map;
}

export function IslandMap({ ref, ...props }: MapProps): ReactElement {
  const { colorScheme, isInteractive = true, userPosition, onPress } = props;
  const [map] = useState(() => createMap(props.initialBounds));
  const attachMap = useCallback(
    (element: HTMLDivElement | null) => map.setTarget(element ?? undefined),
    [map],
  );

  useImperativeHandle(ref, () => ({ showBounds: bounds => fitBounds(map, bounds, ANIMATION_DURATION_MS) }), [
    map,
  ]);
  useEffect(() => map.setLayers(createBaseLayers(colorScheme)), [map, colorScheme]);
  useEffect(() => {
    const reportPress = (event: MapBrowserEvent): void => {
      const [lng = 0, lat = 0] = toLonLat(event.coordinate);
      onPress?.({ lat, lng });
    };
    map.on('click', reportPress);
    return () => map.un('click', reportPress);
  }, [map, onPress]);

  return (
    <View style={props.style}>
      <div
        ref={attachMap}
        className="fill island-map"
        data-testid="map"
        style={{ colorScheme }}
        inert={!isInteractive}
      />
      {userPosition && (
        <MapOverlay map={map} coordinates={userPosition}>
          <div className="user-position" />
        </MapOverlay>
      )}
      <MapMarkers {...props} map={map} />
    </View>
  );
}
