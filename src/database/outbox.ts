import type { Selectable } from 'kysely';
import type { EntityName, ErrorBody, Mutation } from '../api/schema';
import { createId } from '../domain/identifiers/recordIds';
import { getRefusalKind } from '../domain/refusalKinds';
import { insertRows, selectValues } from './bulkStatements';
import type { Reader, Tables, WriteTransaction } from './schema';

export type OutboxRow = Selectable<Tables['outbox']>;

export interface LocalMutation extends Mutation {
  entity: EntityName;
  refusal?: ErrorBody;
}

export interface RefusedMutation extends LocalMutation {
  refusal: ErrorBody;
}

export function decodeMutation(row: OutboxRow): LocalMutation {
  return {
    id: row.id,
    entity: row.entity,
    recordId: row.recordId,
    operation: row.operation,
    fields: JSON.parse(row.fields),
    previous: row.previous === null ? undefined : JSON.parse(row.previous),
    refusal: row.refusal === null ? undefined : JSON.parse(row.refusal),
  };
}

export async function appendMutations(
  transaction: WriteTransaction,
  mutations: Omit<LocalMutation, 'id'>[],
): Promise<void> {
  await insertRows(
    transaction,
    'outbox',
    ['id', 'entity', 'recordId', 'operation', 'fields', 'previous', 'refusal'],
    mutations.map(mutation => [
      createId(),
      mutation.entity,
      mutation.recordId,
      mutation.operation,
      mutation.fields,
      mutation.previous,
      mutation.refusal,
    ]),
  );
}

export async function removeMutations(
  transaction: WriteTransaction,
  mutationIds: string[],
): Promise<void> {
  if (mutationIds.length > 0) {
    await transaction
      .deleteFrom('outbox')
      .where('id', 'in', selectValues(mutationIds))
      .execute();
  }
}

export async function markRefused(
  transaction: WriteTransaction,
  mutationId: string,
  refusal: ErrorBody,
): Promise<void> {
  await transaction
    .updateTable('outbox')
    .set({ refusal: JSON.stringify(refusal) })
    .where('id', '=', mutationId)
    .execute();
}

/** Keeps the mutation's position. It takes a new id, since the server repeats the outcome of the old one. */
export async function requeueMutation(
  transaction: WriteTransaction,
  { id, fields }: LocalMutation,
): Promise<void> {
  await transaction
    .updateTable('outbox')
    .set({ id: createId(), fields: JSON.stringify(fields), refusal: null })
    .where('id', '=', id)
    .execute();
}

export async function requeueDependentMutations(
  transaction: WriteTransaction,
): Promise<void> {
  for (const mutation of await listRefusedMutations(transaction)) {
    if (getRefusalKind(mutation.refusal) === 'dependent') {
      await requeueMutation(transaction, mutation);
    }
  }
}

export async function hasMutations(reader: Reader): Promise<boolean> {
  const rows = await reader
    .selectFrom('outbox')
    .select('id')
    .limit(1)
    .execute();
  return rows.length > 0;
}

export function listPendingRows(
  reader: Reader,
  limit: number,
): Promise<OutboxRow[]> {
  return reader
    .selectFrom('outbox')
    .selectAll()
    .where('refusal', 'is', null)
    .orderBy('sequence')
    .limit(limit)
    .execute();
}

export async function listRefusedMutations(
  reader: Reader,
): Promise<RefusedMutation[]> {
  const rows = await reader
    .selectFrom('outbox')
    .selectAll()
    .where('refusal', 'is not', null)
    .orderBy('sequence')
    .execute();
  return rows.map(decodeMutation) as RefusedMutation[];
}

export async function listMutationsOfRecords(
  reader: Reader,
  entity: EntityName,
  recordIds: string[],
): Promise<LocalMutation[]> {
  const rows = await reader
    .selectFrom('outbox')
    .selectAll()
    .where('recordId', 'in', selectValues(recordIds))
    .where('entity', '=', entity)
    .orderBy('sequence')
    .execute();
  return rows.map(decodeMutation);
}
