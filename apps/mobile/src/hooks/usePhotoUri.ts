import type { PhotoSize } from '@kerasma/shared';
import { use } from 'react';
import { ApiBaseUrlContext } from '../api/ApiBaseUrlContext';
import { useAppSelector } from '../store/hooks';
import { selectPhotoUri } from '../store/photoUri.selectors';

export function usePhotoUri(url: string | undefined, size: PhotoSize): string | undefined {
  const apiBaseUrl = use(ApiBaseUrlContext);
  return useAppSelector(state => (url ? selectPhotoUri(state, { apiBaseUrl, url, size }) : undefined));
}
