export interface Coordinates {
  lat: number;
  lng: number;
}

export const ISLAND_BOUNDS = { south: 34.8, west: 23.4, north: 35.7, east: 26.4 } as const;

export function isOnIsland({ lat, lng }: Coordinates): boolean {
  const { south, west, north, east } = ISLAND_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}
