import { getPhotoId, type OfflinePhoto } from '@kerasma/shared';
import { createSelector, createSlice, weakMapMemoize, type PayloadAction } from '@reduxjs/toolkit';
import type { StoredFile } from '../device/DeviceServices';

/** A photo id is hexadecimal, so this gives 256 shards. */
const SHARD_KEY_LENGTH = 2;

export type FileShard = Record<string, StoredFile>;

interface PhotoFilesState {
  /**
   * Mirrors the file storage, which is listed at start-up. It is sharded by file name, so that a download copies
   * and recounts one shard instead of every file.
   */
  shardsByKey: Record<string, FileShard>;
}

const initialState: PhotoFilesState = { shardsByKey: {} };

export function getPhotoFileName({ url, size }: OfflinePhoto): string {
  return `${getPhotoId(url)}-${size}.jpg`;
}

export function getShardKey(fileName: string): string {
  return fileName.slice(0, SHARD_KEY_LENGTH);
}

const getShardBytes = weakMapMemoize((shard: FileShard) =>
  Object.values(shard).reduce((sum, file) => sum + file.sizeBytes, 0),
);

export const photoFilesSlice = createSlice({
  name: 'photoFiles',
  initialState,
  reducers: {
    photoFilesAdded(state, { payload: files }: PayloadAction<StoredFile[]>) {
      for (const file of files) {
        const shard = (state.shardsByKey[getShardKey(file.fileName)] ??= {});
        shard[file.fileName] = file;
      }
    },
    photoFilesRemoved(state, { payload: fileNames }: PayloadAction<string[]>) {
      for (const fileName of fileNames) delete state.shardsByKey[getShardKey(fileName)]?.[fileName];
    },
  },
  selectors: {
    selectFileShards: state => state.shardsByKey,
    selectPhotoFileUri(state, photo: OfflinePhoto): string | undefined {
      const fileName = getPhotoFileName(photo);
      return state.shardsByKey[getShardKey(fileName)]?.[fileName]?.uri;
    },
    selectStoredBytes: createSelector([(state: PhotoFilesState) => state.shardsByKey], shardsByKey =>
      Object.values(shardsByKey).reduce((sum, shard) => sum + getShardBytes(shard), 0),
    ),
  },
});

export const { photoFilesAdded, photoFilesRemoved } = photoFilesSlice.actions;
export const { selectFileShards, selectPhotoFileUri, selectStoredBytes } = photoFilesSlice.selectors;
