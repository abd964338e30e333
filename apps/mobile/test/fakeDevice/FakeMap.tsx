import type { Coordinates } from '@kerasma/shared';
import { useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import type { MapBounds, MapMarker, MapProps } from '../../src/device/DeviceComponents';
import { HERAKLION_CENTRE } from './sensors';

export interface FakeMapState {
  /** The coordinates that a press on the map's background reports. */
  pressCoordinates: Coordinates;
  /** The arguments of every `showBounds` call. */
  shownBounds: MapBounds[];
}

export function createFakeMapState(): FakeMapState {
  return { pressCoordinates: HERAKLION_CENTRE, shownBounds: [] };
}

function groupByPosition(markers: MapMarker[]): MapMarker[][] {
  const groups = new Map<string, MapMarker[]>();
  for (const marker of markers) {
    const key = `${marker.lat},${marker.lng}`;
    groups.set(key, [...(groups.get(key) ?? []), marker]);
  }
  return [...groups.values()];
}

/** A fully zoomed-in map: only markers with equal coordinates form a cluster, which cannot split. */
export function FakeMap({ state, ref, markers, clustering, ...props }: MapProps & { state: FakeMapState }) {
  useImperativeHandle(ref, () => ({ showBounds: bounds => void state.shownBounds.push(bounds) }), [state]);

  function renderGroup(group: MapMarker[]) {
    if (clustering && group.length > 1) {
      const markerIds = group.map(marker => marker.id);
      return (
        <Pressable
          key={markerIds.join()}
          testID="map-cluster"
          role="button"
          aria-label={clustering.getAccessibilityLabel(group.length)}
          onPress={() => clustering.onUnsplittablePress(markerIds)}
        >
          {clustering.renderCluster(group.length)}
        </Pressable>
      );
    }
    return group.map(marker => (
      <Pressable
        key={marker.id}
        testID="map-marker"
        role="button"
        aria-label={marker.accessibilityLabel}
        onPress={() => props.onMarkerPress?.(marker.id)}
      >
        {props.renderMarker(marker)}
      </Pressable>
    ));
  }

  return (
    <View testID="map" pointerEvents={props.isInteractive === false ? 'none' : 'auto'} style={props.style}>
      <Pressable testID="map-background" onPress={() => props.onPress?.(state.pressCoordinates)} />
      {props.userPosition && <View testID="map-user-position" />}
      {groupByPosition(markers).flatMap(renderGroup)}
    </View>
  );
}
