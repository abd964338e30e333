import { createAction } from '@reduxjs/toolkit';

/** Dispatched after the server has deleted this device's votes, reviews, flags and suggestions. */
export const dinerDataDeleted = createAction('dinerDataDeleted');
