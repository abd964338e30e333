import {
  FEATURES,
  formatPhone,
  MONTHS,
  WEEKDAYS_FROM_MONDAY,
  type Coordinates,
  type Cuisine,
  type DateRange,
  type Feature,
  type MenuItem,
  type OpeningSpan,
  type PriceLevel,
  type Region,
  type RestaurantInput,
  type RestaurantTextField,
} from '@kerasma/shared';

export interface DishValues {
  name: string;
  nameGreek: string;
  price: string;
}

export interface MenuSectionValues {
  name: string;
  nameGreek: string;
  dishes: DishValues[];
}

/** A restaurant as the editor typed it, so any text may be invalid. This shape is persisted. */
export interface RestaurantFormValues extends Record<RestaurantTextField, string> {
  cuisines: Cuisine[];
  priceLevel: PriceLevel | null;
  features: Feature[];
  region: Region | null;
  coordinates: string;
  seasonMonths: number[];
  hours: OpeningSpan[];
  closedDateRanges: DateRange[];
  photoUrls: string[];
  menuImageUrls: string[];
  menu: MenuSectionValues[];
}

export type FormFieldName = keyof RestaurantFormValues;

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat}, ${lng}`;
}

/** Groups spans by weekday, Monday first, and keeps their order within a day. */
export function sortHours(hours: OpeningSpan[]): OpeningSpan[] {
  return WEEKDAYS_FROM_MONDAY.flatMap(weekday => hours.filter(span => span.weekday === weekday));
}

function groupMenuItems(menu: MenuItem[]): MenuSectionValues[] {
  const sections: MenuSectionValues[] = [];
  for (const { section, sectionGreek = '', name, nameGreek = '', priceEur } of menu) {
    const dish = { name, nameGreek, price: priceEur?.toFixed(2) ?? '' };
    const lastSection = sections[sections.length - 1];
    if (lastSection?.name === section && lastSection.nameGreek === sectionGreek)
      lastSection.dishes.push(dish);
    else sections.push({ name: section, nameGreek: sectionGreek, dishes: [dish] });
  }
  return sections;
}

/** Equal content gives equal values, so the results can be compared. The keys are in the order of the form. */
export function toFormValues(content: RestaurantInput): RestaurantFormValues {
  const { lat, lng } = content;
  return {
    name: content.name,
    nameGreek: content.nameGreek ?? '',
    cuisines: content.cuisines ?? [],
    priceLevel: content.priceLevel ?? null,
    description: content.description ?? '',
    descriptionGreek: content.descriptionGreek ?? '',
    features: FEATURES.filter(feature => content.features?.includes(feature)),
    phone: content.phone ? formatPhone(content.phone) : '',
    website: content.website ?? '',
    facebook: content.facebook ?? '',
    email: content.email ?? '',
    region: content.region ?? null,
    coordinates: lat === undefined || lng === undefined ? '' : formatCoordinates({ lat, lng }),
    area: content.area ?? '',
    areaGreek: content.areaGreek ?? '',
    address: content.address ?? '',
    addressGreek: content.addressGreek ?? '',
    seasonMonths: content.seasonMonths ?? [...MONTHS],
    hours: sortHours(content.hours ?? []),
    closedDateRanges: content.closedDateRanges ?? [],
    photoUrls: content.photoUrls ?? [],
    menuImageUrls: content.menuImageUrls ?? [],
    menu: groupMenuItems(content.menu ?? []),
  };
}

export const EMPTY_FORM_VALUES = toFormValues({ name: '' });
export const FORM_FIELD_NAMES = Object.keys(EMPTY_FORM_VALUES) as FormFieldName[];

/** Returns the fields that contain `paths`, such as `menu` for `menu.0.name`, in the order of the form. */
export function getFieldNames(paths: string[]): FormFieldName[] {
  return FORM_FIELD_NAMES.filter(name => paths.some(path => path.split('.')[0] === name));
}

/** Returns `values` with the fields in `names` taken from `source`. */
export function replaceFields(
  values: RestaurantFormValues,
  source: RestaurantFormValues,
  names: FormFieldName[],
): RestaurantFormValues {
  return { ...values, ...Object.fromEntries(names.map(name => [name, source[name]])) };
}

export function isBlankDish({ name, nameGreek, price }: DishValues): boolean {
  return `${name}${nameGreek}${price}`.trim() === '';
}
