import { del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { DatabaseStorage } from '../../../src/services/DatabaseStorage';
import { connectToSqlJs } from '../../fakes/connectToSqlJs';

const STORAGE_KEY = 'chevet.sqlite';

/** SQLite in memory, saved to IndexedDB at each commit so that a reload is like an app restart. */
export function createBrowserDatabaseStorage(): DatabaseStorage {
  return {
    async openConnection() {
      const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
      const database = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
      const connection = connectToSqlJs(database);
      return {
        close: connection.close,
        async executeStatement(sql, parameters) {
          const rows = await connection.executeStatement(sql, parameters);
          if (sql === 'commit') {
            await set(STORAGE_KEY, database.export());
          }
          return rows;
        },
      };
    },
    deleteDatabase: () => del(STORAGE_KEY),
  };
}
