import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { FailureBanner } from '../../components/feedback/FailureBanner';
import { BottomBar } from '../../components/layout/BottomBar';
import { useRequestConfirmation } from '../../components/sheets/Confirmation';
import type { RestaurantEditor } from './useRestaurantEditor';

interface FormActionsProps {
  editor: RestaurantEditor;
  hasChanges: boolean;
  onPublish: () => void;
}

export function FormActions({ editor, hasChanges, onPublish }: FormActionsProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useRequestConfirmation();
  const { status, runningAction, failure } = editor;
  const isPublished = status === 'published';

  function getStateProps(action: typeof runningAction): { isBusy: boolean; disabled: boolean } {
    return { isBusy: runningAction === action, disabled: !!runningAction && runningAction !== action };
  }

  function confirmUnpublish(): void {
    requestConfirmation({
      title: t('restaurantForm.confirmUnpublish.title'),
      message: t('restaurantForm.confirmUnpublish.message'),
      confirmLabel: t('restaurantForm.unpublish'),
      onConfirm: editor.unpublishRestaurant,
    });
  }

  return (
    <BottomBar>
      <FailureBanner error={failure} />
      {isPublished ? (
        <ButtonRow>
          <Button
            {...getStateProps('unpublish')}
            variant="neutral"
            label={t('restaurantForm.unpublish')}
            onPress={confirmUnpublish}
          />
          <Button
            isBusy={runningAction === 'save'}
            disabled={runningAction ? runningAction !== 'save' : !hasChanges && !failure}
            label={t('common.save')}
            onPress={() => editor.submitForm('save')}
          />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            {...getStateProps('save')}
            variant="neutral"
            label={status === 'unpublished' ? t('common.save') : t('restaurantForm.saveDraft')}
            onPress={() => editor.submitForm('save')}
          />
          <Button {...getStateProps('publish')} label={t('restaurantForm.publish')} onPress={onPublish} />
        </ButtonRow>
      )}
    </BottomBar>
  );
}
