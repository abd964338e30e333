import { REGION_LABELS, type Region } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BackgroundImage } from '../../components/BackgroundImage';
import { IconButton } from '../../components/controls/IconButton';
import { REGION_IMAGES } from '../../components/regionImages';
import { useRequestConfirmation } from '../../components/sheets/Confirmation';
import { joinTextParts } from '../../i18n/formatters';
import { useLanguage } from '../../i18n/useLanguage';
import { selectIsOffline } from '../../store/catalog/catalog.selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { regionRemoved, regionsSaved, selectSavedRegions } from '../../store/offlineGuide.slice';
import { selectRegionProgress } from '../../store/offlinePhotos.selectors';
import { RADII, SPACING } from '../../theme';
import { DownloadProgress } from './DownloadProgress';
import { useFormatSize } from './useFormatSize';

interface RegionRowProps {
  region: Region;
  /** The size of the download. A region cannot be saved until this is known. */
  sizeBytes: number | undefined;
}

export function RegionRow({ region, sizeBytes }: RegionRowProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatSize = useFormatSize();
  const requestConfirmation = useRequestConfirmation();
  const regionName = REGION_LABELS[useLanguage()][region];
  const isOffline = useAppSelector(selectIsOffline);
  const isSaved = useAppSelector(state => selectSavedRegions(state).includes(region));
  const { photoCount, storedCount, storedBytes } = useAppSelector(state =>
    selectRegionProgress(state, region),
  );
  const isComplete = isSaved && storedCount === photoCount;
  const isDownloading = isSaved && !isComplete;

  function describeRegion(): string {
    if (photoCount === 0) return t('offlineGuide.noPhotos');
    if (isComplete) return joinTextParts([t('offlineGuide.saved'), formatSize(storedBytes)]);
    if (isDownloading) return t('offlineGuide.progress', { storedCount, photoCount });
    return joinTextParts([
      t('offlineGuide.photoCount', { count: photoCount }),
      !!sizeBytes && formatSize(sizeBytes),
    ]);
  }

  function removeRegion(): void {
    const onConfirm = (): void => void dispatch(regionRemoved(region));
    // Not `isDownloading`, which is also true when a sync has added one photo to a complete region.
    if (storedCount < photoCount / 2) return onConfirm();
    requestConfirmation({
      title: t('offlineGuide.confirmRemoval.title', { region: regionName }),
      message: t('offlineGuide.confirmRemoval.message'),
      confirmLabel: t('offlineGuide.confirmRemoval.confirm'),
      cancelLabel: t('offlineGuide.confirmRemoval.keep'),
      onConfirm,
    });
  }

  return (
    <View style={styles.region}>
      <View style={styles.row}>
        <View style={styles.image}>
          <BackgroundImage source={REGION_IMAGES[region]} />
        </View>
        <View accessible style={styles.texts}>
          <AppText variant="rowTitle">{regionName}</AppText>
          <AppText
            variant={isComplete ? 'captionStrong' : 'caption'}
            color={isComplete ? 'success' : 'textMuted'}
          >
            {describeRegion()}
          </AppText>
        </View>
        {isSaved ? (
          <IconButton
            variant="neutral"
            icon={isComplete ? 'trash' : 'close'}
            iconSize={15}
            label={t(`offlineGuide.actions.${isComplete ? 'remove' : 'cancel'}`, { region: regionName })}
            onPress={removeRegion}
          />
        ) : (
          <IconButton
            variant="tinted"
            icon="download"
            iconSize={16}
            label={t('offlineGuide.actions.save', { region: regionName })}
            disabled={!sizeBytes || isOffline}
            onPress={() => dispatch(regionsSaved([region]))}
          />
        )}
      </View>
      {isDownloading && <DownloadProgress regionName={regionName} fraction={storedCount / photoCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { gap: SPACING.md, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  image: { width: 52, height: 52, overflow: 'hidden', borderRadius: RADII.input },
  texts: { flex: 1, gap: 2 },
});
