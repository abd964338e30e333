import { createSlice } from '@reduxjs/toolkit';

export const reviewsSlice = createSlice({ name: 'reviews', initialState: {}, reducers: {} });
