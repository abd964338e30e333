import { createSlice } from '@reduxjs/toolkit';

export const viewedReviewsSlice = createSlice({ name: 'viewedReviews', initialState: {}, reducers: {} });
