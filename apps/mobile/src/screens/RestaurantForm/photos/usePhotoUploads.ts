import { MAX_PHOTO_BYTES } from '@kerasma/shared';
import { useEffect, useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { toApiFailure, type ApiFailure } from '../../../api/ApiFailure';
import { useUploadPhotoMutation } from '../../../api/restaurantForm.api';
import type { PickedFile } from '../../../device/DeviceServices';

export type PhotoFieldName = 'photoUrls' | 'menuImageUrls';

export interface PhotoUpload {
  id: string;
  fieldName: PhotoFieldName;
  file: PickedFile;
  /** The uploaded fraction. Absent while the upload waits for its turn. */
  progress?: number;
  failure?: ApiFailure;
}

export interface PhotoUploads {
  /** Waiting, running and failed uploads. A finished one leaves the list. */
  uploads: PhotoUpload[];
  addFiles: (fieldName: PhotoFieldName, files: PickedFile[]) => void;
  retryUpload: (upload: PhotoUpload) => void;
  removeUpload: (upload: PhotoUpload) => void;
}

/** Uploads one file at a time, which keeps the picked order and gives each file the whole of a weak signal. */
export function usePhotoUploads(onUploaded: (fieldName: PhotoFieldName, url: string) => void): PhotoUploads {
  const [uploadPhoto] = useUploadPhotoMutation();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const queue = useRef(Promise.resolve());
  const [queuedIds] = useState(() => new Set<string>());

  useEffect(() => () => queuedIds.clear(), [queuedIds]);

  function updateUpload(id: string, changes: Partial<PhotoUpload>): void {
    setUploads(current => current.map(upload => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  function removeUpload({ id }: PhotoUpload): void {
    queuedIds.delete(id);
    setUploads(current => current.filter(upload => upload.id !== id));
  }

  async function sendUpload(upload: PhotoUpload): Promise<void> {
    const { id, fieldName, file } = upload;
    if (!queuedIds.has(id)) return;

    updateUpload(id, { progress: 0 });
    const result = await uploadPhoto({ file, onProgress: progress => updateUpload(id, { progress }) });
    if (!queuedIds.delete(id)) return;

    if (result.data) {
      onUploaded(fieldName, result.data.url);
      removeUpload(upload);
    } else {
      updateUpload(id, { failure: toApiFailure(result.error) });
    }
  }

  function enqueueUpload(upload: PhotoUpload): void {
    if ((upload.file.sizeBytes ?? 0) > MAX_PHOTO_BYTES) {
      updateUpload(upload.id, { failure: { kind: 'refused', code: 'payloadTooLarge' } });
      return;
    }
    updateUpload(upload.id, { progress: undefined, failure: undefined });
    queuedIds.add(upload.id);
    queue.current = queue.current.then(() => sendUpload(upload));
  }

  function addFiles(fieldName: PhotoFieldName, files: PickedFile[]): void {
    const addedUploads = files.map(file => ({ id: createUuid(), fieldName, file }));
    setUploads(current => [...current, ...addedUploads]);
    addedUploads.forEach(enqueueUpload);
  }

  return { uploads, addFiles, retryUpload: enqueueUpload, removeUpload };
}
