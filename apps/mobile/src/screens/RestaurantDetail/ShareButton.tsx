import type { CatalogRestaurant } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '../../components/controls/IconButton';
import { useShowToast } from '../../components/feedback/Toast';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppSelector } from '../../store/hooks';

interface ShareButtonProps extends Pick<IconButtonProps, 'style'> {
  restaurant: CatalogRestaurant;
}

export function ShareButton({ restaurant, style }: ShareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatLocality } = useFormatters();
  const { share } = useDeviceServices();
  const showToast = useShowToast();
  const publicUrl = useAppSelector(state => state.catalog.summary?.guide.publicUrl);

  function shareRestaurant(): void {
    const name = formatName(restaurant);
    const message = t('detail.shareMessage', { name, locality: formatLocality(restaurant) });
    // An interrupted first sync stores restaurants without `publicUrl`.
    const url = publicUrl ? `${publicUrl}/r/${restaurant.id}` : `kerasma://r/${restaurant.id}`;
    share
      .shareLink({ title: name, message, url })
      .catch(() => showToast({ message: t('detail.shareFailed') }));
  }

  return <IconButton icon="share" label={t('detail.share')} onPress={shareRestaurant} style={style} />;
}
