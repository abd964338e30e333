import type { OfflinePhoto } from '@kerasma/shared';
import { DownloadError } from '../device/DownloadError';
import { photoDownloadsFailed, photoDownloadsStarted, type DownloadFailure } from './offlineGuide.slice';
import { selectMissingPhotos } from './offlinePhotos.selectors';
import { getPhotoFileName, photoFilesAdded, photoFilesRemoved } from './photoFiles.slice';
import { getRemotePhotoUri } from './photoUri.selectors';
import type { AppThunk } from './store';

/** The number of parallel downloads, and of files per store update. */
const BATCH_SIZE = 4;

function toDownloadFailure(error: unknown): DownloadFailure {
  if (!(error instanceof DownloadError) || error.reason === 'storage') return 'storage';
  return error.reason === 'status' ? 'server' : 'network';
}

/** Stores the files that arrive, and resolves to the failures of the others. */
function downloadBatch(photos: OfflinePhoto[], signal: AbortSignal): AppThunk<Promise<DownloadFailure[]>> {
  return async (dispatch, _getState, { apiClient, deviceServices: { fileStorage } }) => {
    const results = await Promise.allSettled(
      photos.map(photo => {
        const url = getRemotePhotoUri({ apiBaseUrl: apiClient.baseUrl, ...photo });
        return fileStorage.downloadImage(url, getPhotoFileName(photo), signal);
      }),
    );
    dispatch(
      photoFilesAdded(results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : []))),
    );
    return results.flatMap(result =>
      result.status === 'rejected' ? [toDownloadFailure(result.reason)] : [],
    );
  };
}

/** Continues past a single failed photo, and stops when a whole batch fails. Never rejects. */
export function downloadMissingPhotos(signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(photoDownloadsStarted());
    const photos = selectMissingPhotos(getState());

    let failure: DownloadFailure | undefined;
    for (let offset = 0; offset < photos.length; offset += BATCH_SIZE) {
      const failures = await dispatch(downloadBatch(photos.slice(offset, offset + BATCH_SIZE), signal));
      if (signal.aborted) return;
      failure = failures[0] ?? failure;
      if (failures.length === BATCH_SIZE) break;
    }
    if (failure) dispatch(photoDownloadsFailed(failure));
  };
}

/** A file that cannot be removed is listed again at the next start, and removed then. */
export function removePhotoFiles(fileNames: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices: { fileStorage } }) => {
    if (fileNames.length === 0) return;
    dispatch(photoFilesRemoved(fileNames));
    await Promise.allSettled(fileNames.map(fileName => fileStorage.removeFile(fileName)));
  };
}
