import type { EntityName } from '../../api/schema';
import { getRecord } from '../readRecords';
import type { Reader, RecordOf } from '../schema';

/** Reads the record that an optional route parameter names. Returns null without an id. */
export async function getOptionalRecord<Entity extends EntityName>(
  reader: Reader,
  entity: Entity,
  id: string | null | undefined,
): Promise<RecordOf<Entity> | null> {
  return id ? getRecord(reader, entity, id) : null;
}
