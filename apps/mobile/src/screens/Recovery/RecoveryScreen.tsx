import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="warning" title={t('common.recovery.title')} message={t('common.recovery.message')}>
        <Button label={t('common.recovery.restart')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
