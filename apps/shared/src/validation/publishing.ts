import type { FieldErrors } from '../errorCodes';
import { isOnIsland } from '../geo';
import type { RestaurantContent } from '../schemas';
import { areCoordinatesSwapped } from './coordinates';

type PublishingFields = Pick<
  RestaurantContent,
  'name' | 'region' | 'lat' | 'lng' | 'cuisines' | 'priceLevel' | 'photoUrls'
>;

/** Returns the fields that block publishing, in the order of the form. It is empty when there are none. */
export function validateForPublishing(content: PublishingFields): FieldErrors {
  const fieldErrors: FieldErrors = {};
  const { lat, lng } = content;

  if (content.name.trim() === '') fieldErrors.name = 'required';
  if (!content.region) fieldErrors.region = 'required';
  if (lat === undefined || lng === undefined) {
    fieldErrors.coordinates = 'required';
  } else if (!isOnIsland({ lat, lng })) {
    fieldErrors.coordinates = areCoordinatesSwapped({ lat, lng }) ? 'swappedCoordinates' : 'outsideIsland';
  }
  if (content.cuisines.length === 0) fieldErrors.cuisines = 'required';
  if (!content.priceLevel) fieldErrors.priceLevel = 'required';
  if (content.photoUrls.length === 0) fieldErrors.photoUrls = 'required';
  return fieldErrors;
}
