import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { openDraft, type OpenedDraft } from '../../store/editorDrafts/draftThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { FormSkeleton } from './FormSkeleton';
import { RestaurantForm } from './RestaurantForm';

export function RestaurantFormScreen({ route }: ScreenProps<'RestaurantForm'>): ReactElement {
  const { restaurantId, note } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const editorToken = useAppSelector(state => state.session.editorToken);
  const isOnline = useAppSelector(state => state.deviceStatus.isOnline);
  const [openedDraft, setOpenedDraft] = useState<OpenedDraft>();
  const [error, setError] = useState<unknown>();

  const loadDraft = useCallback(() => {
    setError(undefined);
    dispatch(openDraft(restaurantId, note)).then(setOpenedDraft, setError);
  }, [dispatch, restaurantId, note]);

  // A failed load is retried after a sign-in or a reconnection.
  useEffect(() => {
    if (!openedDraft) loadDraft();
  }, [openedDraft, loadDraft, editorToken, isOnline]);

  if (openedDraft) {
    return (
      <Screen>
        <RestaurantForm openedDraft={openedDraft} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t(restaurantId ? 'restaurantForm.editTitle' : 'restaurantForm.newTitle')} />
      {error ? <ErrorState error={error} onRetry={loadDraft} /> : <FormSkeleton />}
    </Screen>
  );
}
