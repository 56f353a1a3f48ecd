import type { EntityName } from '../api/schema';
import { selectValues } from './bulkStatements';
import { decodeRows } from './rowCodec';
import type { Reader, RecordOf, RowOf } from './schema';

/** Returns the records that exist among ids, in no particular order. */
export async function listRecordsByIds<Entity extends EntityName>(
  reader: Reader,
  entity: Entity,
  ids: readonly string[],
): Promise<RecordOf<Entity>[]> {
  const table: EntityName = entity;
  const rows = await reader
    .selectFrom(table)
    .selectAll()
    .where('id', 'in', selectValues(ids))
    .execute();
  return decodeRows(entity, rows as RowOf<Entity>[]);
}

export async function findRecord<Entity extends EntityName>(
  reader: Reader,
  entity: Entity,
  id: string,
): Promise<RecordOf<Entity> | null> {
  const [record] = await listRecordsByIds(reader, entity, [id]);
  return record ?? null;
}

/** The record was deleted, or has not been pulled yet. */
export class RecordNotFoundError extends Error {
  constructor(entity: EntityName, id: string) {
    super(`${entity} with id ${id} does not exist`);
  }
}

export async function getRecord<Entity extends EntityName>(
  reader: Reader,
  entity: Entity,
  id: string,
): Promise<RecordOf<Entity>> {
  const record = await findRecord(reader, entity, id);
  if (record === null) {
    throw new RecordNotFoundError(entity, id);
  }
  return record;
}
