import type { IslandTime, SearchResult } from '@kerasma/shared';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { QueryOptions } from '../../../hooks/useCatalogQuery';
import { useOpenRestaurant } from '../../../hooks/useOpenRestaurant';
import { useCatalogRefresh } from '../../../hooks/usePullToRefresh';
import { ListDivider } from '../../layout/Divider';
import { ResultRow } from './ResultRow';
import { ResultsNotices } from './ResultsNotices';

// FlashList would otherwise follow the top row to its new index after a sort.
const NO_SCROLL_ANCHORING = { disabled: true };

interface ResultsListProps {
  /** A new query scrolls to the top. New results for the same query do not. */
  query: QueryOptions;
  results: SearchResult[];
  statusTime: IslandTime | undefined;
}

function getResultKey(result: SearchResult): string {
  return result.restaurant.id;
}

export function ResultsList({ query, results, statusTime }: ResultsListProps): ReactElement {
  const listRef = useRef<FlashListRef<SearchResult>>(null);
  const paddingBottom = useBottomInset();
  const refreshProps = useCatalogRefresh();
  const openRestaurant = useOpenRestaurant();
  const renderRow: ListRenderItem<SearchResult> = useCallback(
    ({ item }) => <ResultRow result={item} statusTime={statusTime} onPress={openRestaurant} />,
    [statusTime, openRestaurant],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={getResultKey}
      renderItem={renderRow}
      ItemSeparatorComponent={ListDivider}
      ListHeaderComponent={<ResultsNotices statusTime={statusTime} />}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom }}
      {...refreshProps}
    />
  );
}
