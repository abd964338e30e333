import { Type, type Static } from 'typebox';
import { API_ERROR_CODES, FIELD_ERROR_CODES } from '../errorCodes';

export const IdSchema = Type.String({ format: 'uuid' });
export const TimestampSchema = Type.String({ format: 'date-time' });
export const CountSchema = Type.Integer({ minimum: 0 });

export const ApiErrorBodySchema = Type.Object({
  code: Type.Enum(API_ERROR_CODES),
  message: Type.String(),
  fieldErrors: Type.Optional(Type.Record(Type.String(), Type.Enum(FIELD_ERROR_CODES))),
});
export type ApiErrorBody = Static<typeof ApiErrorBodySchema>;
