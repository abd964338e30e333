import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDeleteDinerDataMutation } from '../../api/device.api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { useShowToast } from '../../components/feedback/Toast';
import { useRequestConfirmation } from '../../components/sheets/Confirmation';
import { useShowFailure } from '../../hooks/useShowFailure';
import { syncCatalog } from '../../store/catalog/syncCatalog';
import { dinerDataDeleted } from '../../store/dinerDataDeleted';
import { useAppDispatch } from '../../store/hooks';
import { SPACING } from '../../theme';

export function DeleteDataSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useRequestConfirmation();
  const showToast = useShowToast();
  const showFailure = useShowFailure();
  const [deleteDinerData, { isLoading: isDeleting }] = useDeleteDinerDataMutation();

  async function deleteData(): Promise<void> {
    const { error } = await deleteDinerData();
    if (error) return showFailure(error);

    dispatch(dinerDataDeleted());
    showToast({ message: t('more.privacy.deleted') });
    // The stored counts still include the deleted votes.
    await dispatch(syncCatalog());
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: t('more.privacy.confirmTitle'),
      message: t('more.privacy.confirmMessage'),
      confirmLabel: t('more.privacy.confirm'),
      onConfirm: () => void deleteData(),
    });
  }

  return (
    <View style={styles.section}>
      <Button
        icon="trash"
        label={t('more.privacy.delete')}
        variant="dangerTinted"
        isBusy={isDeleting}
        onPress={confirmDeletion}
      />
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {t('more.privacy.retained')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});
