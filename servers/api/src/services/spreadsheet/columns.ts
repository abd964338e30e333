import { createLabelLookup, type RestaurantTextField } from '@kerasma/shared';

/** Each column of the file, in export order, with the other headers that are accepted for it. */
const COLUMN_ALIASES = {
  id: [],
  name: ['restaurant', 'restaurant name', 'όνομα', 'επωνυμία'],
  name_greek: ['greek name'],
  region: ['prefecture', 'νομός'],
  area: ['town', 'village', 'περιοχή'],
  area_greek: ['greek area'],
  address: ['διεύθυνση'],
  address_greek: ['greek address'],
  latitude: ['lat', 'γεωγραφικό πλάτος'],
  longitude: ['lng', 'lon', 'long', 'γεωγραφικό μήκος'],
  cuisines: ['cuisine', 'κουζίνα'],
  price_level: ['price'],
  season: ['σεζόν'],
  monday: ['mon', 'δευτέρα'],
  tuesday: ['tue', 'τρίτη'],
  wednesday: ['wed', 'τετάρτη'],
  thursday: ['thu', 'πέμπτη'],
  friday: ['fri', 'παρασκευή'],
  saturday: ['sat', 'σάββατο'],
  sunday: ['sun', 'κυριακή'],
  features: ['παροχές'],
  phone: ['telephone', 'tel', 'phone number', 'τηλέφωνο'],
  website: ['web', 'url', 'ιστοσελίδα'],
  facebook: [],
  email: [],
  description: ['περιγραφή'],
  description_greek: ['greek description'],
} satisfies Record<string, string[]>;

export type Column = keyof typeof COLUMN_ALIASES;
export const COLUMNS = Object.keys(COLUMN_ALIASES) as Column[];

/** The text of a row's cells. A blank cell is absent or empty. */
export type Cells = Partial<Record<Column, string>>;

export const findColumn = createLabelLookup(COLUMNS, column => [column, ...COLUMN_ALIASES[column]]);

export const TEXT_COLUMNS: [Column, RestaurantTextField][] = [
  ['name', 'name'],
  ['name_greek', 'nameGreek'],
  ['area', 'area'],
  ['area_greek', 'areaGreek'],
  ['address', 'address'],
  ['address_greek', 'addressGreek'],
  ['phone', 'phone'],
  ['website', 'website'],
  ['facebook', 'facebook'],
  ['email', 'email'],
  ['description', 'description'],
  ['description_greek', 'descriptionGreek'],
];

export const WEEKDAY_COLUMNS: [Column, number][] = [
  ['monday', 1],
  ['tuesday', 2],
  ['wednesday', 3],
  ['thursday', 4],
  ['friday', 5],
  ['saturday', 6],
  ['sunday', 0],
];
