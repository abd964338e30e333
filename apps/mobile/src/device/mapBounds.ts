import type { Coordinates } from '@kerasma/shared';
import type { MapBounds } from './DeviceComponents';

export function getBounds(positions: Coordinates[]): MapBounds {
  const latitudes = positions.map(position => position.lat);
  const longitudes = positions.map(position => position.lng);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}
