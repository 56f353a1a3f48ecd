import type { QuickBillInput } from '../../domain/visits/quickBillInput';
import { getRecord } from '../readRecords';
import type { Reader } from '../schema';

/** Returns an unfinished quick bill of patientId, or of anyone when it is omitted, with the patient's current record. */
export async function findUnfinishedQuickBill(
  reader: Reader,
  patientId?: string,
): Promise<QuickBillInput | null> {
  const query = reader
    .selectFrom('unfinishedQuickBill')
    .leftJoin('patient', join =>
      join.onRef('patient.id', '=', 'patientId').on('deletedAt', 'is', null),
    )
    .select(['patientId', 'input'])
    // Both are null for a new patient. They differ if the patient was deleted.
    .whereRef('patientId', 'is', 'patient.id');
  const row = await (
    patientId ? query.where('patientId', '=', patientId) : query
  ).executeTakeFirst();
  if (row === undefined) {
    return null;
  }
  const input = JSON.parse(row.input) as QuickBillInput;
  if (input.subject !== null && row.patientId !== null) {
    input.subject.patient = await getRecord(reader, 'patient', row.patientId);
  }
  return input;
}
