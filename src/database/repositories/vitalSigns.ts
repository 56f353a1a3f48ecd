import type { VitalSign } from '../../api/schema';
import { VITAL_SIGN_TYPES } from '../../domain/vitals/vitalSigns';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

export async function listVisitVitalSigns(
  reader: Reader,
  visitId: string,
): Promise<VitalSign[]> {
  const rows = await reader
    .selectFrom('vitalSign')
    .selectAll()
    .where('visitId', '=', visitId)
    .orderBy('id')
    .execute();
  return decodeRows('vitalSign', rows);
}

/** Returns the patient's latest readings of each type, oldest first within a type. */
export async function listRecentVitalSigns(
  reader: Reader,
  patientId: string,
  limitPerType: number,
): Promise<VitalSign[]> {
  const rowsByType = await Promise.all(
    VITAL_SIGN_TYPES.map(type =>
      reader
        .selectFrom('vitalSign')
        .selectAll()
        .where('patientId', '=', patientId)
        .where('type', '=', type)
        .orderBy('measuredAt', 'desc')
        .limit(limitPerType)
        .execute(),
    ),
  );
  return decodeRows(
    'vitalSign',
    rowsByType.flatMap(rows => rows.reverse()),
  );
}
