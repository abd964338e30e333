export const FIELD_ERROR_CODES = [
  'required',
  'tooShort',
  'tooLong',
  'tooMany',
  'invalid',
  'invalidEmail',
  'invalidUrl',
  'invalidPhone',
  'multiplePhones',
  'invalidContact',
  'invalidTime',
  'invalidDate',
  'invalidDateRange',
  'invalidPrice',
  'invalidCoordinates',
  'swappedCoordinates',
  'outsideIsland',
  'missingPhoto',
] as const;
export type FieldErrorCode = (typeof FIELD_ERROR_CODES)[number];

/** Keys are field paths such as `phone` or `menu.2.priceEur`. `coordinates` stands for `lat` and `lng`. */
export type FieldErrors = Record<string, FieldErrorCode>;

export const API_ERROR_CODES = [
  'badRequest',
  'validationFailed',
  'notFound',
  'unauthorized',
  'invalidCredentials',
  'forbidden',
  'authorBlocked',
  'reviewExists',
  'staleRowVersion',
  'conflict',
  'rateLimited',
  'suggestionLimitReached',
  'signInThrottled',
  'payloadTooLarge',
  'imageTooLarge',
  'notAnImage',
  'unsupportedEncoding',
  'unreadableSpreadsheet',
  'missingNameColumn',
  'tooManyRows',
  'serviceUnavailable',
  'internalError',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];
