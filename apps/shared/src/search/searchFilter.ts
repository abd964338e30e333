import type { Cuisine, Feature, PriceLevel, Region } from '../constants';

export interface SearchFilter {
  regions: Region[];
  area?: string;
  /** The region of `area`. When it is absent, `area` narrows each region that has an area of that name. */
  areaRegion?: Region;
  priceLevels: PriceLevel[];
  cuisines: Cuisine[];
  query: string;
  openNow: boolean;
  openThisMonth: boolean;
  /** ISO instant. */
  openAt?: string;
  features: Feature[];
}

export const EMPTY_SEARCH_FILTER: SearchFilter = {
  regions: [],
  priceLevels: [],
  cuisines: [],
  query: '',
  openNow: false,
  openThisMonth: false,
  features: [],
};

/** One removable part of a filter. */
export type FilterCriterion =
  | { kind: 'query'; query: string }
  | { kind: 'region'; region: Region }
  | { kind: 'area'; area: string }
  | { kind: 'priceLevel'; priceLevel: PriceLevel }
  | { kind: 'cuisine'; cuisine: Cuisine }
  | { kind: 'openNow' }
  | { kind: 'openThisMonth' }
  | { kind: 'openAt'; openAt: string }
  | { kind: 'feature'; feature: Feature };

export function listFilterCriteria(filter: SearchFilter): FilterCriterion[] {
  const criteria: FilterCriterion[] = [];
  const query = filter.query.trim();
  if (query) criteria.push({ kind: 'query', query });
  for (const region of filter.regions) criteria.push({ kind: 'region', region });
  if (filter.area) criteria.push({ kind: 'area', area: filter.area });
  for (const priceLevel of filter.priceLevels) criteria.push({ kind: 'priceLevel', priceLevel });
  for (const cuisine of filter.cuisines) criteria.push({ kind: 'cuisine', cuisine });
  if (filter.openNow) criteria.push({ kind: 'openNow' });
  if (filter.openThisMonth) criteria.push({ kind: 'openThisMonth' });
  if (filter.openAt) criteria.push({ kind: 'openAt', openAt: filter.openAt });
  for (const feature of filter.features) criteria.push({ kind: 'feature', feature });
  return criteria;
}

function removeArea({ area, areaRegion, ...filter }: SearchFilter): SearchFilter {
  return filter;
}

/** Removing a region also removes its area. */
export function removeFilterCriterion(filter: SearchFilter, criterion: FilterCriterion): SearchFilter {
  switch (criterion.kind) {
    case 'query':
      return { ...filter, query: '' };
    case 'region': {
      const regions = filter.regions.filter(region => region !== criterion.region);
      const containsArea = filter.areaRegion ? filter.areaRegion === criterion.region : regions.length === 0;
      return { ...(containsArea ? removeArea(filter) : filter), regions };
    }
    case 'area':
      return removeArea(filter);
    case 'priceLevel':
      return { ...filter, priceLevels: filter.priceLevels.filter(level => level !== criterion.priceLevel) };
    case 'cuisine':
      return { ...filter, cuisines: filter.cuisines.filter(cuisine => cuisine !== criterion.cuisine) };
    case 'openNow':
      return { ...filter, openNow: false };
    case 'openThisMonth':
      return { ...filter, openThisMonth: false };
    case 'openAt': {
      const { openAt, ...otherCriteria } = filter;
      return otherCriteria;
    }
    case 'feature':
      return { ...filter, features: filter.features.filter(feature => feature !== criterion.feature) };
  }
}
