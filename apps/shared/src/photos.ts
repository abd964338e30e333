import type { RestaurantContent } from './schemas';

/** Maximum pixel widths of the stored sizes. `GET /photos/:id?width=` selects one. */
export const PHOTO_WIDTHS = { thumbnail: 288, card: 960, full: 1920 } as const;
export type PhotoSize = keyof typeof PHOTO_WIDTHS;

export interface OfflinePhoto {
  url: string;
  size: PhotoSize;
}

/** Lists the files that a phone stores for a restaurant. Menu images need the full size to be legible. */
export function getOfflinePhotos(
  restaurant: Pick<RestaurantContent, 'photoUrls' | 'menuImageUrls'>,
): OfflinePhoto[] {
  return [
    ...restaurant.photoUrls.map((url): OfflinePhoto => ({ url, size: 'card' })),
    ...restaurant.menuImageUrls.map((url): OfflinePhoto => ({ url, size: 'full' })),
  ];
}

/** Returns the id of a photo from its path, `/photos/:id`. */
export function getPhotoId(photoUrl: string): string {
  return photoUrl.slice(photoUrl.lastIndexOf('/') + 1);
}
