import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { useShowToast } from './Toast';

/** Tells the user, once in a run, that the phone's storage is full or unreadable. */
export function StorageFailureNotice(): null {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const hasStorageFailed = useAppSelector(state => state.deviceStatus.hasStorageFailed);

  useEffect(() => {
    if (hasStorageFailed) showToast({ message: t('errors.storage') });
  }, [hasStorageFailed, showToast, t]);

  return null;
}
