import BlobUtil from 'react-native-blob-util';
import type { FileStore } from '../fileStore';
import { ensurePrivateDirectory, removeIfExists } from './directories';

const { fs } = BlobUtil;
const MEDIA_DIRECTORY = `${fs.dirs.DocumentDir}/media`;
const PROGRESS_INTERVAL_MS = 200;

export function getMediaPath(name: string): string {
  return `${MEDIA_DIRECTORY}/${name}`;
}

export const fileStore: FileStore = {
  download(url, name, onProgress) {
    const task = BlobUtil.config({ path: getMediaPath(name) }).fetch('GET', url);
    task.progress({ interval: PROGRESS_INTERVAL_MS }, (receivedBytes) => onProgress(receivedBytes));
    return {
      completion: task.then((response) => response.info().status),
      cancel: () => task.cancel(),
    };
  },

  computeSha256: (name) => fs.hash(getMediaPath(name), 'sha256'),

  async rename(sourceName, targetName) {
    // On iOS, mv does not replace an existing target.
    await removeIfExists(getMediaPath(targetName));
    await fs.mv(getMediaPath(sourceName), getMediaPath(targetName));
  },

  remove: (name) => removeIfExists(getMediaPath(name)),

  async list() {
    await ensurePrivateDirectory(MEDIA_DIRECTORY);
    const entries = await fs.lstat(MEDIA_DIRECTORY);
    // The native modules return sizes as strings.
    return entries.map(({ filename, size }) => ({ name: filename, sizeBytes: Number(size) }));
  },

  async getFreeBytes() {
    const { free: iosFreeBytes, internal_free: androidFreeBytes } = await fs.df();
    return Number(iosFreeBytes ?? androidFreeBytes);
  },

  getUri: (name) => `file://${getMediaPath(name)}`,
};
