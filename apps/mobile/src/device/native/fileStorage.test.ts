import { blobUtilMock, mockDevice, mockFiles, resetBlobUtilMock } from '../../../test/blobUtilMock';
import { createFileStorage } from './fileStorage';

jest.mock('react-native-blob-util', () => jest.requireActual('../../../test/blobUtilMock').blobUtilMock);

const PHOTO_URL = 'https://api.example.com/photos/1';

beforeEach(() => {
  resetBlobUtilMock();
  jest.useFakeTimers();
});

it('lists a downloaded image with its file URI and size', async () => {
  const storage = createFileStorage();

  await storage.downloadImage(PHOTO_URL, '1.webp');

  expect(await storage.listFiles()).toEqual([
    { fileName: '1.webp', uri: 'file:///documents/photos/1.webp', sizeBytes: 100 },
  ]);
});

it('does not list a download in progress', async () => {
  const storage = createFileStorage();
  mockDevice.response = { outcome: 'stalled' };

  void storage.downloadImage(PHOTO_URL, '1.webp');
  await jest.advanceTimersByTimeAsync(0);

  expect(await storage.listFiles()).toEqual([]);
});

it('removes the partial files of an earlier run', async () => {
  mockFiles.set('/documents/photos/1.webp.abc.part', 40);

  await createFileStorage().listFiles();

  expect(mockFiles.size).toBe(0);
});

it('excludes its directory from the iOS backup', async () => {
  await createFileStorage().listFiles();

  expect(blobUtilMock.ios.excludeFromBackupKey).toHaveBeenCalledWith('/documents/photos');
});

it('recovers after it once failed to create its directory', async () => {
  const storage = createFileStorage();
  blobUtilMock.fs.mkdir.mockRejectedValueOnce(new Error('No space left on device'));

  await expect(storage.downloadImage(PHOTO_URL, '1.webp')).rejects.toMatchObject({ reason: 'storage' });
  await expect(storage.downloadImage(PHOTO_URL, '1.webp')).resolves.toMatchObject({ fileName: '1.webp' });
});

it('removes a file', async () => {
  mockFiles.set('/documents/photos/1.webp', 100);

  await createFileStorage().removeFile('1.webp');

  expect(mockFiles.size).toBe(0);
});
