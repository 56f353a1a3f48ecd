import { sql } from 'kysely';
import type { EntityName, Patient } from '../../api/schema';
import { DEPENDENT_CODES, getRefusalKind } from '../../domain/refusalKinds';
import type { RefusalKind } from '../../domain/refusalKinds';
import { selectValues } from '../bulkStatements';
import { decodeMutation } from '../outbox';
import type { RefusedMutation } from '../outbox';
import { findRecord } from '../readRecords';
import type { Reader } from '../schema';

/** The others appear as these are resolved. */
const MAX_LISTED_ITEMS = 20;

/** Groups the refused mutations that share a cause. A visit's conflict goes with that of its invoice. */
export const attentionKey = sql<string>`case
  when refusal ->> 'code' in ${selectValues(DEPENDENT_CODES)} then 'dependent'
  when refusal ->> 'code' = 'visit_already_billed'
    then coalesce(fields ->> 'invoiceId', previous ->> 'invoiceId', recordId)
  else recordId
end`;

/** A group of refused mutations, described by its last one. */
export interface AttentionItem {
  key: string;
  kind: RefusalKind;
  recordCount: number;
  entity: EntityName;
  recordId: string;
  field: string | undefined;
  isOnPhone: boolean;
  patient: Patient | null;
  date: string | undefined;
}

interface DescriptiveFields {
  id?: string;
  patientId?: string | null;
  plannedAt?: string;
  careDate?: string;
  issuedOn?: string;
}

async function describeMutation(
  reader: Reader,
  { entity, recordId, refusal, previous, fields }: RefusedMutation,
): Promise<Omit<AttentionItem, 'key' | 'recordCount'>> {
  const stored = await findRecord(reader, entity, recordId);
  const record: DescriptiveFields = stored ?? { ...previous, ...fields };
  return {
    kind: getRefusalKind(refusal),
    entity,
    recordId,
    field: refusal.field,
    isOnPhone: stored !== null,
    patient: await findRecord(reader, 'patient', record.patientId ?? recordId),
    date: record.plannedAt ?? record.careDate ?? record.issuedOn,
  };
}

export async function listAttentionItems(
  reader: Reader,
): Promise<AttentionItem[]> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await reader
    .selectFrom('outbox')
    .selectAll()
    .select(({ fn }) => [
      attentionKey.as('key'),
      fn.max('sequence').as('lastSequence'),
      fn.count<number>('recordId').distinct().as('recordCount'),
    ])
    .where('refusal', 'is not', null)
    .groupBy('key')
    .orderBy('lastSequence')
    .limit(MAX_LISTED_ITEMS)
    .execute();
  return Promise.all(
    rows.map(async row => ({
      key: row.key,
      recordCount: row.recordCount,
      ...(await describeMutation(
        reader,
        decodeMutation(row) as RefusedMutation,
      )),
    })),
  );
}

export async function listAttentionMutations(
  reader: Reader,
  key: string,
): Promise<RefusedMutation[]> {
  const rows = await reader
    .selectFrom('outbox')
    .selectAll()
    .where('refusal', 'is not', null)
    .where(attentionKey, '=', key)
    .execute();
  return rows.map(decodeMutation) as RefusedMutation[];
}
