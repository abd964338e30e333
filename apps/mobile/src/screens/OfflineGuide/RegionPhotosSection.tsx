import { REGIONS } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListOfflineSizesQuery } from '../../api/offlineGuide.api';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { LoadFailureBanner } from '../../components/feedback/LoadFailureBanner';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { RowGroup } from '../../components/layout/RowGroup';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { selectIsOffline } from '../../store/catalog/catalog.selectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { regionsSaved, selectSavedRegions } from '../../store/offlineGuide.slice';
import { SPACING } from '../../theme';
import { RegionRow } from './RegionRow';
import { useFormatSize } from './useFormatSize';

export function RegionPhotosSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatSize = useFormatSize();
  const isOffline = useAppSelector(selectIsOffline);
  const savedRegions = useAppSelector(selectSavedRegions);
  const { data, error, refetch } = useListOfflineSizesQuery(undefined, {
    skip: isOffline,
    refetchOnMountOrArgChange: true,
  });

  const sizes = data?.items ?? [];
  const unsavedSizes = sizes.filter(
    ({ region, photoCount }) => photoCount > 0 && !savedRegions.includes(region),
  );
  const unsavedBytes = unsavedSizes.reduce((sum, size) => sum + size.sizeBytes, 0);

  return (
    <View style={styles.section}>
      <View>
        <SectionHeader title={t('offlineGuide.photosTitle')} />
        <AppText color="textMuted">{t('offlineGuide.photosMessage')}</AppText>
      </View>
      <OfflineBanner message={t('offlineGuide.offline')} />
      {!data && !isOffline && <LoadFailureBanner error={error} onRetry={refetch} />}
      <RowGroup>
        {REGIONS.map(region => (
          <RegionRow
            key={region}
            region={region}
            sizeBytes={sizes.find(size => size.region === region)?.sizeBytes}
          />
        ))}
      </RowGroup>
      {unsavedSizes.length > 1 && !isOffline && (
        <Button
          icon="download"
          label={t(savedRegions.length > 0 ? 'offlineGuide.saveRest' : 'offlineGuide.saveAll', {
            size: formatSize(unsavedBytes),
          })}
          onPress={() => dispatch(regionsSaved(unsavedSizes.map(size => size.region)))}
        />
      )}
      <AppText variant="caption" color="textMuted" style={styles.note}>
        {t('offlineGuide.favouritesNote')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  note: { textAlign: 'center' },
});
