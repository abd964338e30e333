import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/controls/TextButton';
import { Banner } from '../../components/feedback/Banner';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { useRequestConfirmation } from '../../components/sheets/Confirmation';
import { selectIsOffline } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';

interface FormNoticesProps {
  note: string | undefined;
  isRestored: boolean;
  /** The failure's own banner then says that the phone is offline. */
  hasFailed: boolean;
  onDiscard: () => void;
}

/** The banners at the top of every tab. */
export function FormNotices({
  note,
  isRestored,
  hasFailed,
  onDiscard,
}: FormNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const requestConfirmation = useRequestConfirmation();
  const isOffline = useAppSelector(selectIsOffline) && !hasFailed;
  if (!isOffline && !isRestored && !note) return null;

  function confirmDiscard(): void {
    requestConfirmation({
      title: t('restaurantForm.discard.title'),
      message: t('restaurantForm.discard.message'),
      confirmLabel: t('common.discard'),
      onConfirm: onDiscard,
    });
  }

  return (
    <View style={styles.notices}>
      {isOffline && <OfflineBanner message={t('restaurantForm.offlineMessage')} />}
      {isRestored && (
        <Banner
          icon="history"
          tone="accent"
          title={t('restaurantForm.restored.title')}
          message={t('restaurantForm.restored.message')}
        >
          <TextButton
            label={t('restaurantForm.discard.action')}
            textVariant="labelStrong"
            onPress={confirmDiscard}
            style={styles.action}
          />
        </Banner>
      )}
      {!!note && (
        <Banner icon="review" title={t('restaurantForm.noteTitle')}>
          <AppText selectable>{note}</AppText>
        </Banner>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm },
  action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, marginBottom: -10 },
});
