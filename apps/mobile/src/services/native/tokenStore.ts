import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../device';

const service = 'org.sankalp.app.tokens';

/** Both tokens are one item, so that they are replaced together. */
export const tokenStore: TokenStore = {
  async read() {
    const item = await Keychain.getGenericPassword({ service });
    return item ? JSON.parse(item.password) : null;
  },

  async write(tokens) {
    const result = await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`the keychain did not store the item ${service}`);
  },

  async clear() {
    await Keychain.resetGenericPassword({ service });
  },
};
