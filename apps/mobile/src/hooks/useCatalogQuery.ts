import { queryCatalog, type CatalogQuery, type SearchResult } from '@kerasma/shared';
import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useLanguage } from '../i18n/useLanguage';
import { selectCatalogIndex, selectSyncedVoteCounts } from '../store/catalog/catalog.selectors';
import { selectNowMs } from '../store/deviceStatus.slice';
import { useAppSelector } from '../store/hooks';
import { selectIslandPosition } from '../store/location.slice';

/** `filter` must keep its identity between renders. */
export type QueryOptions = Pick<CatalogQuery, 'filter' | 'sort' | 'radiusMeters'>;

/** Completes `options` with the current time, position, language and vote counts. */
export function useCatalogQuery({ filter, sort, radiusMeters }: QueryOptions): CatalogQuery {
  const isFocused = useIsFocused();
  // A hidden screen keeps its last `nowMs`, so that it does not query the catalog each minute.
  const nowMs = useAppSelector(selectNowMs, (previous, next) => !isFocused || previous === next);
  const origin = useAppSelector(selectIslandPosition);
  const voteCountsById = useAppSelector(selectSyncedVoteCounts);
  const language = useLanguage();

  return useMemo(
    () => ({ filter, sort, radiusMeters, now: new Date(nowMs), origin, voteCountsById, language }),
    [filter, sort, radiusMeters, nowMs, origin, voteCountsById, language],
  );
}

export function useSearchResults(options: QueryOptions): SearchResult[] {
  const catalogIndex = useAppSelector(selectCatalogIndex);
  const query = useCatalogQuery(options);
  return useMemo(() => queryCatalog(catalogIndex, query), [catalogIndex, query]);
}
