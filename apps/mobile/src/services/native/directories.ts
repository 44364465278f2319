import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const { fs } = BlobUtil;

/** Creates `path` if it is missing. On Android, the manifest excludes all app data from backups. */
export async function ensurePrivateDirectory(path: string): Promise<void> {
  if (!(await fs.exists(path))) await fs.mkdir(path);
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(path);
}

/** Removes a file or a directory. On Android, unlink rejects for a missing path. */
export async function removeIfExists(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}
