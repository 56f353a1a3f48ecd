import { dequal } from 'dequal';
import type { EntityName } from '../api/schema';
import { appendMutations } from './outbox';
import { getRecord, listRecordsByIds } from './readRecords';
import type { RecordOf, WriteTransaction } from './schema';
import { removeRecords, storeNewRecords, storeRecords } from './storeRecords';

type Fields = Record<string, unknown>;

/** The server needs such a record whole, to settle a conflict or to recreate it. */
function isMergedAsUnit(entity: EntityName, record: Fields): boolean {
  return (
    (entity === 'invoice' && record.status === 'draft') ||
    (entity === 'visit' && record.status !== 'planned')
  );
}

async function appendUpdate(
  transaction: WriteTransaction,
  entity: EntityName,
  stored: Fields & { id: string },
  fields: Fields,
): Promise<void> {
  // From previous, the server tells the pages that were added from those that were removed.
  const needsPrevious =
    'photoIds' in fields ||
    isMergedAsUnit(entity, stored) ||
    isMergedAsUnit(entity, { ...stored, ...fields });
  await appendMutations(transaction, [
    {
      entity,
      recordId: stored.id,
      operation: 'update',
      fields,
      previous: needsPrevious ? stored : undefined,
    },
  ]);
}

/** Stores new records and queues them for the server. */
export async function insertRecords<Entity extends EntityName>(
  transaction: WriteTransaction,
  entity: Entity,
  records: readonly RecordOf<Entity>[],
): Promise<void> {
  await storeNewRecords(transaction, entity, records);
  await appendMutations(
    transaction,
    records.map(({ id, ...fields }) => ({
      entity,
      recordId: id,
      operation: 'create',
      fields,
    })),
  );
}

export function insertRecord<Entity extends EntityName>(
  transaction: WriteTransaction,
  entity: Entity,
  record: RecordOf<Entity>,
): Promise<void> {
  return insertRecords(transaction, entity, [record]);
}

/** Stores the fields of changes that differ, queues them for the server, and returns the updated record. */
export async function updateRecord<Entity extends EntityName>(
  transaction: WriteTransaction,
  entity: Entity,
  id: string,
  changes: Partial<RecordOf<Entity>>,
): Promise<RecordOf<Entity>> {
  const stored = await getRecord(transaction, entity, id);
  const storedFields: Fields = stored;
  const changedEntries = Object.entries(changes).filter(
    ([field, value]) =>
      value !== undefined && !dequal(value, storedFields[field]),
  );
  if (changedEntries.length === 0) {
    return stored;
  }
  const changedFields = Object.fromEntries(changedEntries);
  const updated = { ...stored, ...changedFields };
  await storeRecords(transaction, entity, [updated]);
  await appendUpdate(transaction, entity, stored, changedFields);
  return updated;
}

/** Queues unchanged fields, so that they win over an edit from another phone that has not been pulled. */
export async function resendFields<Entity extends EntityName>(
  transaction: WriteTransaction,
  entity: Entity,
  id: string,
  fieldNames: (keyof RecordOf<Entity>)[],
): Promise<void> {
  const stored = await getRecord(transaction, entity, id);
  const fields = Object.fromEntries(
    fieldNames.map(name => [name, stored[name]]),
  );
  await appendUpdate(transaction, entity, stored, fields);
}

/** Deletes records and queues the deletions for the server. */
export async function deleteRecords(
  transaction: WriteTransaction,
  entity: EntityName,
  ids: readonly string[],
): Promise<void> {
  const records = await listRecordsByIds(transaction, entity, ids);
  await removeRecords(transaction, entity, ids);
  await appendMutations(
    transaction,
    records.map(record => ({
      entity,
      recordId: record.id,
      operation: 'delete',
      fields: {},
      previous: isMergedAsUnit(entity, record) ? record : undefined,
    })),
  );
}

export function deleteRecord(
  transaction: WriteTransaction,
  entity: EntityName,
  id: string,
): Promise<void> {
  return deleteRecords(transaction, entity, [id]);
}
