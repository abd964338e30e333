import type { Coordinates } from '@kerasma/shared';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../components/feedback/Toast';
import { useDeviceServices } from '../device/DeviceServicesContext';
import { useAppDispatch } from '../store/hooks';
import { locationSettingsOpened } from '../store/location.slice';

interface ExternalLinks {
  openUrl: (url: string) => void;
  openDirections: (destination: Coordinates & { name: string }) => void;
  openLocationSettings: (target: 'permission' | 'services') => void;
}

/** Opens other apps, and says so when none can handle the link. */
export function useExternalLinks(): ExternalLinks {
  const { t } = useTranslation();
  const { links, location } = useDeviceServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showFailure = (): void => showToast({ message: t('errors.noAppForLink') });

  return {
    openUrl: url => void links.openUrl(url).catch(showFailure),
    openDirections: ({ lat, lng, name }) => void links.openDirections({ lat, lng }, name).catch(showFailure),
    openLocationSettings(target) {
      dispatch(locationSettingsOpened());
      location.openSettings(target).catch(showFailure);
    },
  };
}
