import { createSelector } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/controls/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/store';
import { useFormatSize } from './useFormatSize';

const selectStoredBytes = createSelector([(state: RootState) => state.photoFiles.byFileName], byFileName =>
  Object.values(byFileName).reduce((sum, file) => sum + file.sizeBytes, 0),
);

export function OfflineGuideRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatSize = useFormatSize();
  const storedBytes = useAppSelector(selectStoredBytes);

  return (
    <ListRow
      icon="download"
      label={t('offlineGuide.title')}
      value={storedBytes > 0 ? formatSize(storedBytes) : undefined}
      onPress={() => navigation.navigate('OfflineGuide')}
    />
  );
}
