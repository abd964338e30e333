import type { Coordinates } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExternalLinks } from '../../../hooks/useExternalLinks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../store/hooks';
import { requestLocation, selectIslandPosition, selectLocationStatus } from '../../../store/location.slice';
import { createThemedStyles, RADII, SHADOWS, SPACING } from '../../../theme';
import { IconButton } from '../../controls/IconButton';
import { useShowToast } from '../../feedback/Toast';

/** Floats over the map. Asks for permission if needed, and says why when there is no position to show. */
export function LocateButton({ onLocated }: { onLocated: (position: Coordinates) => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { openLocationSettings } = useExternalLinks();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isLocating = useAppSelector(state => selectLocationStatus(state) === 'locating');

  async function locate(): Promise<void> {
    const locationRequest = dispatch(requestLocation());
    // A known position moves the map at once, while the newer one is being read.
    if (!selectIslandPosition(store.getState())) await locationRequest;
    const position = selectIslandPosition(store.getState());
    if (position) return onLocated(position);

    const status = selectLocationStatus(store.getState());
    if (status === 'denied' || status === 'servicesOff') {
      const openSettings = (): void => openLocationSettings(status === 'denied' ? 'permission' : 'services');
      const action = { label: t('results.nearby.openSettings'), onPress: openSettings };
      showToast({ message: t(`results.nearby.${status}.title`), action });
    } else {
      showToast({ message: t(`results.nearby.${status === 'located' ? 'offIsland' : 'timedOut'}.title`) });
    }
  }

  return (
    <View style={styles.button}>
      <IconButton
        icon={isLocating ? 'hourglass' : 'locate'}
        label={t('results.map.locate')}
        aria-busy={isLocating}
        onPress={() => void locate()}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    position: 'absolute',
    top: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.control,
  },
}));
