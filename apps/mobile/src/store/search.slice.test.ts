import { querySubmitted, recentQueriesCleared, searchSlice } from './search.slice';

function submitQueries(queries: string[]) {
  return queries.map(querySubmitted).reduce(searchSlice.reducer, searchSlice.getInitialState());
}

it('moves a repeated query to the front, whatever its case', () => {
  expect(submitQueries(['dakos', 'sitia', 'Dakos ']).recentQueries).toEqual(['Dakos', 'sitia']);
});

it('does not record a blank query', () => {
  expect(submitQueries(['  ']).recentQueries).toEqual([]);
});

it('keeps the eight newest queries', () => {
  expect(submitQueries([...'abcdefghi']).recentQueries).toEqual([...'ihgfedcb']);
});

it('clears the recent queries', () => {
  expect(searchSlice.reducer(submitQueries(['dakos']), recentQueriesCleared()).recentQueries).toEqual([]);
});
