import type { MapMarker, MapProps } from '@kerasma/mobile/src/device/DeviceComponents';
import type OpenLayersMap from 'ol/Map';
import { fromLonLat, transformExtent } from 'ol/proj';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import Supercluster from 'supercluster';
import { MapOverlay } from './MapOverlay';

export const MAX_ZOOM = 18;
export const ANIMATION_DURATION_MS = 300;
const CLUSTER_RADIUS_PIXELS = 52;
const TILE_SIZE_PIXELS = 256;

interface Viewport {
  bounds: [number, number, number, number];
  zoom: number;
}

function useViewport(map: OpenLayersMap): Viewport | undefined {
  const [viewport, setViewport] = useState<Viewport>();
  useEffect(() => {
    const updateViewport = (): void => {
      const view = map.getView();
      const [west = 0, south = 0, east = 0, north = 0] = transformExtent(
        view.calculateExtent(),
        'EPSG:3857',
        'EPSG:4326',
      );
      setViewport({ bounds: [west, south, east, north], zoom: Math.round(view.getZoom() ?? 0) });
    };
    if (map.getView().isDef()) updateViewport();
    map.on('moveend', updateViewport);
    return () => map.un('moveend', updateViewport);
  }, [map]);
  return viewport;
}

function createClusterIndex(markers: MapMarker[], isClustered: boolean): Supercluster<MapMarker, object> {
  return new Supercluster<MapMarker, object>({
    radius: CLUSTER_RADIUS_PIXELS,
    extent: TILE_SIZE_PIXELS,
    maxZoom: MAX_ZOOM,
    minPoints: isClustered ? 2 : Infinity,
  }).load(
    markers.map(marker => ({
      type: 'Feature',
      properties: marker,
      geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
    })),
  );
}

/** Draws the pins and cluster bubbles inside the viewport. */
export function MapMarkers({
  map,
  markers,
  clustering,
  renderMarker,
  onMarkerPress,
}: MapProps & { map: OpenLayersMap }): ReactElement[] {
  const viewport = useViewport(map);
  const isClustered = clustering !== undefined;
  const clusterIndex = useMemo(() => createClusterIndex(markers, isClustered), [markers, isClustered]);

  function expandCluster(clusterId: number, center: number[]): void {
    const zoom = clusterIndex.getClusterExpansionZoom(clusterId);
    if (zoom > MAX_ZOOM) {
      clustering?.onUnsplittablePress(
        clusterIndex.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.id),
      );
    } else {
      map.getView().animate({ center: fromLonLat(center), zoom, duration: ANIMATION_DURATION_MS });
    }
  }

  if (!viewport) return [];
  return clusterIndex.getClusters(viewport.bounds, viewport.zoom).map(({ properties, geometry }) => {
    if ('cluster' in properties) {
      const [lng = 0, lat = 0] = geometry.coordinates;
      return (
        <MapOverlay key={properties.cluster_id} map={map} coordinates={{ lat, lng }}>
          <button
            className="map-marker"
            aria-label={clustering?.getAccessibilityLabel(properties.point_count)}
            onClick={() => expandCluster(properties.cluster_id, geometry.coordinates)}
          >
            {clustering?.renderCluster(properties.point_count)}
          </button>
        </MapOverlay>
      );
    }
    return (
      <MapOverlay key={properties.id} map={map} coordinates={properties}>
        <button
          className="map-marker"
          aria-label={properties.accessibilityLabel}
          onClick={() => onMarkerPress?.(properties.id)}
        >
          {renderMarker(properties)}
        </button>
      </MapOverlay>
    );
  });
}
