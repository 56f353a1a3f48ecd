import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import type {
  CompiledQuery,
  DatabaseConnection,
  Dialect,
  Driver,
  QueryResult,
} from 'kysely';
import type { SqlConnection, SqlValue } from '../services/DatabaseStorage';

/** Adapts a SqlConnection to Kysely, which serializes the use of a single SQLite connection. */
export function createDialect(sqlConnection: SqlConnection): Dialect {
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
      const rows = await sqlConnection.executeStatement(
        query.sql,
        query.parameters as SqlValue[],
      );
      return { rows: rows as Row[] };
    },
    streamQuery() {
      throw new Error('SqlConnection does not support streaming');
    },
  };

  async function executeCommand(command: string): Promise<void> {
    await sqlConnection.executeStatement(command, []);
  }

  const driver: Driver = {
    init: async () => {},
    acquireConnection: async () => connection,
    releaseConnection: async () => {},
    beginTransaction: () => executeCommand('begin immediate'),
    commitTransaction: () => executeCommand('commit'),
    rollbackTransaction: () => executeCommand('rollback'),
    destroy: () => sqlConnection.close(),
  };

  return {
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => driver,
    createIntrospector: database => new SqliteIntrospector(database),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
