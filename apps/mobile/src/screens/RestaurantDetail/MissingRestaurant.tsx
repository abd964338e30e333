import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { validate as isUuid } from 'uuid';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppNavigation } from '../../navigation/routes';
import { syncCatalog } from '../../store/catalog/syncCatalog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DetailSkeleton } from './DetailSkeleton';

/** A link can name a restaurant that was published after the last sync, so only a new sync proves it unlisted. */
export function MissingRestaurant({ restaurantId }: { restaurantId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const { isSyncing, syncFailure } = useAppSelector(state => state.catalog);
  const [hasRequestedSync, setHasRequestedSync] = useState(false);
  const isWellFormed = isUuid(restaurantId);

  useEffect(() => {
    if (isWellFormed) void dispatch(syncCatalog());
    setHasRequestedSync(true);
  }, [dispatch, isWellFormed]);

  const isLoading = isWellFormed && !syncFailure && (isSyncing || !hasRequestedSync);
  if (isLoading) return <DetailSkeleton />;

  return (
    <Screen>
      <ScreenHeader title="" />
      {isWellFormed && syncFailure ? <SyncFailure /> : <Unlisted />}
    </Screen>
  );
}

function SyncFailure(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isSyncing, syncFailure } = useAppSelector(state => state.catalog);
  const retrySync = (): void => void dispatch(syncCatalog());

  if (syncFailure?.kind !== 'offline')
    return <ErrorState error={syncFailure} isRetrying={isSyncing} onRetry={retrySync} />;
  return (
    <EmptyState icon="offline" title={t('common.offline')} message={t('detail.notStored')}>
      <Button label={t('common.retry')} isBusy={isSyncing} onPress={retrySync} />
    </EmptyState>
  );
}

function Unlisted(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState icon="doorClosed" title={t('detail.unlisted.title')} message={t('detail.unlisted.message')}>
      <Button
        label={t('detail.unlisted.browse')}
        onPress={() => navigation.popTo('Tabs', { screen: 'DiscoverTab' })}
      />
    </EmptyState>
  );
}
