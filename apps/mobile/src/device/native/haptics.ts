import { trigger } from 'react-native-haptic-feedback';
import type { HapticsService } from '../DeviceServices';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: HapticsService = {
  trigger: feedback => trigger(FEEDBACK_TYPES[feedback]),
};
