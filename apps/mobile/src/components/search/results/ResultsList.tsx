import type { IslandTime, SearchResult } from '@kerasma/shared';
import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement } from 'react';
import { useBottomInset } from '../../../hooks/useBottomInset';
import type { QueryOptions } from '../../../hooks/useCatalogQuery';
import { useOpenRestaurant } from '../../../hooks/useOpenRestaurant';
import { useCatalogRefresh } from '../../../hooks/usePullToRefresh';
import { ListDivider } from '../../layout/Divider';
import { List } from '../../layout/List';
import { useScrollReset } from '../useScrollReset';
import { ResultRow } from './ResultRow';
import { ResultsNotices } from './ResultsNotices';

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
  const listRef = useScrollReset<SearchResult>(query);
  const paddingBottom = useBottomInset();
  const refreshProps = useCatalogRefresh();
  const openRestaurant = useOpenRestaurant();
  const renderRow: ListRenderItem<SearchResult> = useCallback(
    ({ item }) => <ResultRow result={item} statusTime={statusTime} onPress={openRestaurant} />,
    [statusTime, openRestaurant],
  );

  return (
    <List
      ref={listRef}
      data={results}
      keyExtractor={getResultKey}
      renderItem={renderRow}
      ItemSeparatorComponent={ListDivider}
      ListHeaderComponent={<ResultsNotices statusTime={statusTime} />}
      contentContainerStyle={{ paddingBottom }}
      {...refreshProps}
    />
  );
}
