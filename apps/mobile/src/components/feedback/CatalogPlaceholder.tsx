import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsOffline } from '../../store/catalog/catalog.selectors';
import { syncCatalog } from '../../store/catalog/syncCatalog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

/** What a screen shows while the phone has no restaurants: its `skeleton` during the first sync, else the cause. */
export function CatalogPlaceholder({ skeleton }: { skeleton: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { summary, isSyncing, syncFailure } = useAppSelector(state => state.catalog);
  const isOffline = useAppSelector(selectIsOffline);
  const retrySync = (): void => void dispatch(syncCatalog());

  if (syncFailure && !isOffline)
    return <ErrorState error={syncFailure} isRetrying={isSyncing} onRetry={retrySync} />;
  if (!syncFailure && !summary) return skeleton;

  const reason = isOffline ? 'firstLaunch' : 'emptyGuide';
  return (
    <EmptyState
      icon={isOffline ? 'offline' : 'book'}
      title={t(`common.${reason}.title`)}
      message={t(`common.${reason}.message`)}
    >
      <Button label={t('common.retry')} isBusy={isSyncing} onPress={retrySync} />
    </EmptyState>
  );
}
