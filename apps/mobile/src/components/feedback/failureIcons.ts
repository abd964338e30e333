import type { ApiFailure } from '../../api/ApiFailure';
import type { IconName } from '../../theme';

export const FAILURE_ICONS: Record<ApiFailure['kind'], IconName> = {
  offline: 'offline',
  timeout: 'hourglass',
  server: 'server',
  refused: 'alert',
};
