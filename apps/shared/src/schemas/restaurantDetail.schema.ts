import { Type, type Static } from 'typebox';
import { RestaurantSchema } from './restaurant.schema';
import { RatingSummarySchema, ReviewSchema } from './review.schema';
import { VoteValueSchema } from './vote.schema';

/** `ownVote` and `ownReview` need `X-Device-Id`. `ownReview` is present in every review status. */
export const RestaurantDetailSchema = Type.Object({
  ...RestaurantSchema.properties,
  ratingSummary: RatingSummarySchema,
  ownVote: Type.Optional(VoteValueSchema),
  ownReview: Type.Optional(ReviewSchema),
});
export type RestaurantDetail = Static<typeof RestaurantDetailSchema>;
