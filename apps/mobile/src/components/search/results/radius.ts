import { NEARBY_RADIUS_METERS } from '@kerasma/shared';

export const NEARBY_RADIUS_KILOMETERS = NEARBY_RADIUS_METERS / 1000;

/** Nearby's distance limit, which the diner can switch off. */
export interface RadiusLimit {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}
