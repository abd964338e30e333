import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedFile } from '../DeviceServices';

// Leaves the server's widest size, 1920 px, to a portrait photo too.
const MAX_PHOTO_DIMENSION = 2560;

export async function pickPhotos(maxCount: number): Promise<PickedFile[]> {
  // The library reads a selectionLimit of 0 as unlimited.
  if (maxCount < 1) return [];

  const response = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Without the next four options iOS can return HEIC, which the server cannot decode.
    assetRepresentationMode: 'compatible',
    quality: 0.8,
    maxWidth: MAX_PHOTO_DIMENSION,
    maxHeight: MAX_PHOTO_DIMENSION,
  });
  if (response.errorCode) {
    throw new Error(`The photo picker failed with code ${response.errorCode}: ${response.errorMessage}`);
  }

  // Android's fallback for phones without the system photo picker ignores selectionLimit.
  const assets = (response.assets ?? []).slice(0, maxCount);
  return assets.flatMap(({ uri, fileName: name = 'photo.jpg', type = 'image/jpeg', fileSize }) =>
    uri ? [{ name, uri, sizeBytes: fileSize, formDataPart: { uri, name, type } }] : [],
  );
}
