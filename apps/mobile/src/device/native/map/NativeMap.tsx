import { useImperativeHandle, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import { PROVIDER_GOOGLE } from 'react-native-maps';
import type MapView from 'react-native-maps';
import type { MapPressEvent } from 'react-native-maps';
import type { MapBounds, MapProps } from '../../DeviceComponents';
import { getBounds } from '../../mapBounds';
import { hasMapsApiKey } from '../buildSettings';
import { MapPinContext } from './MapPin';
import type { MapPinProps } from './MapPin';
import { isSplittable, toRegion } from './mapRegion';
import { MAP_PALETTES, MAP_STYLES } from './mapStyles';
import { SnapshotMarker } from './SnapshotMarker';
import { usePinElements } from './usePinElements';

const CLUSTER_RADIUS = 44;
const CAMERA_ANIMATION_MS = 350;

// The library types its clusters and its supercluster index as `any`.
interface Cluster {
  id: number;
  geometry: { coordinates: [longitude: number, latitude: number] };
  properties: { point_count: number };
}

interface ClusterIndex {
  getLeaves(clusterId: number, limit: number): { properties: MapPinProps }[];
}

export function NativeMap({
  ref,
  initialBounds,
  markers,
  renderMarker,
  clustering,
  colorScheme,
  isInteractive = true,
  userPosition,
  onMarkerPress,
  onPress,
  style,
}: MapProps): ReactElement {
  const mapRef = useRef<ClusteredMapView & MapView>(null);
  const clusterIndexRef = useRef<ClusterIndex>(null);
  const isMapReadyRef = useRef(false);
  const pendingBoundsRef = useRef<MapBounds>(null);
  const pinElements = usePinElements(markers);

  useImperativeHandle(ref, () => ({ showBounds }));

  function showBounds(bounds: MapBounds): void {
    // The native map drops a camera command that arrives before it is ready.
    if (isMapReadyRef.current) mapRef.current?.animateToRegion(toRegion(bounds), CAMERA_ANIMATION_MS);
    else pendingBoundsRef.current = bounds;
  }

  function handleMapReady(): void {
    isMapReadyRef.current = true;
    if (pendingBoundsRef.current) showBounds(pendingBoundsRef.current);
    pendingBoundsRef.current = null;
  }

  function handleMapPress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  function handleClusterPress(clusterId: number): void {
    const leaves = clusterIndexRef.current?.getLeaves(clusterId, Infinity) ?? [];
    const members = leaves.flatMap(leaf => markers[leaf.properties.markerIndex] ?? []);
    const bounds = getBounds(members);
    if (isSplittable(bounds)) showBounds(bounds);
    else clustering?.onUnsplittablePress(members.map(member => member.id));
  }

  function renderClusterMarker({ id, geometry, properties }: Cluster): ReactElement | null {
    if (!clustering) return null;
    const [longitude, latitude] = geometry.coordinates;
    return (
      <SnapshotMarker
        key={`${colorScheme}:${id}:${properties.point_count}`}
        coordinate={{ latitude, longitude }}
        accessibilityLabel={clustering.getAccessibilityLabel(properties.point_count)}
        onPress={() => handleClusterPress(id)}
      >
        {clustering.renderCluster(properties.point_count)}
      </SnapshotMarker>
    );
  }

  return (
    <View
      style={[{ backgroundColor: MAP_PALETTES[colorScheme].land }, style]}
      pointerEvents={isInteractive ? 'auto' : 'none'}
    >
      {/* The Google Maps SDK throws when it creates a map without a key. */}
      {hasMapsApiKey() && (
        <MapPinContext value={{ markers, renderMarker, onMarkerPress, colorScheme }}>
          <ClusteredMapView
            ref={mapRef}
            superClusterRef={clusterIndexRef}
            provider={PROVIDER_GOOGLE}
            style={StyleSheet.absoluteFill}
            initialRegion={toRegion(initialBounds)}
            customMapStyle={MAP_STYLES[colorScheme]}
            userInterfaceStyle={colorScheme}
            showsUserLocation={userPosition !== undefined}
            showsMyLocationButton={false}
            scrollEnabled={isInteractive}
            zoomEnabled={isInteractive}
            rotateEnabled={false}
            pitchEnabled={false}
            toolbarEnabled={false}
            moveOnMarkerPress={false}
            clusteringEnabled={clustering !== undefined}
            radius={CLUSTER_RADIUS}
            renderCluster={renderClusterMarker}
            spiralEnabled={false}
            // The library's layout animation crashes iOS during a zoom.
            animationEnabled={false}
            onMapReady={handleMapReady}
            onPress={handleMapPress}
          >
            {pinElements}
          </ClusteredMapView>
        </MapPinContext>
      )}
    </View>
  );
}
