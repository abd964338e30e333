import { expect, it } from 'vitest';
import {
  EMPTY_SEARCH_FILTER,
  listFilterCriteria,
  removeFilterCriterion,
  type SearchFilter,
} from './searchFilter';

const FULL_FILTER: SearchFilter = {
  regions: ['chania', 'lasithi'],
  area: 'Vamos',
  areaRegion: 'chania',
  priceLevels: [1, 2],
  cuisines: ['meze'],
  query: 'avli',
  openNow: true,
  openThisMonth: true,
  openAt: '2027-07-09T18:00:00Z',
  features: ['parking'],
};

it('lists no criteria for blank text', () => {
  expect(listFilterCriteria({ ...EMPTY_SEARCH_FILTER, query: ' ' })).toEqual([]);
});

it('gives the empty filter when every listed criterion is removed', () => {
  expect(listFilterCriteria(FULL_FILTER).reduce(removeFilterCriterion, FULL_FILTER)).toStrictEqual(
    EMPTY_SEARCH_FILTER,
  );
});

it('removes the area with its region', () => {
  expect(removeFilterCriterion(FULL_FILTER, { kind: 'region', region: 'chania' }).area).toBeUndefined();
});

it('keeps the area when another region is removed', () => {
  expect(removeFilterCriterion(FULL_FILTER, { kind: 'region', region: 'lasithi' })).toEqual({
    ...FULL_FILTER,
    regions: ['chania'],
  });
});
