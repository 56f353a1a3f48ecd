import type { KeyValueStorage } from '../KeyValueStorage';

/**
 * iOS keeps keychain items after the app is uninstalled. An item counts only while its marker is in
 * markerStorage, which an uninstall erases, so that reinstalling the app signs no one in.
 */
export function createSecureStorage(
  keychain: KeyValueStorage,
  markerStorage: KeyValueStorage,
): KeyValueStorage {
  const getMarkerKey = (key: string): string => `keychainItem/${key}`;
  return {
    async getItem(key) {
      const marker = await markerStorage.getItem(getMarkerKey(key));
      return marker === null ? null : keychain.getItem(key);
    },
    async setItem(key, value) {
      await keychain.setItem(key, value);
      await markerStorage.setItem(getMarkerKey(key), 'stored');
    },
    async removeItem(key) {
      await markerStorage.removeItem(getMarkerKey(key));
      await keychain.removeItem(key);
    },
  };
}
