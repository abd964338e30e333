import type { Coordinates, Language } from '@kerasma/shared';
import type { ComponentType, ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

export interface MapBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapMarker extends Coordinates {
  id: string;
  accessibilityLabel: string;
  /** The adapter redraws the marker only when this value changes. */
  variant: string;
}

export interface MapHandle {
  showBounds(bounds: MapBounds): void;
}

/** The app draws pins and cluster bubbles; the adapter centres them on their coordinates. */
export interface MapProps {
  ref?: Ref<MapHandle>;
  initialBounds: MapBounds;
  markers: MapMarker[];
  renderMarker: (marker: MapMarker) => ReactElement;
  /** Markers are clustered only when this is set. A press on a cluster zooms in to its members. */
  clustering?: {
    renderCluster: (markerCount: number) => ReactElement;
    getAccessibilityLabel: (markerCount: number) => string;
    /** Called in place of zooming when the members of the cluster are too close to split. */
    onUnsplittablePress: (markerIds: string[]) => void;
  };
  colorScheme: ColorScheme;
  /** When false, the map is a still picture that ignores touches. Defaults to true. */
  isInteractive?: boolean;
  userPosition?: Coordinates;
  onMarkerPress?: (markerId: string) => void;
  onPress?: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent, cropping the image. */
export interface CachedImageProps {
  uri: string;
  onLoad: () => void;
  onError: () => void;
}

export interface ImageViewerProps {
  isVisible: boolean;
  uris: string[];
  initialIndex: number;
  renderHeader: (imageIndex: number) => ReactElement;
  onClose: () => void;
}

/** Fills its parent with a frosted background. */
export interface BlurProps {
  colorScheme: ColorScheme;
}

/** A modal picker. Values are wall-clock text without a time zone: `YYYY-MM-DD` or `HH:mm`. */
export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  language: Language;
  colorScheme: ColorScheme;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface DeviceComponents {
  Map: ComponentType<MapProps>;
  CachedImage: ComponentType<CachedImageProps>;
  ImageViewer: ComponentType<ImageViewerProps>;
  Blur: ComponentType<BlurProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
