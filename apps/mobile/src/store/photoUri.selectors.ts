import { PHOTO_WIDTHS, type PhotoSize } from '@kerasma/shared';
import { selectIsOffline } from './catalog/catalog.selectors';
import { selectPhotoFileUri } from './photoFiles.slice';
import type { RootState } from './store';

interface PhotoRequest {
  apiBaseUrl: string;
  url: string;
  size: PhotoSize;
}

/** Prefers a file on the phone, except that the full size is downloaded while there is a signal. */
export function selectPhotoUri(state: RootState, { apiBaseUrl, url, size }: PhotoRequest): string {
  const acceptsCardSize = size !== 'full' || selectIsOffline(state);
  return (
    (acceptsCardSize ? selectPhotoFileUri(state, { url, size: 'card' }) : undefined) ??
    selectPhotoFileUri(state, { url, size: 'full' }) ??
    getRemotePhotoUri({ apiBaseUrl, url, size })
  );
}

export function getRemotePhotoUri({ apiBaseUrl, url, size }: PhotoRequest): string {
  return `${apiBaseUrl}${url}?width=${PHOTO_WIDTHS[size]}`;
}
