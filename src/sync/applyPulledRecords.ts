import type { ChangedRecords, EntityName } from '../api/schema';
import { ENTITY_NAMES } from '../database/entityNames';
import { hasMutations, listMutationsOfRecords } from '../database/outbox';
import type { LocalMutation } from '../database/outbox';
import type { Reader, RecordOf, WriteTransaction } from '../database/schema';
import { storeRecords } from '../database/storeRecords';
import { getRefusalKind } from '../domain/refusalKinds';

type AnyRecord = RecordOf<EntityName>;

/** Returns the mutations that stay on top of what the server sends, oldest first. */
export async function listLocalEdits(
  reader: Reader,
  entity: EntityName,
  recordIds: string[],
): Promise<LocalMutation[]> {
  const mutations = await listMutationsOfRecords(reader, entity, recordIds);
  return mutations.filter(
    ({ refusal }) => !refusal || getRefusalKind(refusal) !== 'conflict',
  );
}

function replayEdits(
  pulledRecords: AnyRecord[],
  edits: LocalMutation[],
): AnyRecord[] {
  if (edits.length === 0) {
    return pulledRecords;
  }
  const records = new Map(pulledRecords.map(record => [record.id, record]));
  for (const { operation, recordId, fields } of edits) {
    const record = records.get(recordId);
    if (operation === 'delete') {
      records.delete(recordId);
    } else if (operation === 'update' && record !== undefined) {
      records.set(recordId, { ...record, ...fields });
    } else if (operation === 'create' && record === undefined) {
      records.set(recordId, { ...fields, id: recordId } as AnyRecord);
    }
  }
  return [...records.values()];
}

/** Stores the server's records with the phone's unsent edits on top. Applying them twice is harmless. */
export async function applyPulledRecords(
  transaction: WriteTransaction,
  changedRecords: ChangedRecords,
): Promise<void> {
  const hasEdits = await hasMutations(transaction);
  for (const entity of ENTITY_NAMES) {
    const pulledRecords: AnyRecord[] = changedRecords[entity] ?? [];
    if (pulledRecords.length > 0) {
      const recordIds = pulledRecords.map(record => record.id);
      const edits = hasEdits
        ? await listLocalEdits(transaction, entity, recordIds)
        : [];
      await storeRecords(
        transaction,
        entity,
        replayEdits(pulledRecords, edits),
      );
    }
  }
}
