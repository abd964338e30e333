import { EMPTY_SEARCH_FILTER, type SearchFilter } from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { removeExpiredTime } from '../components/search/filterEdits';
import { clockTicked } from './deviceStatus.slice';

const MAX_RECENT_QUERY_COUNT = 8;

interface SearchState {
  /** The Search tab's filter. */
  filter: SearchFilter;
  /** Newest first. */
  recentQueries: string[];
}

const initialState: SearchState = { filter: EMPTY_SEARCH_FILTER, recentQueries: [] };

export const searchSlice = createSlice({
  name: 'search',
  initialState,
  reducers: {
    searchFilterChanged(state, { payload: filter }: PayloadAction<SearchFilter>) {
      state.filter = filter;
    },
    querySubmitted(state, { payload: text }: PayloadAction<string>) {
      const query = text.trim();
      if (!query) return;
      const otherQueries = state.recentQueries.filter(other => other.toLowerCase() !== query.toLowerCase());
      state.recentQueries = [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
    },
    recentQueriesCleared(state) {
      state.recentQueries = [];
    },
  },
  extraReducers: builder => {
    builder.addCase(clockTicked, (state, { payload: nowMs }) => {
      state.filter = removeExpiredTime(state.filter, nowMs);
    });
  },
  selectors: {
    selectSearchFilter: state => state.filter,
    selectRecentQueries: state => state.recentQueries,
  },
});

export const { searchFilterChanged, querySubmitted, recentQueriesCleared } = searchSlice.actions;
export const { selectSearchFilter, selectRecentQueries } = searchSlice.selectors;
