import { CompiledQuery, sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Tables, WriteTransaction } from './schema';

/** SQLite's limit on the parameters of one statement. */
const MAX_PARAMETER_COUNT = 32_766;

/** The right side of an `in` condition, with one parameter for any number of values. */
export function selectValues(values: readonly string[]): RawBuilder<string> {
  return sql<string>`(select value from json_each(${JSON.stringify(values)}))`;
}

function encodeValue(value: unknown): unknown {
  if (value === null || value === undefined) {
    return null;
  }
  if (typeof value === 'object') {
    return JSON.stringify(value);
  }
  return typeof value === 'boolean' ? Number(value) : value;
}

/**
 * Stores a boolean as 0 or 1, and an object or array as JSON text. The values bypass
 * Kysely's insert builder, whose work per value would slow a first sync.
 */
export async function insertRows(
  transaction: WriteTransaction,
  table: keyof Tables,
  columns: string[],
  rows: unknown[][],
  conflictClause = '',
): Promise<void> {
  const names = columns.map(column => `"${column}"`).join();
  const placeholders = `(${columns.map(() => '?').join()})`;
  const groupSize = Math.floor(MAX_PARAMETER_COUNT / columns.length);
  for (let start = 0; start < rows.length; start += groupSize) {
    const group = rows.slice(start, start + groupSize);
    const clauses = `(${names}) values ${group.map(() => placeholders).join()} ${conflictClause}`;
    const statement =
      sql`insert into ${sql.table(table)} ${sql.raw(clauses)}`.compile(
        transaction,
      );
    const parameters: unknown[] = [];
    group.forEach(row =>
      row.forEach(value => parameters.push(encodeValue(value))),
    );
    await transaction.executeQuery(
      CompiledQuery.raw(statement.sql, parameters),
    );
  }
}
