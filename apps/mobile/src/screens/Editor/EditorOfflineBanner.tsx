import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { SCREEN_MARGIN, SPACING } from '../../theme';

/** The header of a list whose cached rows stay readable offline. */
export function EditorOfflineBanner(): ReactElement {
  const { t } = useTranslation();
  return <OfflineBanner message={t('editor.offline')} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginTop: SPACING.xs, marginBottom: SPACING.sm, marginHorizontal: SCREEN_MARGIN },
});
