import { createSlice } from '@reduxjs/toolkit';

export const offlineGuideSlice = createSlice({ name: 'offlineGuide', initialState: {}, reducers: {} });
