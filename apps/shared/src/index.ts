// The schemas are exported as types only, so that the phone bundle does not contain TypeBox.
export type * from './schemas';

export * from './constants';
export * from './errorCodes';
export * from './geo';
export * from './glossary';
export * from './hours';
export * from './labels';
export * from './limits';
export * from './photos';
export * from './search';
export * from './shake';
export * from './validation';
