import { createShakeDetector } from '@kerasma/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppSelector } from '../../store/hooks';

/** Runs the accelerometer only while the calling screen is in front and shaking is switched on. */
export function useShake(onShake: () => void): void {
  const { accelerometer, haptics } = useDeviceServices();
  const isFocused = useIsFocused();
  const isAllowed = useAppSelector(
    state => state.settings.isShakeEnabled && state.deviceStatus.isInForeground,
  );
  const handleShake = useEffectEvent(onShake);

  useEffect(() => {
    if (!isFocused || !isAllowed) return;
    const detectShake = createShakeDetector();
    return accelerometer.subscribe(sample => {
      if (!detectShake(sample)) return;
      haptics.trigger('impact');
      handleShake();
    });
  }, [isFocused, isAllowed, accelerometer, haptics]);
}
