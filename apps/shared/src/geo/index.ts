export { ISLAND_BOUNDS, isOnIsland, type Coordinates } from './coordinates';
export { buildDirectionsUrl } from './directionsUrl';
export { getDistanceMeters, NEARBY_RADIUS_METERS, roundDistance, type RoundedDistance } from './distance';
