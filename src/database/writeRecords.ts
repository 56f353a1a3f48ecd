import { dequal } from 'dequal';
import type { EntityName, Mutation } from '../api/schema';
import { createId } from '../domain/identifiers/recordIds';
import { getRecord } from './readRecords';
import { encodeRecord } from './rowCodec';
import type { RecordOf, WriteTransaction } from './schema';

async function appendMutation(
  transaction: WriteTransaction,
  entity: EntityName,
  recordId: string,
  operation: Mutation['operation'],
  fields: object,
): Promise<void> {
  await transaction
    .insertInto('outbox')
    .values({
      id: createId(),
      entity,
      recordId,
      operation,
      fields: JSON.stringify(fields),
    })
    .execute();
}

/** Stores a new record and queues it for the server. */
export async function insertRecord<Entity extends EntityName>(
  transaction: WriteTransaction,
  entity: Entity,
  record: RecordOf<Entity>,
): Promise<void> {
  const table: EntityName = entity;
  const { id, ...fields } = record;
  await transaction
    .insertInto(table)
    .values(encodeRecord(entity, record) as never)
    .execute();
  await appendMutation(transaction, entity, id, 'create', fields);
}

/** Stores the fields of changes that differ, queues them for the server, and returns the updated record. */
export async function updateRecord<Entity extends EntityName>(
  transaction: WriteTransaction,
  entity: Entity,
  id: string,
  changes: Partial<RecordOf<Entity>>,
): Promise<RecordOf<Entity>> {
  const table: EntityName = entity;
  const stored = await getRecord(transaction, entity, id);
  const storedFields: Record<string, unknown> = stored;
  const changedEntries = Object.entries(changes).filter(
    ([field, value]) =>
      value !== undefined && !dequal(value, storedFields[field]),
  );
  if (changedEntries.length === 0) {
    return stored;
  }
  const changedFields = Object.fromEntries(changedEntries);
  const updated = { ...stored, ...changedFields };
  await transaction
    .updateTable(table)
    .set(encodeRecord(entity, updated))
    .where('id', '=', id)
    .execute();
  await appendMutation(transaction, entity, id, 'update', changedFields);
  return updated;
}

/** Deletes a record and queues the deletion for the server. */
export async function deleteRecord(
  transaction: WriteTransaction,
  entity: EntityName,
  id: string,
): Promise<void> {
  await transaction.deleteFrom(entity).where('id', '=', id).execute();
  await appendMutation(transaction, entity, id, 'delete', {});
}
