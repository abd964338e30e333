import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, toApiFailure } from '../../api/ApiFailure';
import { selectIsOffline } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { Banner } from './Banner';
import { FAILURE_ICONS } from './failureIcons';

interface FailureBannerProps {
  error: unknown;
  /** Replaces the general advice under the title. */
  message?: string;
}

/** Explains a failed send inside a form. Renders nothing without an `error`. */
export function FailureBanner({ error, message }: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const [errorWhileOffline, setErrorWhileOffline] = useState<unknown>();
  if (isOffline && error !== errorWhileOffline) setErrorWhileOffline(error);

  const { kind } = toApiFailure(error);
  const hasReconnected = kind === 'offline' && !isOffline && error === errorWhileOffline;
  if (!error || hasReconnected) return null;

  const description = describeFailure(error, t);
  return (
    <Banner
      icon={FAILURE_ICONS[kind]}
      tone={kind === 'offline' ? 'neutral' : 'danger'}
      title={description.title}
      message={message ?? description.message}
    />
  );
}
