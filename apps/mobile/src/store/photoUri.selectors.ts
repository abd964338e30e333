import { PHOTO_WIDTHS, type PhotoSize } from '@kerasma/shared';
import { selectPhotoFileUri } from './photoFiles.slice';
import type { RootState } from './store';

interface PhotoRequest {
  apiBaseUrl: string;
  url: string;
  size: PhotoSize;
}

/** Prefers a stored file of any size, because a signal that the phone reports can be too weak for a download. */
export function selectPhotoUri(state: RootState, { apiBaseUrl, url, size }: PhotoRequest): string {
  return (
    selectPhotoFileUri(state, { url, size }) ??
    selectPhotoFileUri(state, { url, size: 'card' }) ??
    selectPhotoFileUri(state, { url, size: 'full' }) ??
    getRemotePhotoUri({ apiBaseUrl, url, size })
  );
}

export function getRemotePhotoUri({ apiBaseUrl, url, size }: PhotoRequest): string {
  return `${apiBaseUrl}${url}?width=${PHOTO_WIDTHS[size]}`;
}
