import { expect, it } from 'vitest';
import { MONTHS } from '../constants';
import { getSeasonRanges } from './season';

it('gives January to December for the whole year', () => {
  expect(getSeasonRanges(MONTHS)).toEqual([{ from: 1, to: 12 }]);
});

it('gives one range for a season that spans New Year', () => {
  expect(getSeasonRanges([1, 2, 3, 11, 12])).toEqual([{ from: 11, to: 3 }]);
});

it('lists separate ranges in calendar order', () => {
  expect(getSeasonRanges([12, 6, 4, 5])).toEqual([
    { from: 4, to: 6 },
    { from: 12, to: 12 },
  ]);
});
