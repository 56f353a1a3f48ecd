import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Tables, WriteTransaction } from './schema';

/** The right side of an `in` condition, with one parameter for any number of values. */
export function selectValues(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Stores a boolean as 0 or 1, and an object or array as JSON text. The rows travel as one JSON
 * parameter that SQLite takes apart, since binding each value would occupy the JavaScript thread.
 */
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
  const names = columns.map(column => `"${column}"`).join();
  const values = columns.map((_, index) => `value ->> ${index}`).join();
  // Without a where clause, SQLite would parse "on conflict" as a join condition.
  await sql`insert into ${sql.table(table)} (${sql.raw(names)})
    select ${sql.raw(values)} from jsonb_each(${JSON.stringify(rows)})
    where true ${sql.raw(conflictClause)}`.execute(transaction);
}
