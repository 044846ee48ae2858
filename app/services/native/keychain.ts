import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keychain } from '../types';

const service = 'app.stowbook.session';

export const keychain: Keychain = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await setGenericPassword('token', token, {
      service,
      // A "this device only" item is never restored to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('The keychain did not store the token');
    }
  },

  async clearToken() {
    await resetGenericPassword({ service });
  },
};
