import initSqlJs from 'sql.js';
import type { Database } from 'sql.js';
import { openLocalDatabase } from '../../src/database/LocalDatabase';
import type { LocalDatabase } from '../../src/database/LocalDatabase';
import type { DatabaseStorage } from '../../src/services/DatabaseStorage';
import { connectToSqlJs } from '../fakes/connectToSqlJs';

/** Real SQLite in memory. Its content outlives a connection, so an app can restart on it. */
export function createMemoryDatabaseStorage(): DatabaseStorage {
  let database: Database | null = null;
  return {
    async openConnection() {
      const sqlJs = await initSqlJs();
      database ??= new sqlJs.Database();
      return connectToSqlJs(database);
    },
    async deleteDatabase() {
      database?.close();
      database = null;
    },
  };
}

export async function openMemoryDatabase(): Promise<LocalDatabase> {
  return openLocalDatabase(
    await createMemoryDatabaseStorage().openConnection(),
  );
}
