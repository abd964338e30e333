import type { EditorRestaurantPage, EditorRestaurantSummary } from '@kerasma/shared';
import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  useListEditorRestaurantsInfiniteQuery,
  type EditorRestaurantFilter,
} from '../../../api/editorRestaurants.api';
import { Button } from '../../../components/controls/Button';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { ListDivider } from '../../../components/layout/Divider';
import { List } from '../../../components/layout/List';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useShowFailure } from '../../../hooks/useShowFailure';
import { useAppNavigation } from '../../../navigation/routes';
import { SCREEN_MARGIN } from '../../../theme';
import { EditorOfflineBanner } from '../EditorOfflineBanner';
import { EditorRestaurantRow, THUMBNAIL_SIZE } from './EditorRestaurantRow';
import { NoRestaurants } from './NoRestaurants';

interface RestaurantListProps {
  filter: EditorRestaurantFilter;
  onResetFilter: () => void;
}

/** Pages overlap when another editor's save shifts the offsets between two requests. */
function mergePages(pages: EditorRestaurantPage[]): EditorRestaurantSummary[] {
  const restaurants = pages.flatMap(page => page.items);
  return [...new Map(restaurants.map(restaurant => [restaurant.id, restaurant])).values()];
}

export function RestaurantList({ filter, onResetFilter }: RestaurantListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showFailure = useShowFailure();
  const paddingBottom = useBottomInset();
  const listRef = useRef<FlashListRef<EditorRestaurantSummary>>(null);
  const { data, currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListEditorRestaurantsInfiniteQuery(filter);
  const restaurants = useMemo(() => data && mergePages(data.pages), [data]);
  const refreshProps = usePullToRefresh(() => refetch().unwrap().catch(showFailure));

  const openForm = useCallback(
    (restaurantId: string) => navigation.navigate('RestaurantForm', { restaurantId }),
    [navigation],
  );
  const renderRow: ListRenderItem<EditorRestaurantSummary> = useCallback(
    ({ item }) => <EditorRestaurantRow restaurant={item} onPress={openForm} />,
    [openForm],
  );

  // A new filter and a refetch both reduce the list to its first page, which starts with the latest change.
  const hasOnePage = data?.pages.length === 1;
  useEffect(() => {
    if (hasOnePage) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, hasOnePage]);

  if (error && !currentData) return <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />;
  if (currentData && restaurants?.length === 0) {
    return <NoRestaurants isFiltered={!!filter.status || !!filter.query} onResetFilter={onResetFilter} />;
  }
  if (!restaurants?.length) return <ListSkeleton thumbnailSize={THUMBNAIL_SIZE} />;

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage();
  }

  const nextPageFooter =
    error && !isFetching ? (
      <Button label={t('common.retry')} variant="tinted" onPress={loadNextPage} style={styles.retry} />
    ) : (
      <ListSkeleton rowCount={2} thumbnailSize={THUMBNAIL_SIZE} />
    );

  return (
    <List
      ref={listRef}
      testID="editor-restaurants"
      data={restaurants}
      keyExtractor={restaurant => restaurant.id}
      renderItem={renderRow}
      ItemSeparatorComponent={ListDivider}
      ListHeaderComponent={EditorOfflineBanner}
      ListFooterComponent={hasNextPage ? nextPageFooter : null}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      contentContainerStyle={{ paddingBottom }}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  retry: { margin: SCREEN_MARGIN },
});
