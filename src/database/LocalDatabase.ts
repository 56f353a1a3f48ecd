import { Kysely } from 'kysely';
import type { SqlConnection } from '../services/DatabaseStorage';
import type { Unsubscribe } from '../services/Unsubscribe';
import { createDialect } from './createDialect';
import { migrateDatabase, MIGRATIONS } from './migrations/migrateDatabase';
import type { Reader, Tables, WriteTransaction } from './schema';
import { trackWrittenTables } from './tableTracking';

export type CommitListener = (writtenTables: ReadonlySet<string>) => void;

export interface LocalDatabase {
  /** Waits for any open transaction, so it must not be used inside one. */
  reader: Reader;
  runTransaction<Result>(
    write: (transaction: WriteTransaction) => Promise<Result>,
  ): Promise<Result>;
  subscribeToCommits(listener: CommitListener): Unsubscribe;
  close(): Promise<void>;
}

export async function openLocalDatabase(
  connection: SqlConnection,
): Promise<LocalDatabase> {
  const kysely = new Kysely<Tables>({ dialect: createDialect(connection) });
  await migrateDatabase(kysely, MIGRATIONS);
  const listeners = new Set<CommitListener>();

  return {
    reader: kysely,
    async runTransaction(write) {
      const writtenTables = new Set<string>();
      const result = await kysely
        .withPlugin(trackWrittenTables(writtenTables))
        .transaction()
        .execute(write);
      listeners.forEach(listener => listener(writtenTables));
      return result;
    },
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async close() {
      listeners.clear();
      // Acquiring the connection waits for the queries and transactions already started.
      await kysely.connection().execute(async () => {});
      await kysely.destroy();
    },
  };
}
