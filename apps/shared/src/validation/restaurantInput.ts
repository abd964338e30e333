import { CUISINES, FEATURES, PRICE_LEVELS, REGIONS } from '../constants';
import type { RestaurantContent, RestaurantInput } from '../schemas';
import { parseEmail, parsePhone, parseWebUrl } from './contacts';
import { isOnEarth } from './coordinates';
import { FieldErrorCollector } from './FieldErrorCollector';
import { RESTAURANT_MAX_LENGTHS } from './restaurantLimits';
import {
  readChoices,
  readClosedDateRanges,
  readHours,
  readMenu,
  readPhotoUrls,
  readSeasonMonths,
} from './restaurantLists';
import type { ParseResult, ValueResult } from './results';
import { parseMultilineText, parseSingleLineText } from './text';

/** The rule of each text field, for the form, the API and spreadsheet cells alike. */
export const RESTAURANT_TEXT_PARSERS = {
  name: text => parseSingleLineText(text, RESTAURANT_MAX_LENGTHS.name),
  nameGreek: text => parseSingleLineText(text, RESTAURANT_MAX_LENGTHS.name),
  area: text => parseSingleLineText(text, RESTAURANT_MAX_LENGTHS.area),
  areaGreek: text => parseSingleLineText(text, RESTAURANT_MAX_LENGTHS.area),
  address: text => parseSingleLineText(text, RESTAURANT_MAX_LENGTHS.address),
  addressGreek: text => parseSingleLineText(text, RESTAURANT_MAX_LENGTHS.address),
  phone: parsePhone,
  website: parseWebUrl,
  facebook: parseWebUrl,
  email: parseEmail,
  description: text => parseMultilineText(text, RESTAURANT_MAX_LENGTHS.description),
  descriptionGreek: text => parseMultilineText(text, RESTAURANT_MAX_LENGTHS.description),
} satisfies Record<string, (text: string) => ValueResult<string>>;

export type RestaurantTextField = keyof typeof RESTAURANT_TEXT_PARSERS;

/** Applies the rules of a draft, which needs only a name. `validateForPublishing` has the further rules. */
export function parseRestaurantInput(input: RestaurantInput): ParseResult<RestaurantContent> {
  const collector = new FieldErrorCollector();
  const readText = (field: RestaurantTextField): string | undefined =>
    collector.readOptionalText(field, input[field], RESTAURANT_TEXT_PARSERS[field]);

  const { region, priceLevel, lat, lng } = input;
  if (region !== undefined && !REGIONS.includes(region)) collector.addError('region', 'invalid');
  if (priceLevel !== undefined && !PRICE_LEVELS.includes(priceLevel)) {
    collector.addError('priceLevel', 'invalid');
  }
  if (!isAbsentOrOnEarth(lat, lng)) collector.addError('coordinates', 'invalidCoordinates');

  return collector.buildResult({
    name: collector.readValue('name', RESTAURANT_TEXT_PARSERS.name(input.name)) ?? '',
    nameGreek: readText('nameGreek'),
    region,
    area: readText('area') ?? '',
    areaGreek: readText('areaGreek'),
    address: readText('address') ?? '',
    addressGreek: readText('addressGreek'),
    lat,
    lng,
    cuisines: readChoices(collector, 'cuisines', input.cuisines, CUISINES),
    priceLevel,
    seasonMonths: readSeasonMonths(collector, input.seasonMonths),
    hours: readHours(collector, input.hours),
    closedDateRanges: readClosedDateRanges(collector, input.closedDateRanges),
    features: readChoices(collector, 'features', input.features, FEATURES),
    phone: readText('phone'),
    website: readText('website'),
    facebook: readText('facebook'),
    email: readText('email'),
    description: readText('description'),
    descriptionGreek: readText('descriptionGreek'),
    photoUrls: readPhotoUrls(collector, 'photoUrls', input.photoUrls),
    menu: readMenu(collector, input.menu),
    menuImageUrls: readPhotoUrls(collector, 'menuImageUrls', input.menuImageUrls),
  });
}

function isAbsentOrOnEarth(lat: number | undefined, lng: number | undefined): boolean {
  if (lat === undefined || lng === undefined) return lat === lng;
  return isOnEarth({ lat, lng });
}
