export { listAreas, type AreaSummary } from './areas';
export { createCatalogIndex, type CatalogIndex } from './catalogIndex';
export { getSearchCompletions, type DishSummary, type SearchCompletions } from './completions';
export { filterByText } from './filterByText';
export { getLikePercentage, getLikeScore } from './likes';
export { normalizeSearchText } from './normalize';
export {
  countCatalogMatches,
  findMostRestrictiveCriterion,
  queryCatalog,
  SORT_ORDERS,
  type CatalogQuery,
  type SearchResult,
  type SortOrder,
} from './queryCatalog';
export {
  EMPTY_SEARCH_FILTER,
  listFilterCriteria,
  removeFilterCriterion,
  type FilterCriterion,
  type SearchFilter,
} from './searchFilter';
