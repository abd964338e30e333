import { getPhotoId, type OfflinePhoto } from '@kerasma/shared';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredFile } from '../device/DeviceServices';

interface PhotoFilesState {
  /** Mirrors the file storage, which is listed at start-up. */
  byFileName: Record<string, StoredFile>;
}

const initialState: PhotoFilesState = { byFileName: {} };

export function getPhotoFileName({ url, size }: OfflinePhoto): string {
  return `${getPhotoId(url)}-${size}.jpg`;
}

export const photoFilesSlice = createSlice({
  name: 'photoFiles',
  initialState,
  reducers: {
    photoFilesAdded(state, { payload: files }: PayloadAction<StoredFile[]>) {
      for (const file of files) state.byFileName[file.fileName] = file;
    },
    photoFilesRemoved(state, { payload: fileNames }: PayloadAction<string[]>) {
      for (const fileName of fileNames) delete state.byFileName[fileName];
    },
  },
  selectors: {
    selectPhotoFileUri: (state, photo: OfflinePhoto): string | undefined =>
      state.byFileName[getPhotoFileName(photo)]?.uri,
  },
});

export const { photoFilesAdded, photoFilesRemoved } = photoFilesSlice.actions;
export const { selectPhotoFileUri } = photoFilesSlice.selectors;
