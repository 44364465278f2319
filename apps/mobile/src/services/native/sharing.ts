import { setStringAsync } from 'expo-clipboard';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { Sharing } from '../device';
import { ensurePrivateDirectory, removeIfExists } from './directories';
import { getMediaPath } from './fileStore';

const { fs } = BlobUtil;

// The library's file provider on Android covers the cache directory, but not the media directory.
export const SHARED_FILE_DIRECTORY = `${fs.dirs.CacheDir}/shared`;

async function shareFile(
  fileName: string,
  type: string,
  writeFile: (path: string) => Promise<unknown>,
): Promise<void> {
  const path = `${SHARED_FILE_DIRECTORY}/${fileName.replace(/[\\/:*?"<>|#%]/g, '-')}`;
  await ensurePrivateDirectory(SHARED_FILE_DIRECTORY);
  await removeIfExists(path);
  await writeFile(path);
  await Share.open({ url: encodeURI(`file://${path}`), type, failOnCancel: false });
}

export const sharing: Sharing = {
  shareImage: (name) => shareFile(name, 'image/png', (path) => fs.cp(getMediaPath(name), path)),

  shareCsv: (fileName, csvText) =>
    shareFile(fileName, 'text/csv', (path) => fs.writeFile(path, csvText, 'utf8')),

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async copyText(text) {
    await setStringAsync(text);
  },
};
