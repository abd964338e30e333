import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, toApiFailure } from '../../api/ApiFailure';
import { Banner } from './Banner';
import { FAILURE_ICONS } from './failureIcons';

/** Explains a failed send inside a form. Renders nothing without an `error`. */
export function FailureBanner({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;

  const { kind } = toApiFailure(error);
  return (
    <Banner
      icon={FAILURE_ICONS[kind]}
      tone={kind === 'offline' ? 'neutral' : 'danger'}
      {...describeFailure(error, t)}
    />
  );
}
