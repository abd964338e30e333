export type { AreaSummary } from './areas';
export { buildTextIndexSlice, createCatalogIndex, listAreas, type CatalogIndex } from './catalogIndex';
export { getSearchCompletions, type DishSummary, type SearchCompletions } from './completions';
export { createTextFilter, filterByText } from './filterByText';
export { getLikePercentage, getLikeScore, NO_VOTES } from './likes';
export { normalizeSearchText } from './phoneticKeys';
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
