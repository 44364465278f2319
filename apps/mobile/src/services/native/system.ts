import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import appConfig from '../../../app.json';
import type { System } from '../device';
import { removeIfExists } from './directories';
import { SHARED_FILE_DIRECTORY } from './sharing';

export const system: System = {
  appVersion: appConfig.expo.version,
  locale: new Intl.NumberFormat().resolvedOptions().locale,
  createUuid: () => randomUUID(),
  hideSplash: () => BootSplash.hide({ fade: true }),
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),

  async clearCaches() {
    await Promise.all([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      removeIfExists(SHARED_FILE_DIRECTORY),
    ]);
  },
};
