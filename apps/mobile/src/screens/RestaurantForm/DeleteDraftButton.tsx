import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { useRequestConfirmation } from '../../components/sheets/Confirmation';
import type { RestaurantEditor } from './useRestaurantEditor';

export function DeleteDraftButton({ editor }: { editor: RestaurantEditor }): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useRequestConfirmation();

  return (
    <Button
      icon="trash"
      variant="dangerTinted"
      label={t('restaurantForm.confirmDelete.action')}
      isBusy={editor.runningAction === 'delete'}
      disabled={!!editor.runningAction && editor.runningAction !== 'delete'}
      onPress={() =>
        requestConfirmation({
          title: t('restaurantForm.confirmDelete.title'),
          message: t('restaurantForm.confirmDelete.message'),
          confirmLabel: t('common.delete'),
          onConfirm: editor.deleteDraft,
        })
      }
    />
  );
}
