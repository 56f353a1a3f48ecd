import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../KeyValueStorage';

export const KEYCHAIN_ACCOUNT = 'chevet';

/** getItem returns null only if the keychain reports that the item does not exist. Any other failure rejects. */
export const keychain: KeyValueStorage = {
  async getItem(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    const result = await setGenericPassword(KEYCHAIN_ACCOUNT, value, {
      service: key,
      // Never restored to another phone, and readable by a sync that outlasts the screen lock.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`the keychain did not store item ${key}`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
