import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { BUTTON_HEIGHT, SPACING, useTheme } from '../../theme';

interface UploadProgressProps {
  fraction: number;
  /** Shown from the end of the upload until the response. */
  processingLabel: string;
}

export function UploadProgress({ fraction, processingLabel }: UploadProgressProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = fraction < 1 ? t('editor.spreadsheet.uploading') : processingLabel;

  return (
    <View style={styles.progress}>
      <View style={styles.status}>
        <AppText aria-live="polite" variant="labelStrong" style={styles.label}>
          {label}
        </AppText>
        <ActivityIndicator aria-hidden color={colors.accent} />
      </View>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: BUTTON_HEIGHT, justifyContent: 'center', gap: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
