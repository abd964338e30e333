import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { ShareService } from '../DeviceServices';
import { downloadFile } from './downloadFile';

export const share: ShareService = {
  async shareLink({ title, message, url }) {
    await Share.open({ title, subject: title, message, url, failOnCancel: false });
  },
  async shareDownload({ url, headers, fileName }) {
    // The receiving app may read the file after the sheet closes, so its removal is left to the system.
    const path = `${BlobUtil.fs.dirs.CacheDir}/${fileName}`;
    await downloadFile({ url, headers, path });
    await Share.open({ url: `file://${path}`, failOnCancel: false });
  },
};
