import Share from 'react-native-share';
import { mockDevice, mockFetch, resetBlobUtilMock } from '../../../test/blobUtilMock';
import { share } from './share';

jest.mock('react-native-blob-util', () => jest.requireActual('../../../test/blobUtilMock').blobUtilMock);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const EXPORT_REQUEST = {
  url: 'https://api.example.com/editor/restaurants/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'guide.xlsx',
};

beforeEach(resetBlobUtilMock);

it('shares a link without failing on a cancel', async () => {
  const content = { title: 'Mylos', message: 'Mylos, Chania', url: 'https://api.example.com/r/1' };

  await share.shareLink(content);

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ ...content, failOnCancel: false }));
});

it('downloads with the given headers', async () => {
  await share.shareDownload(EXPORT_REQUEST);

  expect(mockFetch).toHaveBeenCalledWith('GET', EXPORT_REQUEST.url, EXPORT_REQUEST.headers);
});

it('shares a download under its file name', async () => {
  await share.shareDownload(EXPORT_REQUEST);

  expect(Share.open).toHaveBeenCalledWith({ url: 'file:///cache/guide.xlsx', failOnCancel: false });
});

it('opens no sheet when the download fails', async () => {
  mockDevice.response = { status: 401 };

  await expect(share.shareDownload(EXPORT_REQUEST)).rejects.toMatchObject({ status: 401 });
  expect(Share.open).not.toHaveBeenCalled();
});
