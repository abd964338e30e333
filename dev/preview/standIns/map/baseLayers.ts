import creteRegions from '@kerasma/mobile/assets/crete-regions.json';
import type { ColorScheme } from '@kerasma/mobile/src/device/DeviceComponents';
import Feature from 'ol/Feature';
import GeoJSON from 'ol/format/GeoJSON';
import Point from 'ol/geom/Point';
import VectorLayer from 'ol/layer/Vector';
import { fromLonLat } from 'ol/proj';
import VectorSource from 'ol/source/Vector';
import { TOWNS } from '../../towns';

const COLORS = {
  light: { land: '#f3f0e7', label: '#666666' },
  dark: { land: '#2a2c2e', label: '#ababab' },
};

const landSource = new VectorSource({
  features: new GeoJSON().readFeatures(creteRegions, { featureProjection: 'EPSG:3857' }),
});
const townSource = new VectorSource({
  features: Object.entries(TOWNS).map(
    ([name, town]) => new Feature({ name, geometry: new Point(fromLonLat([town.lng, town.lat])) }),
  ),
});

export function createBaseLayers(colorScheme: ColorScheme): VectorLayer[] {
  const { land, label } = COLORS[colorScheme];
  return [
    new VectorLayer({
      source: landSource,
      updateWhileAnimating: true,
      updateWhileInteracting: true,
      style: { 'fill-color': land, 'stroke-color': land, 'stroke-width': 1 },
    }),
    new VectorLayer({
      source: townSource,
      declutter: true,
      style: {
        'text-value': ['get', 'name'],
        'text-font': '11px Inter-Medium',
        'text-offset-y': 10,
        'text-padding': [6, 6, 6, 6],
        'text-fill-color': label,
        'text-stroke-color': land,
        'text-stroke-width': 3,
      },
    }),
  ];
}
