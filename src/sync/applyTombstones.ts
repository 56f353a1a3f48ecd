import { requeuePhotoUploads } from '../actions/photos/requeuePhotoUploads';
import type { EntityName, Tombstone, Visit } from '../api/schema';
import { insertRows, selectValues } from '../database/bulkStatements';
import { ENTITY_NAMES } from '../database/entityNames';
import { listRecordsByIds } from '../database/readRecords';
import { decodeRows } from '../database/rowCodec';
import type { Reader, RecordOf, WriteTransaction } from '../database/schema';
import { removeRecords } from '../database/storeRecords';
import { insertRecords } from '../database/writeRecords';
import { listLocalEdits } from './applyPulledRecords';

type RemovedRecords = { [Entity in EntityName]?: RecordOf<Entity>[] };

/** Skips the records with unsent edits: the answer to those edits tells whether they still exist. */
async function removeUneditedRecords(
  transaction: WriteTransaction,
  entity: EntityName,
  recordIds: string[],
): Promise<RecordOf<EntityName>[]> {
  const edits = await listLocalEdits(transaction, entity, recordIds);
  const editedIds = new Set(edits.map(edit => edit.recordId));
  const removedIds = recordIds.filter(id => !editedIds.has(id));
  const records = await listRecordsByIds(transaction, entity, removedIds);
  await removeRecords(
    transaction,
    entity,
    records.map(record => record.id),
  );
  await insertRows(
    transaction,
    'tombstone',
    ['entity', 'recordId'],
    removedIds.map(id => [entity, id]),
    'on conflict do nothing',
  );
  return records;
}

async function listValidatedVisits(
  reader: Reader,
  patientIds: string[],
): Promise<Visit[]> {
  const rows = await reader
    .selectFrom('visit')
    .selectAll()
    .where('patientId', 'in', selectValues(patientIds))
    .where('validatedAt', 'is not', null)
    // The server does not hold a refused visit, so it would discard the parents again.
    .where('id', 'not in', builder =>
      builder
        .selectFrom('outbox')
        .select('recordId')
        .where('refusal', 'is not', null),
    )
    .execute();
  return decodeRows('visit', rows);
}

/**
 * A visit validated here survives a deletion made on another phone. The server's tombstones hold
 * no data, so this phone sends back the records that the visit needs, with its patient hidden.
 */
async function recreateBilledRecords(
  transaction: WriteTransaction,
  { patient = [], prescription = [], vitalSign = [] }: RemovedRecords,
  deletedAt: string,
): Promise<void> {
  const visits = await listValidatedVisits(transaction, [
    ...patient.map(record => record.id),
    ...prescription.map(record => record.patientId),
  ]);
  const invoices = await listRecordsByIds(
    transaction,
    'invoice',
    visits.flatMap(visit => visit.invoiceId ?? []),
  );
  const usedIds = new Set([
    ...visits.flatMap(visit => [
      visit.id,
      visit.patientId,
      ...visit.performedActs.map(act => act.prescriptionId),
    ]),
    ...invoices.flatMap(invoice => invoice.prescriptions.map(({ id }) => id)),
  ]);
  const usedPrescriptions = prescription.filter(record =>
    usedIds.has(record.id),
  );
  const hiddenPatients = patient
    .filter(record => usedIds.has(record.id))
    .map(record => ({ ...record, deletedAt }));
  const hiddenIds = new Set(hiddenPatients.map(record => record.id));
  await insertRecords(transaction, 'patient', hiddenPatients);
  await insertRecords(transaction, 'prescription', usedPrescriptions);
  await requeuePhotoUploads(
    transaction,
    usedPrescriptions.map(({ id }) => id),
  );
  await insertRecords(
    transaction,
    'vitalSign',
    vitalSign.filter(
      record => hiddenIds.has(record.patientId) && usedIds.has(record.visitId),
    ),
  );
}

/** Call it after applyPulledRecords, which stores the visits that keep their parents. */
export async function applyTombstones(
  transaction: WriteTransaction,
  tombstones: Tombstone[],
  serverTime: string,
): Promise<void> {
  if (tombstones.length === 0) {
    return;
  }
  const removed: Partial<Record<EntityName, unknown[]>> = {};
  for (const entity of ENTITY_NAMES) {
    const recordIds = tombstones
      .filter(tombstone => tombstone.entity === entity)
      .map(tombstone => tombstone.recordId);
    if (recordIds.length > 0) {
      removed[entity] = await removeUneditedRecords(
        transaction,
        entity,
        recordIds,
      );
    }
  }
  await recreateBilledRecords(
    transaction,
    removed as RemovedRecords,
    serverTime,
  );
}
