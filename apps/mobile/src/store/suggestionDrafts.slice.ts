import { createSlice } from '@reduxjs/toolkit';

export const suggestionDraftsSlice = createSlice({
  name: 'suggestionDrafts',
  initialState: {},
  reducers: {},
});
