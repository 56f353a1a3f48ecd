import type { Visit } from '../../api/schema';
import { getRecord } from '../../database/readRecords';
import { listVisitVitalSigns } from '../../database/repositories/vitalSigns';
import {
  deleteRecord,
  insertRecord,
  updateRecord,
} from '../../database/writeRecords';
import { getDatePart, toLocalDate, toLocalDateTime } from '../../domain/dates';
import type { LocalDateTime } from '../../domain/dates';
import { createId } from '../../domain/identifiers/recordIds';
import type { VitalChange } from '../../domain/vitals/vitalEntries';
import type { ActionContext } from '../Action';

/** A reading entered on another day than its visit is dated like the visit. */
function getMeasurementTime(visit: Visit, now: Date): LocalDateTime {
  const isVisitToday = getDatePart(visit.plannedAt) === toLocalDate(now);
  return (
    visit.performedAt ?? (isVisitToday ? toLocalDateTime(now) : visit.plannedAt)
  );
}

/** Leaves the visit with one reading of each changed type, or none where the value is null. */
export async function saveVitalSigns(
  { transaction, now }: ActionContext,
  visitId: string,
  changes: VitalChange[],
): Promise<void> {
  const visit = await getRecord(transaction, 'visit', visitId);
  const storedSigns = await listVisitVitalSigns(transaction, visitId);

  for (const { type, value, source } of changes) {
    // Two phones may each have stored a reading of this type.
    const obsoleteSigns = storedSigns.filter(sign => sign.type === type);
    if (value !== null) {
      const currentSign = obsoleteSigns.pop();
      if (currentSign) {
        await updateRecord(transaction, 'vitalSign', currentSign.id, {
          value,
          source,
        });
      } else {
        await insertRecord(transaction, 'vitalSign', {
          id: createId(),
          visitId,
          patientId: visit.patientId,
          measuredAt: getMeasurementTime(visit, now),
          type,
          value,
          source,
        });
      }
    }
    for (const sign of obsoleteSigns) {
      await deleteRecord(transaction, 'vitalSign', sign.id);
    }
  }
}
