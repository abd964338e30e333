import type { FileStorage, KeyValueStorage, StoredFile } from '../../src/device/DeviceServices';
import { DownloadError, type DownloadFailureReason } from '../../src/device/DownloadError';
import { FAKE_PHOTO_BYTES } from '../fakeServer/state';
import { waitForDelay } from '../waitForDelay';
import type { FakeNetwork } from './sensors';

export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Every successful write in order. `value` is null for a removal. */
  readonly writes: { key: string; value: string | null }[] = [];
  failsReads = false;
  failsWrites = false;

  getItem = async (key: string) => this.readValues().get(key) ?? null;
  getAllKeys = async () => [...this.readValues().keys()];
  getMany = async (keys: string[]) => {
    const values = this.readValues();
    return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
  };

  setItem = async (key: string, value: string) => this.writeValue(key, value);
  setMany = async (entries: Record<string, string>) =>
    Object.entries(entries).forEach(([key, value]) => this.writeValue(key, value));
  removeItem = async (key: string) => this.writeValue(key, null);
  removeMany = async (keys: string[]) => keys.forEach(key => this.writeValue(key, null));

  private readValues() {
    if (this.failsReads) throw new Error('Storage read failed because failsReads is true');
    return this.values;
  }

  private writeValue(key: string, value: string | null) {
    if (this.failsWrites) throw new Error(`Storage write of key ${key} failed because failsWrites is true`);
    if (value === null) this.values.delete(key);
    else this.values.set(key, value);
    this.writes.push({ key, value });
  }
}

/** The transfer behind `fileStorage.downloadImage` and `share.shareDownload`. */
export class FakeDownloads {
  delayMs = 0;
  /** Fails the downloads whose URL contains `urlPart`, or every download when `urlPart` is absent. */
  failure?: { reason: DownloadFailureReason; status?: number; urlPart?: string };
  readonly requestedUrls: string[] = [];

  constructor(private readonly network: FakeNetwork) {}

  async downloadUrl(url: string, signal?: AbortSignal) {
    this.requestedUrls.push(url);
    await waitForDelay(this.delayMs, signal);
    if (signal?.aborted) throw new DownloadError(url, 'cancelled');
    if (!this.network.isOnline) throw new DownloadError(url, 'network');
    if (this.failure && url.includes(this.failure.urlPart ?? '')) {
      throw new DownloadError(url, this.failure.reason, this.failure.status);
    }
  }
}

export class FakeFileStorage implements FileStorage {
  readonly files = new Map<string, StoredFile>();

  constructor(private readonly downloads: FakeDownloads) {}

  listFiles = async () => [...this.files.values()];

  downloadImage = async (url: string, fileName: string, signal?: AbortSignal) => {
    await this.downloads.downloadUrl(url, signal);
    const file = { fileName, uri: `file:///photos/${fileName}`, sizeBytes: FAKE_PHOTO_BYTES };
    this.files.set(fileName, file);
    return file;
  };

  removeFile = async (fileName: string) => {
    this.files.delete(fileName);
  };
}
