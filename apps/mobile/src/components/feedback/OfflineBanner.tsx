import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { selectIsOffline } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';
import { Banner } from './Banner';

interface OfflineBannerProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. */
export function OfflineBanner({ message, style }: OfflineBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!useAppSelector(selectIsOffline)) return null;
  return (
    <Banner
      icon="offline"
      title={t('common.offline')}
      message={message ?? t('common.offlineGuide')}
      style={style}
    />
  );
}
