import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SetOptions } from 'react-native-keychain';
import type { DeviceAuthenticator } from '../DeviceAuthenticator';
import { KEYCHAIN_ACCOUNT } from './keychain';

/** Shows the system's prompt by using a keychain item that requires it. The item holds no secret. */
async function accessProtectedItem(promptTitle: string): Promise<boolean> {
  const options: SetOptions = {
    service: 'appLock',
    authenticationPrompt: { title: promptTitle },
    accessControl:
      Platform.OS === 'ios'
        ? ACCESS_CONTROL.USER_PRESENCE
        : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM,
  };
  // A change of passcode or fingerprints can invalidate the previous item.
  await resetGenericPassword({ service: options.service });
  const result = await setGenericPassword(
    KEYCHAIN_ACCOUNT,
    'unlocked',
    options,
  );
  // Android prompts when the item is written, iOS when it is read.
  return Boolean(
    Platform.OS === 'ios' ? await getGenericPassword(options) : result,
  );
}

export const deviceAuthenticator: DeviceAuthenticator = {
  async authenticateUser(promptTitle) {
    if (!(await isPasscodeAuthAvailable())) {
      return 'unavailable';
    }
    // The library rejects on a cancellation and on a lockout.
    const isAuthenticated = await accessProtectedItem(promptTitle).catch(
      () => false,
    );
    return isAuthenticated ? 'authenticated' : 'failed';
  },
};
