import { countCatalogMatches, type SearchFilter } from '@kerasma/shared';
import { useMemo } from 'react';
import { useCatalogQuery } from '../../hooks/useCatalogQuery';
import { selectCatalogIndex } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';

/** Returns undefined while the filter has text and the text index is still being built. */
export function useResultCount(filter: SearchFilter, isTextIndexBuilt: boolean): number | undefined {
  const catalogIndex = useAppSelector(selectCatalogIndex);
  const query = useCatalogQuery({ filter, sort: 'relevance' });
  const canCount = isTextIndexBuilt || filter.query === '';
  return useMemo(
    () => (canCount ? countCatalogMatches(catalogIndex, query) : undefined),
    [canCount, catalogIndex, query],
  );
}
