import { mockDevice, mockFetch, mockFiles, resetBlobUtilMock } from '../../../test/blobUtilMock';
import { downloadFile } from './downloadFile';

jest.mock('react-native-blob-util', () => jest.requireActual('../../../test/blobUtilMock').blobUtilMock);

const REQUEST = { url: 'https://api.example.com/photos/1', path: '/documents/1.webp' };

beforeEach(() => {
  resetBlobUtilMock();
  jest.useFakeTimers();
});

it('stores the response at the path and leaves no partial file', async () => {
  await downloadFile(REQUEST);

  expect([...mockFiles]).toEqual([[REQUEST.path, 100]]);
});

it('replaces an existing file', async () => {
  mockFiles.set(REQUEST.path, 7);

  await downloadFile(REQUEST);

  expect(mockFiles.get(REQUEST.path)).toBe(100);
});

it.each([
  ['an error status', { status: 404 }, { reason: 'status', status: 404 }],
  [
    'a captive portal page',
    { headers: { 'content-type': 'text/html; charset=utf-8' } },
    { reason: 'network' },
  ],
  ['an empty body', { headers: {}, writtenBytes: 0 }, { reason: 'network' }],
  ['an interrupted transfer', { outcome: 'interrupted', writtenBytes: 40 }, { reason: 'network' }],
  ['a file shorter than its Content-Length', { writtenBytes: 40 }, { reason: 'storage' }],
])('refuses %s and keeps the previous file', async (_, response, expectedError) => {
  mockFiles.set(REQUEST.path, 7);
  mockDevice.response = response;

  await expect(downloadFile(REQUEST)).rejects.toMatchObject(expectedError);
  expect([...mockFiles]).toEqual([[REQUEST.path, 7]]);
});

it('reports an interruption on a full disk as a storage failure', async () => {
  mockDevice.response = { outcome: 'interrupted' };
  mockDevice.freeBytes = 0;

  await expect(downloadFile(REQUEST)).rejects.toMatchObject({ reason: 'storage' });
});

it('times out a stalled transfer', async () => {
  mockDevice.response = { outcome: 'stalled' };
  const result = downloadFile(REQUEST).catch(error => error);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(await result).toMatchObject({ reason: 'network' });
});

it('cancels the transfer when the signal aborts', async () => {
  mockDevice.response = { outcome: 'stalled' };
  const controller = new AbortController();
  const download = downloadFile({ ...REQUEST, signal: controller.signal });

  controller.abort();

  await expect(download).rejects.toMatchObject({ reason: 'cancelled' });
});

it('sends no request when the signal has already aborted', async () => {
  await expect(downloadFile({ ...REQUEST, signal: AbortSignal.abort() })).rejects.toMatchObject({
    reason: 'cancelled',
  });
  expect(mockFetch).not.toHaveBeenCalled();
});
