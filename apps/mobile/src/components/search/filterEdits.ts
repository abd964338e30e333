import {
  listFilterCriteria,
  removeFilterCriterion,
  type AreaSummary,
  type FilterCriterion,
  type SearchFilter,
} from '@kerasma/shared';

/** The props of a control that edits a filter. */
export interface FilterProps {
  filter: SearchFilter;
  onFilterChange: (filter: SearchFilter) => void;
}

/** Equal criteria have equal keys. */
export function getCriterionKey({ kind, ...value }: FilterCriterion): string {
  return [kind, ...Object.values(value)].join(':');
}

export function hasFilterCriterion(filter: SearchFilter, criterion: FilterCriterion): boolean {
  return listFilterCriteria(filter).map(getCriterionKey).includes(getCriterionKey(criterion));
}

/** A picked time excludes the two criteria that refer to the current time, and each of them excludes it. */
export function addFilterCriterion(filter: SearchFilter, criterion: FilterCriterion): SearchFilter {
  switch (criterion.kind) {
    case 'query':
      return { ...filter, query: criterion.query };
    case 'region':
      return { ...filter, regions: [...filter.regions, criterion.region] };
    case 'area':
      return { ...filter, area: criterion.area, areaRegion: undefined };
    case 'priceLevel':
      return { ...filter, priceLevels: [...filter.priceLevels, criterion.priceLevel] };
    case 'cuisine':
      return { ...filter, cuisines: [...filter.cuisines, criterion.cuisine] };
    case 'openNow':
      return { ...filter, openNow: true, openAt: undefined };
    case 'openThisMonth':
      return { ...filter, openThisMonth: true, openAt: undefined };
    case 'openAt':
      return { ...filter, openNow: false, openThisMonth: false, openAt: criterion.openAt };
    case 'feature':
      return { ...filter, features: [...filter.features, criterion.feature] };
  }
}

export function toggleFilterCriterion(filter: SearchFilter, criterion: FilterCriterion): SearchFilter {
  return hasFilterCriterion(filter, criterion)
    ? removeFilterCriterion(filter, criterion)
    : addFilterCriterion(filter, criterion);
}

/** Also selects the region of the area. Without an area, removes the current one. */
export function setFilterArea(filter: SearchFilter, summary: AreaSummary | undefined): SearchFilter {
  const regions = summary ? [...new Set([...filter.regions, summary.region])] : filter.regions;
  return { ...filter, regions, area: summary?.area, areaRegion: summary?.region };
}

export function removeExpiredTime(filter: SearchFilter, nowMs: number): SearchFilter {
  const { openAt } = filter;
  const isExpired = openAt !== undefined && Date.parse(openAt) < nowMs;
  return isExpired ? removeFilterCriterion(filter, { kind: 'openAt', openAt }) : filter;
}
