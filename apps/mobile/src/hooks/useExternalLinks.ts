import type { Coordinates } from '@kerasma/shared';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/feedback/Toast';
import { useDeviceServices } from '../device/DeviceServicesContext';

interface ExternalLinks {
  openUrl: (url: string) => void;
  openDirections: (destination: Coordinates & { name: string }) => void;
}

/** Opens other apps, and says so when none can handle the link. */
export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation();
  const { links } = useDeviceServices();
  const showToast = useShowToast();
  const showFailure = (): void => showToast({ message: t('errors.noAppForLink') });

  return {
    openUrl: url => void links.openUrl(url).catch(showFailure),
    openDirections: ({ lat, lng, name }) => void links.openDirections({ lat, lng }, name).catch(showFailure),
  };
}
