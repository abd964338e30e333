import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type { FileStorage, StoredFile } from '../DeviceServices';
import { DownloadError } from '../DownloadError';
import { downloadFile, PARTIAL_FILE_SUFFIX, removeIfExists } from './downloadFile';

export function createFileStorage(): FileStorage {
  // android/app/src/main/res/xml/data_extraction_rules.xml names this directory.
  const directory = `${BlobUtil.fs.dirs.DocumentDir}/photos`;
  let preparation: Promise<void> | null = null;

  async function prepareDirectory(): Promise<void> {
    if (!(await BlobUtil.fs.exists(directory))) await BlobUtil.fs.mkdir(directory);
    if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(directory);

    // Downloads that were running when the app was last terminated.
    const partialNames = (await BlobUtil.fs.ls(directory)).filter(name => name.endsWith(PARTIAL_FILE_SUFFIX));
    await Promise.all(partialNames.map(name => BlobUtil.fs.unlink(`${directory}/${name}`)));
  }

  function prepareDirectoryOnce(): Promise<void> {
    preparation ??= prepareDirectory().catch(error => {
      preparation = null;
      throw error;
    });
    return preparation;
  }

  function toStoredFile(fileName: string, sizeBytes: number): StoredFile {
    return { fileName, uri: `file://${directory}/${fileName}`, sizeBytes };
  }

  return {
    async listFiles() {
      await prepareDirectoryOnce();
      const entries = await BlobUtil.fs.lstat(directory);
      // lstat reports each size as a string, against its declared type.
      return entries
        .filter(entry => !entry.filename.endsWith(PARTIAL_FILE_SUFFIX))
        .map(entry => toStoredFile(entry.filename, Number(entry.size)));
    },
    async downloadImage(url, fileName, signal) {
      await prepareDirectoryOnce().catch(() => {
        throw new DownloadError(url, 'storage');
      });
      return toStoredFile(fileName, await downloadFile({ url, path: `${directory}/${fileName}`, signal }));
    },
    removeFile: fileName => removeIfExists(`${directory}/${fileName}`),
  };
}
