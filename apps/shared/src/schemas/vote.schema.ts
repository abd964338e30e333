import { Type, type Static } from 'typebox';
import { VoteCountsSchema } from './restaurant.schema';

export const VoteValueSchema = Type.Enum(['like', 'dislike', 'none']);
export type VoteValue = Static<typeof VoteValueSchema>;

export const VoteInputSchema = Type.Object({ value: VoteValueSchema });

export const VoteResultSchema = Type.Object({ ...VoteCountsSchema.properties, ownVote: VoteValueSchema });
export type VoteResult = Static<typeof VoteResultSchema>;
