import { createSlice } from '@reduxjs/toolkit';

export const votesSlice = createSlice({ name: 'votes', initialState: {}, reducers: {} });
