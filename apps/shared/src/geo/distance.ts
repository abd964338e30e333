import type { Coordinates } from './coordinates';

export const NEARBY_RADIUS_METERS = 10_000;

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MIN_KILOMETERS_WITHOUT_FRACTION = 100;

export interface RoundedDistance {
  value: number;
  unit: 'm' | 'km';
  fractionDigits: number;
}

/** Returns the straight-line distance by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  // Rounding can put the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_METERS * Math.asin(haversine < 1 ? Math.sqrt(haversine) : 1);
}

/** Rounds to 10 m below 1 km, to 0.1 km below 100 km, and to 1 km above. */
export function roundDistance(meters: number): RoundedDistance {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) return { value: roundedMeters, unit: 'm', fractionDigits: 0 };

  const kilometers = Math.round(meters / 100) / 10;
  if (kilometers < MIN_KILOMETERS_WITHOUT_FRACTION)
    return { value: kilometers, unit: 'km', fractionDigits: 1 };
  return { value: Math.round(meters / 1000), unit: 'km', fractionDigits: 0 };
}
