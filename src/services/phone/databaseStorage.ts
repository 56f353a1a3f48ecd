import { exists } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import type {
  DatabaseStorage,
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../DatabaseStorage';
import { DATABASE_KEY_ITEM, loadDatabaseKey } from './databaseKey';
import {
  createPrivateDirectory,
  deleteIfExists,
  deleteTemporaryFiles,
  PRIVATE_DIRECTORY,
} from './files';
import { keychain } from './keychain';

const DIRECTORY = `${PRIVATE_DIRECTORY}/database`;
const FILE_NAME = 'chevet.sqlite';

async function openConnection(): Promise<SqlConnection> {
  // Plain SQLite would ignore the key and store health data in clear.
  if (!isSQLCipher()) {
    throw new Error(
      'op-sqlite was built without SQLCipher; see "op-sqlite" in package.json',
    );
  }
  await createPrivateDirectory(DIRECTORY);
  const key = await loadDatabaseKey(
    keychain,
    await exists(`${DIRECTORY}/${FILE_NAME}`),
  );
  // The x'…' form is a raw key, which skips SQLCipher's slow key derivation.
  const database = open({
    name: FILE_NAME,
    location: DIRECTORY,
    encryptionKey: `x'${key}'`,
  });
  try {
    await database.execute('pragma journal_mode = wal');
    // A committed visit must survive a flat battery.
    await database.execute('pragma synchronous = full');
    // On iOS, a plain fsync leaves the write in the storage's cache. Android ignores this pragma.
    await database.execute('pragma fullfsync = on');
  } catch (error) {
    database.close();
    throw error;
  }

  return {
    async executeStatement(sql, parameters) {
      const { rows } = await database.execute(sql, parameters as SqlValue[]);
      return rows as SqlRow[];
    },
    close: async () => database.close(),
  };
}

async function deleteDatabase(): Promise<void> {
  // The file goes before its key, because a file without a key cannot be opened or replaced.
  await deleteIfExists(DIRECTORY);
  await keychain.removeItem(DATABASE_KEY_ITEM);
  // Exports are copies of the database's content.
  await deleteTemporaryFiles();
}

export const databaseStorage: DatabaseStorage = {
  openConnection,
  deleteDatabase,
};
