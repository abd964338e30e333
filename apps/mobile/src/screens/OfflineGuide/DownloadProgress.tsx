import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/controls/TextButton';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { selectIsOffline } from '../../store/catalog/catalog.selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { photoDownloadsResumed, selectDownloadFailure } from '../../store/offlineGuide.slice';
import { SPACING } from '../../theme';

interface DownloadProgressProps {
  regionName: string;
  fraction: number;
}

export function DownloadProgress({ regionName, fraction }: DownloadProgressProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const failure = useAppSelector(state => (isOffline ? 'network' : selectDownloadFailure(state)));

  return (
    <View style={styles.progress}>
      <ProgressBar fraction={fraction} label={t('offlineGuide.progressLabel', { region: regionName })} />
      {failure && (
        <View style={styles.failure}>
          <AppText
            role="alert"
            variant="caption"
            color={failure === 'storage' ? 'danger' : 'warning'}
            style={styles.message}
          >
            {t(`offlineGuide.failure.${failure}`)}
          </AppText>
          {!isOffline && (
            <TextButton
              label={t('offlineGuide.resume')}
              aria-label={t('offlineGuide.actions.resume', { region: regionName })}
              onPress={() => dispatch(photoDownloadsResumed())}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
  failure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  message: { flexGrow: 1, flexBasis: '60%' },
});
