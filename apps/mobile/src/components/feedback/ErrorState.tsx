import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, toApiFailure } from '../../api/ApiFailure';
import { Button } from '../controls/Button';
import { EmptyState } from './EmptyState';
import { FAILURE_ICONS } from './failureIcons';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon={FAILURE_ICONS[toApiFailure(error).kind]} {...describeFailure(error, t)}>
      <Button label={t('common.retry')} isBusy={isRetrying} onPress={() => onRetry()} />
    </EmptyState>
  );
}
