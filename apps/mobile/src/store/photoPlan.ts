import type { OfflinePhoto } from '@kerasma/shared';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { getPhotoFileName, getShardKey, type FileShard } from './photoFiles.slice';

type PhotosByFileName = Map<string, OfflinePhoto>;

/** Photos that the phone should store, by the shard keys of the photo files slice. */
export type PhotoPlan = Map<string, PhotosByFileName>;

interface ShardStatus {
  missingPhotos: OfflinePhoto[];
  storedCount: number;
  storedBytes: number;
}

export function createPhotoPlan(photos: OfflinePhoto[]): PhotoPlan {
  const plan: PhotoPlan = new Map();
  for (const photo of photos) {
    const fileName = getPhotoFileName(photo);
    const shardKey = getShardKey(fileName);
    plan.set(shardKey, (plan.get(shardKey) ?? new Map()).set(fileName, photo));
  }
  return plan;
}

export function isFilePlanned(plan: PhotoPlan, fileName: string): boolean {
  return plan.get(getShardKey(fileName))?.has(fileName) ?? false;
}

const getShardStatus = weakMapMemoize(
  (photos: PhotosByFileName, files: FileShard | undefined): ShardStatus => {
    const missingPhotos: OfflinePhoto[] = [];
    let storedBytes = 0;
    photos.forEach((photo, fileName) => {
      const file = files?.[fileName];
      if (file) storedBytes += file.sizeBytes;
      else missingPhotos.push(photo);
    });
    return { missingPhotos, storedCount: photos.size - missingPhotos.length, storedBytes };
  },
);

/** Compares `plan` with the stored files. Only the shards that changed since the last call are read again. */
export function listShardStatuses(plan: PhotoPlan, shardsByKey: Record<string, FileShard>): ShardStatus[] {
  return Array.from(plan, ([shardKey, photos]) => getShardStatus(photos, shardsByKey[shardKey]));
}
