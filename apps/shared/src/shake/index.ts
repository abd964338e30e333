export {
  addRecentRestaurantId,
  pickRandomRestaurant,
  type LockedFilters,
  type RandomPick,
} from './randomPick';
export { createShakeDetector, type AccelerationSample } from './shakeDetector';
