import { Type, type Static } from 'typebox';
import { RESTAURANT_STATUSES } from '../constants';
import { CountSchema, IdSchema, TimestampSchema } from './common.schema';
import { RegionSchema, RestaurantContentSchema, VoteCountsSchema } from './restaurant.schema';
import { ReviewSchema } from './review.schema';
import { SuggestionSchema } from './suggestion.schema';

export const CredentialsSchema = Type.Object({ email: Type.String(), password: Type.String() });
export type Credentials = Static<typeof CredentialsSchema>;

export const EditorSessionSchema = Type.Object({ token: Type.String() });
export type EditorSession = Static<typeof EditorSessionSchema>;

export const RestaurantStatusSchema = Type.Enum(RESTAURANT_STATUSES);
const RowVersionSchema = Type.Integer({ minimum: 1, maximum: 2_147_483_647 });

/** Only `name` is required. */
const RestaurantInputSchema = Type.Object({
  ...Type.Partial(RestaurantContentSchema).properties,
  name: Type.String(),
});
export type RestaurantInput = Static<typeof RestaurantInputSchema>;

/** Body of `POST /editor/restaurants`. */
export const DraftInputSchema = Type.Object({
  ...RestaurantInputSchema.properties,
  id: Type.Optional(
    Type.String({ format: 'uuid', description: 'Client-made; a resend gets 409, not a duplicate' }),
  ),
});
export type DraftInput = Static<typeof DraftInputSchema>;

/** Body of `PUT /editor/restaurants/:id`, which replaces the whole content. */
export const RestaurantUpdateSchema = Type.Object({
  ...RestaurantInputSchema.properties,
  rowVersion: RowVersionSchema,
});
export type RestaurantUpdate = Static<typeof RestaurantUpdateSchema>;

export const EditorRestaurantSchema = Type.Object({
  id: IdSchema,
  status: RestaurantStatusSchema,
  ...RestaurantContentSchema.properties,
  ...VoteCountsSchema.properties,
  rowVersion: RowVersionSchema,
  updatedAt: TimestampSchema,
});
export type EditorRestaurant = Static<typeof EditorRestaurantSchema>;

const EditorRestaurantSummarySchema = Type.Object({
  id: IdSchema,
  status: RestaurantStatusSchema,
  name: Type.String(),
  nameGreek: Type.Optional(Type.String()),
  region: Type.Optional(RegionSchema),
  area: Type.String(),
  areaGreek: Type.Optional(Type.String()),
  coverPhotoUrl: Type.Optional(Type.String()),
  missingFields: Type.Array(Type.String(), { description: 'Fields that block publishing' }),
  updatedAt: TimestampSchema,
});
export type EditorRestaurantSummary = Static<typeof EditorRestaurantSummarySchema>;

/** `total` counts the matches of `status` and `query`; `statusCounts` the matches of `query` alone. */
export const EditorRestaurantPageSchema = Type.Object({
  items: Type.Array(EditorRestaurantSummarySchema),
  total: CountSchema,
  statusCounts: Type.Object({ published: CountSchema, draft: CountSchema, unpublished: CountSchema }),
});
export type EditorRestaurantPage = Static<typeof EditorRestaurantPageSchema>;

export const UploadedPhotoSchema = Type.Object({ url: Type.String() });
export type UploadedPhoto = Static<typeof UploadedPhotoSchema>;

/** `restaurantId` is the new draft, or the listed restaurant that a mistake report is about. */
export const AcceptedSuggestionSchema = Type.Object({ suggestion: SuggestionSchema, restaurantId: IdSchema });
export type AcceptedSuggestion = Static<typeof AcceptedSuggestionSchema>;

const FlaggedReviewSchema = Type.Object({
  ...ReviewSchema.properties,
  restaurantName: Type.String(),
  flagCount: CountSchema,
});
export type FlaggedReview = Static<typeof FlaggedReviewSchema>;

export const FlaggedReviewListSchema = Type.Object({
  items: Type.Array(FlaggedReviewSchema),
  total: CountSchema,
});
export type FlaggedReviewList = Static<typeof FlaggedReviewListSchema>;

const BlockedAuthorSchema = Type.Object({
  authorId: Type.String(),
  authorName: Type.Optional(Type.String({ description: 'Absent after the author deleted their data' })),
  blockedAt: TimestampSchema,
});
export type BlockedAuthor = Static<typeof BlockedAuthorSchema>;

export const BlockedAuthorListSchema = Type.Object({
  items: Type.Array(BlockedAuthorSchema),
  total: CountSchema,
});
export type BlockedAuthorList = Static<typeof BlockedAuthorListSchema>;
