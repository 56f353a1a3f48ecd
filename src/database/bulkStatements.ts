import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Tables, WriteTransaction } from './schema';

// Each statement takes its values as one JSON parameter. SQLite limits the number of
// parameters, and on a phone it parses the JSON off the JavaScript thread.

/** The right side of an `in` condition. */
export function selectValues(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}

/** The ->> operator stores a boolean as 0 or 1, and an object or array as JSON text. */
export async function insertRows(
  transaction: WriteTransaction,
  table: keyof Tables,
  columns: string[],
  rows: unknown[][],
  conflictClause = '',
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const names = sql.raw(columns.map(column => `"${column}"`).join());
  const values = sql.raw(
    columns.map((_, index) => `value ->> ${index}`).join(),
  );
  // Without a where clause, SQLite would read "on conflict" as a join condition.
  await sql`
    insert into ${sql.table(table)} (${names})
    select ${values} from json_each(${JSON.stringify(rows)}) where true
    ${sql.raw(conflictClause)}
  `.execute(transaction);
}
