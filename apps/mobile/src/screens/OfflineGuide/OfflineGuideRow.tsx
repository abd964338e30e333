import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/controls/ListRow';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectStoredBytes } from '../../store/photoFiles.slice';
import { useFormatSize } from './useFormatSize';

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
