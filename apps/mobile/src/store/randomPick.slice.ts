import { createSlice } from '@reduxjs/toolkit';

export const randomPickSlice = createSlice({ name: 'randomPick', initialState: {}, reducers: {} });
