import type { ApiClient } from '../api/apiClient';
import type { DeviceServices } from '../device/DeviceServices';

/** The extra argument of every thunk and listener. */
export interface ThunkServices {
  apiClient: ApiClient;
  deviceServices: DeviceServices;
}
