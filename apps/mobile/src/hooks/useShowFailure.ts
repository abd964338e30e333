import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, toApiFailure } from '../api/ApiFailure';
import { useShowToast } from '../components/feedback/Toast';

/** Returns a function that explains a failed request in a toast. */
export function useShowFailure(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();

  return useCallback(
    error => {
      const { title, message } = describeFailure(error, t);
      showToast({ message: toApiFailure(error).kind === 'refused' ? message : `${title}. ${message}` });
    },
    [showToast, t],
  );
}
