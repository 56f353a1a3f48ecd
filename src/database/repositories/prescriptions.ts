import type { Prescription } from '../../api/schema';
import type { Prescriber } from '../../domain/prescriptions/suggestPrescribers';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

const RECENT_PRESCRIPTION_COUNT = 500;

/** Returns all of a patient's prescriptions, oldest first, in the same order on every phone. */
export async function listPrescriptions(
  reader: Reader,
  patientId: string,
): Promise<Prescription[]> {
  const rows = await reader
    .selectFrom('prescription')
    .selectAll()
    .where('patientId', '=', patientId)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return decodeRows('prescription', rows);
}

/** Returns the prescribers of recent prescriptions: the patient's own first, then the latest used. */
export async function listPrescribers(
  reader: Reader,
  patientId: string | null,
): Promise<Prescriber[]> {
  const recentQuery = reader
    .selectFrom('prescription')
    .select(['prescriberId', 'prescriberName'])
    .orderBy('createdAt', 'desc')
    .limit(RECENT_PRESCRIPTION_COUNT);
  const patientRows =
    patientId === null
      ? []
      : await recentQuery.where('patientId', '=', patientId).execute();

  const prescribers = new Map<string, Prescriber>();
  for (const row of [...patientRows, ...(await recentQuery.execute())]) {
    if (!prescribers.get(row.prescriberId)?.prescriberName) {
      prescribers.set(row.prescriberId, row);
    }
  }
  return [...prescribers.values()];
}
