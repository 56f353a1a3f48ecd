import type { Database } from 'sql.js';
import type {
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../../src/services/DatabaseStorage';

/** Closing the connection leaves database intact, as closing a file does. */
export function connectToSqlJs(database: Database): SqlConnection {
  let isOpen = true;
  return {
    async executeStatement(sql, parameters) {
      if (!isOpen) {
        throw new Error('the SQLite connection is closed');
      }
      const statement = database.prepare(sql, parameters as SqlValue[]);
      try {
        const rows: SqlRow[] = [];
        const columnNames = statement.getColumnNames();
        while (statement.step()) {
          const values = statement.get();
          rows.push(
            Object.fromEntries(
              columnNames.map((name, index) => [
                name,
                values[index] as SqlValue,
              ]),
            ),
          );
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {
      isOpen = false;
    },
  };
}
