import { Type, type Static } from 'typebox';
import { CUISINES, FEATURES, PRICE_LEVELS, REGIONS } from '../constants';
import { CountSchema, IdSchema, TimestampSchema } from './common.schema';

export const RegionSchema = Type.Enum(REGIONS);
export const CuisineSchema = Type.Enum(CUISINES);
export const FeatureSchema = Type.Enum(FEATURES);
export const PriceLevelSchema = Type.Enum(PRICE_LEVELS, { type: 'integer' });

const OpeningSpanSchema = Type.Object({
  weekday: Type.Integer({ minimum: 0, maximum: 6, description: '0 is Sunday' }),
  opens: Type.String({ description: 'HH:mm, island time' }),
  closes: Type.String({ description: 'HH:mm. Lower than `opens` crosses midnight; equal means 24 hours' }),
});
export type OpeningSpan = Static<typeof OpeningSpanSchema>;

const DateRangeSchema = Type.Object(
  { from: Type.String(), to: Type.String() },
  { description: 'Inclusive island dates, YYYY-MM-DD' },
);
export type DateRange = Static<typeof DateRangeSchema>;

const MenuItemSchema = Type.Object({
  section: Type.String(),
  sectionGreek: Type.Optional(Type.String()),
  name: Type.String(),
  nameGreek: Type.Optional(Type.String()),
  priceEur: Type.Optional(Type.Number()),
});
export type MenuItem = Static<typeof MenuItemSchema>;

/** The fields that an editor writes. An absent value is omitted, never null. */
export const RestaurantContentSchema = Type.Object({
  name: Type.String(),
  nameGreek: Type.Optional(Type.String()),
  region: Type.Optional(RegionSchema),
  area: Type.String(),
  areaGreek: Type.Optional(Type.String()),
  address: Type.String(),
  addressGreek: Type.Optional(Type.String()),
  lat: Type.Optional(Type.Number()),
  lng: Type.Optional(Type.Number()),
  cuisines: Type.Array(CuisineSchema),
  priceLevel: Type.Optional(PriceLevelSchema),
  seasonMonths: Type.Array(Type.Integer({ minimum: 1, maximum: 12 })),
  hours: Type.Array(OpeningSpanSchema),
  closedDateRanges: Type.Array(DateRangeSchema),
  features: Type.Array(FeatureSchema),
  phone: Type.Optional(Type.String()),
  website: Type.Optional(Type.String()),
  facebook: Type.Optional(Type.String()),
  email: Type.Optional(Type.String()),
  description: Type.Optional(Type.String()),
  descriptionGreek: Type.Optional(Type.String()),
  photoUrls: Type.Array(Type.String(), {
    description: 'Paths from POST /editor/photos; the first is the cover',
  }),
  menu: Type.Array(MenuItemSchema),
  menuImageUrls: Type.Array(Type.String()),
});
export type RestaurantContent = Static<typeof RestaurantContentSchema>;

export const VoteCountsSchema = Type.Object({ likeCount: CountSchema, dislikeCount: CountSchema });
export type VoteCounts = Static<typeof VoteCountsSchema>;

/** A published restaurant, as diners receive it. */
export const RestaurantSchema = Type.Object({
  id: IdSchema,
  status: Type.Literal('published'),
  ...RestaurantContentSchema.properties,
  region: RegionSchema,
  lat: Type.Number(),
  lng: Type.Number(),
  priceLevel: PriceLevelSchema,
  ...VoteCountsSchema.properties,
  updatedAt: TimestampSchema,
});
export type Restaurant = Static<typeof RestaurantSchema>;

/** A published restaurant without its vote counts, which change independently of `updatedAt`. */
export type CatalogRestaurant = Omit<Restaurant, keyof VoteCounts>;

export const RestaurantPageSchema = Type.Object({ items: Type.Array(RestaurantSchema), total: CountSchema });
export type RestaurantPage = Static<typeof RestaurantPageSchema>;
