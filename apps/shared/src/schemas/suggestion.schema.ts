import { Type, type Static } from 'typebox';
import { MISTAKE_TYPES } from '../constants';
import { CountSchema, IdSchema, TimestampSchema } from './common.schema';

export const SuggestionInputSchema = Type.Object({
  id: Type.Optional(Type.String({ format: 'uuid', description: 'Client-made; makes a resend idempotent' })),
  name: Type.String(),
  town: Type.String(),
  cuisine: Type.Optional(Type.String()),
  note: Type.Optional(Type.String()),
  contact: Type.Optional(Type.String({ description: 'A phone number or a website' })),
  restaurantId: Type.Optional(
    Type.String({ format: 'uuid', description: 'Set when reporting a mistake in a listed restaurant' }),
  ),
  mistakeType: Type.Optional(Type.Enum(MISTAKE_TYPES)),
});
export type SuggestionInput = Static<typeof SuggestionInputSchema>;

export const SuggestionSchema = Type.Object({
  ...SuggestionInputSchema.properties,
  id: IdSchema,
  status: Type.Enum(['new', 'accepted', 'rejected']),
  createdAt: TimestampSchema,
});
export type Suggestion = Static<typeof SuggestionSchema>;

export const SuggestionListSchema = Type.Object({ items: Type.Array(SuggestionSchema), total: CountSchema });
export type SuggestionList = Static<typeof SuggestionListSchema>;
