// The clustering library is real. Only the native map under it is a mock.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import Config from 'react-native-config';
import MapView, { Marker } from 'react-native-maps';
import type { MapHandle } from '../../DeviceComponents';
import { NativeMap } from './NativeMap';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return createElement('MapView', props);
  }
  return { __esModule: true, default: MockMapView, Marker: 'Marker', PROVIDER_GOOGLE: 'google' };
});

const CRETE = { south: 34.8, west: 23.4, north: 35.7, east: 26.4 };

function buildMarker(id: string, lat: number, lng: number, variant = 'plain') {
  return { id, lat, lng, variant, accessibilityLabel: id };
}

function buildMarkerGrid(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildMarker(`marker${index}`, 35 + (index % 40) * 0.012, 23.6 + Math.floor(index / 40) * 0.05),
  );
}

function renderMap(markers, overrides = {}) {
  const props = {
    initialBounds: CRETE,
    colorScheme: 'light',
    renderMarker: marker => <Text>pin {marker.variant}</Text>,
    clustering: {
      renderCluster: count => <Text testID="cluster">{count}</Text>,
      getAccessibilityLabel: count => `${count} restaurants`,
      onUnsplittablePress: jest.fn(),
    },
    onMarkerPress: jest.fn(),
    onPress: jest.fn(),
    ...overrides,
  };
  render(<NativeMap {...props} markers={markers} />);
  return {
    ...props,
    setMarkers: nextMarkers => screen.rerender(<NativeMap {...props} markers={nextMarkers} />),
  };
}

function emitMapEvent(eventName: string, ...values) {
  fireEvent(screen.UNSAFE_getByType(MapView), eventName, ...values);
}

function countRepresentedMarkers() {
  const clusterCounts = screen.queryAllByTestId('cluster').map(cluster => cluster.props.children);
  return clusterCounts.reduce((sum, count) => sum + count, screen.queryAllByText(/^pin/).length);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockAnimateToRegion.mockClear();
  Config.GOOGLE_MAPS_API_KEY_IOS = 'key';
});

it.each([0, 1, 48, 2000])('shows pins and cluster counts that add up to %i', count => {
  renderMap(buildMarkerGrid(count));

  expect(countRepresentedMarkers()).toBe(count);
});

it('mounts few native markers for 2,000 restaurants', () => {
  renderMap(buildMarkerGrid(2000));

  expect(screen.UNSAFE_getAllByType(Marker).length).toBeLessThan(100);
});

it('follows a change to the list of markers', () => {
  const { setMarkers } = renderMap(buildMarkerGrid(200));

  setMarkers(buildMarkerGrid(30));

  expect(countRepresentedMarkers()).toBe(30);
});

it('splits a pressed cluster by zooming in to its members', () => {
  renderMap([buildMarker('a', 35.5, 24), buildMarker('b', 35.5, 24.0004)]);
  emitMapEvent('mapReady');

  fireEvent.press(screen.getByLabelText('2 restaurants'));
  emitMapEvent('regionChangeComplete', mockAnimateToRegion.mock.lastCall[0]);

  expect(screen.getAllByText('pin plain')).toHaveLength(2);
});

it('reports the members of a cluster that cannot split', () => {
  const { clustering } = renderMap([
    buildMarker('a', 35.5, 24),
    buildMarker('far', 35, 26),
    buildMarker('b', 35.5, 24),
  ]);

  fireEvent.press(screen.getByLabelText('2 restaurants'));

  expect(clustering.onUnsplittablePress).toHaveBeenCalledWith(['a', 'b']);
});

it('keeps two restaurants at one point clustered at the highest zoom', () => {
  renderMap([buildMarker('a', 35.5, 24), buildMarker('b', 35.5, 24)]);

  emitMapEvent('regionChangeComplete', {
    latitude: 35.5,
    longitude: 24,
    latitudeDelta: 1e-5,
    longitudeDelta: 1e-5,
  });

  expect(screen.getByLabelText('2 restaurants')).toBeOnTheScreen();
});

it('shows every pin when clustering is not set', () => {
  renderMap([buildMarker('a', 35.5, 24), buildMarker('b', 35.5, 24)], { clustering: undefined });

  expect(screen.getAllByText('pin plain')).toHaveLength(2);
});

it('reports the id of a pressed pin', () => {
  const { onMarkerPress } = renderMap([buildMarker('a', 35.5, 24), buildMarker('b', 35, 26)]);

  fireEvent.press(screen.getByLabelText('b'));

  expect(onMarkerPress).toHaveBeenCalledWith('b');
});

it('reports the coordinates of a press on the map', () => {
  const { onPress } = renderMap([]);

  emitMapEvent('press', { nativeEvent: { coordinate: { latitude: 35.2, longitude: 25 } } });

  expect(onPress).toHaveBeenCalledWith({ lat: 35.2, lng: 25 });
});

it('does not report a press on a pin as a press on the map', () => {
  const { onPress } = renderMap([]);

  emitMapEvent('press', {
    nativeEvent: { action: 'marker-press', coordinate: { latitude: 35.2, longitude: 25 } },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it('redraws only the pin whose variant changed', () => {
  const { setMarkers } = renderMap([buildMarker('a', 35.5, 24), buildMarker('b', 35, 26)]);
  act(() => jest.runOnlyPendingTimers());

  setMarkers([buildMarker('a', 35.5, 24, 'selected'), buildMarker('b', 35, 26)]);

  expect(screen.getByLabelText('a').props.tracksViewChanges).toBe(true);
  expect(screen.getByLabelText('b').props.tracksViewChanges).toBe(false);
});

it('keeps the cluster index when only a variant changes', () => {
  const { setMarkers } = renderMap([buildMarker('a', 35.5, 24)]);
  const getClusterIndex = () =>
    screen.root.find(node => node.props.superClusterRef).props.superClusterRef.current;
  const clusterIndex = getClusterIndex();

  setMarkers([buildMarker('a', 35.5, 24, 'selected')]);

  expect(getClusterIndex()).toBe(clusterIndex);
});

it('applies bounds that were requested before the map was ready', () => {
  const ref = createRef<MapHandle>();
  renderMap([], { ref });

  ref.current?.showBounds({ south: 35, west: 24, north: 35.2, east: 24.4 });
  emitMapEvent('mapReady');

  expect(mockAnimateToRegion.mock.calls).toEqual([
    [expect.objectContaining({ latitude: 35.1, longitude: 24.2 }), expect.any(Number)],
  ]);
});

it.each(['light', 'dark'])("hides Google's businesses in the %s style", colorScheme => {
  renderMap([], { colorScheme });

  expect(screen.UNSAFE_getByType(MapView).props.customMapStyle).toContainEqual({
    featureType: 'poi.business',
    stylers: [{ visibility: 'off' }],
  });
});

it('creates no map without a Maps key', () => {
  Config.GOOGLE_MAPS_API_KEY_IOS = '';

  renderMap(buildMarkerGrid(3));

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});
