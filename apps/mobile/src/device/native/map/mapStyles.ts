import type { MapStyleElement } from 'react-native-maps';
import type { ColorScheme } from '../../DeviceComponents';

export const MAP_PALETTES = {
  light: {
    land: '#F4F1EA',
    park: '#DFEAD3',
    water: '#BBDAF5',
    road: '#FFFFFF',
    highway: '#F6DFAE',
    label: '#55524C',
  },
  dark: {
    land: '#232326',
    park: '#1F2B23',
    water: '#0C2340',
    road: '#3A3A3E',
    highway: '#55524A',
    label: '#ABABAB',
  },
};

function buildMapStyle(colorScheme: ColorScheme): MapStyleElement[] {
  const palette = MAP_PALETTES[colorScheme];
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: palette.highway }] },
    // Google's own restaurants and icons would be mistaken for the guide's pins.
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  ];
}

export const MAP_STYLES = { light: buildMapStyle('light'), dark: buildMapStyle('dark') };
