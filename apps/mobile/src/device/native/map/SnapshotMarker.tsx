import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { LatLng } from 'react-native-maps';

const DRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface SnapshotMarkerProps {
  coordinate: LatLng;
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactElement;
}

/**
 * Google Maps shows a marker's view as a bitmap, and redraws it on every frame while it tracks changes.
 * This marker stops tracking once it is drawn. Change its `key` to draw it again.
 */
export function SnapshotMarker({ children, ...markerProps }: SnapshotMarkerProps): ReactElement {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Marker {...markerProps} anchor={CENTER_ANCHOR} tracksViewChanges={!isDrawn} stopPropagation>
      {/* Android sizes the bitmap by the first child, which view flattening would remove. */}
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
