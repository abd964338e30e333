import { useState } from 'react';
import { syncCatalog } from '../store/catalog/syncCatalog';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { refreshLocation } from '../store/location.slice';
import { useShowFailure } from './useShowFailure';

interface RefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Returns props for a FlashList or a RefreshControl. The spinner shows only for a refresh that the user pulled. */
export function usePullToRefresh(refresh: () => PromiseLike<unknown>): RefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  const stopSpinner = (): void => setRefreshing(false);

  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      refresh().then(stopSpinner, stopSpinner);
    },
  };
}

export function useCatalogRefresh(): RefreshProps {
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showFailure = useShowFailure();

  return usePullToRefresh(async () => {
    void dispatch(refreshLocation());
    await dispatch(syncCatalog());
    const { syncFailure } = store.getState().catalog;
    if (syncFailure) showFailure(syncFailure);
  });
}
