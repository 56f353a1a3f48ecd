import type { KeyValueStorage } from '../KeyValueStorage';

// Installed by react-native-get-random-values.
declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export const DATABASE_KEY_ITEM = 'databaseKey';
const KEY_BYTE_COUNT = 32;

/** Returns the database's key in hexadecimal. A key is created only for a database that does not exist yet. */
export async function loadDatabaseKey(
  keychain: KeyValueStorage,
  hasDatabaseFile: boolean,
): Promise<string> {
  const storedKey = await keychain.getItem(DATABASE_KEY_ITEM);
  if (storedKey !== null) {
    return storedKey;
  }
  if (hasDatabaseFile) {
    throw new Error(
      `the database exists, but the keychain has no item ${DATABASE_KEY_ITEM}`,
    );
  }
  const bytes = crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  const key = Array.from(bytes, byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  await keychain.setItem(DATABASE_KEY_ITEM, key);
  return key;
}
