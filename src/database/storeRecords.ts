import type { EntityName } from '../api/schema';
import { insertRows, selectValues } from './bulkStatements';
import { encodeRecords } from './rowCodec';
import type { RecordOf, WriteTransaction } from './schema';

// These functions queue nothing for the server. Actions use writeRecords.ts.

/** Rejects if one of the ids exists. */
export async function storeNewRecords<Entity extends EntityName>(
  transaction: WriteTransaction,
  entity: Entity,
  records: readonly RecordOf<Entity>[],
): Promise<void> {
  const { columns, rows } = encodeRecords(entity, records);
  await insertRows(transaction, entity, columns, rows);
}

/** Inserts or updates records. */
export async function storeRecords<Entity extends EntityName>(
  transaction: WriteTransaction,
  entity: Entity,
  records: readonly RecordOf<Entity>[],
): Promise<void> {
  const { columns, rows } = encodeRecords(entity, records);
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `"${column}" = excluded."${column}"`);
  // "insert or replace" would skip the delete triggers that keep totals.
  const conflictClause = `on conflict (id) do update set ${assignments.join()}`;
  await insertRows(transaction, entity, columns, rows, conflictClause);
}

export async function removeRecords(
  transaction: WriteTransaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  if (ids.length > 0) {
    await transaction
      .deleteFrom(entity)
      .where('id', 'in', selectValues(ids))
      .execute();
  }
}
