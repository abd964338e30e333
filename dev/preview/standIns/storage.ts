import type { FileStorage, KeyValueStorage, StoredFile } from '@kerasma/mobile/src/device/DeviceServices';
import { DownloadError } from '@kerasma/mobile/src/device/DownloadError';
import { createStore, del, delMany, entries, get, getMany, keys, set, setMany } from 'idb-keyval';

export function createKeyValueStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getItem: async key => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: key => del(key, store),
    getAllKeys: () => keys<string>(store),
    async getMany(requestedKeys) {
      const values = await getMany<string>(requestedKeys, store);
      return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: values => setMany(Object.entries(values), store),
    removeMany: removedKeys => delMany(removedKeys, store),
  };
}

export async function downloadBlob(url: string, options: RequestInit): Promise<Blob> {
  const throwTransferError = (): never => {
    throw new DownloadError(url, options.signal?.aborted ? 'cancelled' : 'network');
  };
  const response = await fetch(url, { ...options, cache: 'no-store' }).catch(throwTransferError);
  if (!response.ok) throw new DownloadError(url, 'status', response.status);
  return response.blob().catch(throwTransferError);
}

export function createFileStorage(databaseName: string): FileStorage {
  const store = createStore(databaseName, 'files');
  const urisByFileName = new Map<string, string>();

  function describeFile(fileName: string, blob: Blob): StoredFile {
    const uri = urisByFileName.get(fileName) ?? URL.createObjectURL(blob);
    urisByFileName.set(fileName, uri);
    return { fileName, uri, sizeBytes: blob.size };
  }

  return {
    listFiles: async () => (await entries<string, Blob>(store)).map(entry => describeFile(...entry)),
    async downloadImage(url, fileName, signal) {
      const blob = await downloadBlob(url, { signal });
      await set(fileName, blob, store).catch(() => {
        throw new DownloadError(url, 'storage');
      });
      urisByFileName.delete(fileName);
      return describeFile(fileName, blob);
    },
    async removeFile(fileName) {
      await del(fileName, store);
      URL.revokeObjectURL(urisByFileName.get(fileName) ?? '');
      urisByFileName.delete(fileName);
    },
  };
}
