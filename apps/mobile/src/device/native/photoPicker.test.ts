import { launchImageLibrary } from 'react-native-image-picker';
import { pickPhotos } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const ASSET = { uri: 'file:///tmp/dakos.jpg', fileName: 'dakos.jpg', type: 'image/jpeg', fileSize: 2048 };

beforeEach(() =>
  jest
    .mocked(launchImageLibrary)
    .mockReset()
    .mockResolvedValue({ assets: [ASSET] }),
);

it('returns a form part for each photo', async () => {
  expect(await pickPhotos(3)).toEqual([
    {
      name: 'dakos.jpg',
      uri: ASSET.uri,
      sizeBytes: 2048,
      formDataPart: { uri: ASSET.uri, name: 'dakos.jpg', type: 'image/jpeg' },
    },
  ]);
});

it('asks for a format that the server can decode', async () => {
  await pickPhotos(3);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ assetRepresentationMode: 'compatible', quality: 0.8, maxWidth: 2560 }),
  );
});

it('returns at most maxCount photos', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [ASSET, ASSET, ASSET] });

  expect(await pickPhotos(2)).toHaveLength(2);
});

it('opens no picker when maxCount is 0', async () => {
  await pickPhotos(0);

  expect(launchImageLibrary).not.toHaveBeenCalled();
});

it('returns no photos after a cancel', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  expect(await pickPhotos(3)).toEqual([]);
});

it('rejects with the error code of the picker', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

  await expect(pickPhotos(3)).rejects.toThrow('code permission');
});
