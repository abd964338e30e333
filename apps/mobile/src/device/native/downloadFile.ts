import BlobUtil from 'react-native-blob-util';
import type { ReactNativeBlobUtilResponseInfo } from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { DownloadError } from '../DownloadError';

export const PARTIAL_FILE_SUFFIX = '.part';

const CONNECT_TIMEOUT_MS = 10_000;
// The library sets no read timeout for a download to a file on Android.
const DOWNLOAD_TIMEOUT_MS = 60_000;
const MIN_FREE_BYTES = 5_000_000;

interface DownloadRequest {
  url: string;
  path: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export async function removeIfExists(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) await BlobUtil.fs.unlink(path);
}

async function isDiskFull(): Promise<boolean> {
  const space = await BlobUtil.fs.df();
  return Number(space.free ?? space.internal_free) < MIN_FREE_BYTES;
}

async function fetchToFile({
  url,
  path,
  headers,
  signal,
}: DownloadRequest): Promise<ReactNativeBlobUtilResponseInfo> {
  if (signal?.aborted) throw new DownloadError(url, 'cancelled');

  const task = BlobUtil.config({ path, timeout: CONNECT_TIMEOUT_MS }).fetch('GET', url, headers);
  const cancelTask = (): void => void task.cancel();
  const timeoutId = setTimeout(cancelTask, DOWNLOAD_TIMEOUT_MS);
  signal?.addEventListener('abort', cancelTask);
  try {
    return (await task).info();
  } catch {
    if (signal?.aborted) throw new DownloadError(url, 'cancelled');
    // Android reports a failed write as an interrupted download.
    throw new DownloadError(url, (await isDiskFull()) ? 'storage' : 'network');
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', cancelTask);
  }
}

function assertCompleteResponse(
  url: string,
  response: ReactNativeBlobUtilResponseInfo,
  sizeBytes: number,
): void {
  if (response.status !== 200) throw new DownloadError(url, 'status', response.status);

  const headers = new Headers(response.headers);
  // A captive portal answers every request with its own page and status 200.
  if (headers.get('content-type')?.includes('html')) throw new DownloadError(url, 'network');
  // iOS ignores a failed write, so a full disk shows only as a short file.
  if (sizeBytes < Number(headers.get('content-length'))) throw new DownloadError(url, 'storage');
  if (sizeBytes === 0) throw new DownloadError(url, 'network');
}

/** Stores the whole response at `path`, or nothing, and resolves to its size. Rejects with a DownloadError. */
export async function downloadFile(request: DownloadRequest): Promise<number> {
  const { url, path } = request;
  const partialPath = `${path}.${createUuid()}${PARTIAL_FILE_SUFFIX}`;
  try {
    const response = await fetchToFile({ ...request, path: partialPath });
    // An empty body may leave no file.
    const sizeBytes = (await BlobUtil.fs.exists(partialPath))
      ? (await BlobUtil.fs.stat(partialPath)).size
      : 0;
    assertCompleteResponse(url, response, sizeBytes);
    // On iOS, mv refuses to overwrite.
    await removeIfExists(path);
    await BlobUtil.fs.mv(partialPath, path);
    return sizeBytes;
  } catch (error) {
    // A failed removal must not replace the cause of the failure.
    await removeIfExists(partialPath).catch(() => {});
    throw error instanceof DownloadError ? error : new DownloadError(url, 'storage');
  }
}
