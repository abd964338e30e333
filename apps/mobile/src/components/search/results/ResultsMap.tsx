import type { Coordinates, IslandTime, SearchFilter, SearchResult } from '@kerasma/shared';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MapHandle, MapMarker, MapProps } from '../../../device/DeviceComponents';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { getBounds } from '../../../device/mapBounds';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useAppSelector } from '../../../store/hooks';
import { selectIslandPosition } from '../../../store/location.slice';
import { SPACING, useTheme } from '../../../theme';
import { MapPin, type MapPinVariant } from '../../restaurant/MapPin';
import { useSheet } from '../../sheets/useSheet';
import { ClusterBubble } from './ClusterBubble';
import { LocateButton } from './LocateButton';
import { MapFrame } from './MapFrame';
import { PreviewSheet } from './PreviewSheet';
import { useResultMarkers } from './useResultMarkers';

// About 1.5 km in each direction.
const POSITION_MARGIN_DEGREES = 0.015;

interface ResultsMapProps {
  /** A new filter fits the camera to the results. New results for the same filter do not move it. */
  filter: SearchFilter;
  results: SearchResult[];
  statusTime: IslandTime | undefined;
}

function renderMarker(marker: MapMarker): ReactElement {
  return <MapPin variant={marker.variant as MapPinVariant} />;
}

export function ResultsMap({ filter, results, statusTime }: ResultsMapProps): ReactElement {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { Map } = useDeviceServices().components;
  const mapRef = useRef<MapHandle>(null);
  const previewSheet = useSheet();
  const userPosition = useAppSelector(selectIslandPosition);
  // Google's terms require its logo, at the foot of the map, to stay uncovered.
  const marginBottom = useBottomInset();

  // The results are copied, so that a preview survives its restaurant leaving an "open now" search.
  const [previewResults, setPreviewResults] = useState<SearchResult[]>([]);
  const selectedId = previewSheet.isVisible ? previewResults[0]?.restaurant.id : undefined;
  const [previewTop, setPreviewTop] = useState<number>();
  const hasPinPreview = previewSheet.isVisible && previewResults.length === 1;
  const markers = useResultMarkers(results, statusTime, selectedId);
  const bounds = useMemo(() => getBounds(results.map(result => result.restaurant)), [results]);

  const fittedFilterRef = useRef(filter);
  useEffect(() => {
    if (fittedFilterRef.current !== filter) mapRef.current?.showBounds(bounds);
    fittedFilterRef.current = filter;
  }, [filter, bounds]);

  function showPreview(restaurantIds: string[]): void {
    setPreviewResults(results.filter(result => restaurantIds.includes(result.restaurant.id)));
    previewSheet.open();
  }

  function showPosition({ lat, lng }: Coordinates): void {
    const margin = POSITION_MARGIN_DEGREES;
    mapRef.current?.showBounds({
      south: lat - margin,
      west: lng - margin,
      north: lat + margin,
      east: lng + margin,
    });
  }

  const clustering: MapProps['clustering'] = {
    renderCluster: markerCount => <ClusterBubble markerCount={markerCount} />,
    getAccessibilityLabel: markerCount => t('results.map.cluster', { count: markerCount }),
    onUnsplittablePress: showPreview,
  };

  return (
    <View style={[styles.frame, { marginBottom }]}>
      <MapFrame sheetTop={hasPinPreview ? previewTop : undefined}>
        <Map
          ref={mapRef}
          initialBounds={bounds}
          markers={markers}
          renderMarker={renderMarker}
          clustering={clustering}
          colorScheme={colorScheme}
          userPosition={userPosition}
          onMarkerPress={restaurantId => showPreview([restaurantId])}
          style={styles.map}
        />
      </MapFrame>
      <LocateButton onLocated={showPosition} />
      <PreviewSheet
        controller={previewSheet}
        results={previewResults}
        statusTime={statusTime}
        onLayout={event => setPreviewTop(event.nativeEvent.layout.y)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginTop: SPACING.xs },
  map: { flex: 1 },
});
