import type { StartAppListening } from './store';

export function addOfflinePhotoListeners(startListening: StartAppListening): void {
  void startListening;
}
