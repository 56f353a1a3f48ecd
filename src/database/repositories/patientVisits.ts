import type { Visit } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';
import type { SlotVisit } from '../../domain/scheduling/assignOccurrences';
import { decodeRow, decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

/** Returns the visits generated for a patient on fromDate and later, in slot order. */
export async function listSlotVisits(
  reader: Reader,
  patientId: string,
  fromDate: LocalDate,
): Promise<SlotVisit[]> {
  const rows = await reader
    .selectFrom('visit')
    .selectAll()
    .where('patientId', '=', patientId)
    .where('slotAt', '>=', fromDate)
    .orderBy('slotAt')
    .execute();
  return decodeRows('visit', rows) as SlotVisit[];
}

export async function findNextVisit(
  reader: Reader,
  patientId: string,
  today: LocalDate,
): Promise<Visit | null> {
  const row = await reader
    .selectFrom('visit')
    .selectAll()
    .where('patientId', '=', patientId)
    .where('plannedAt', '>=', today)
    .where('status', 'not in', ['validated', 'skipped'])
    .orderBy('plannedAt')
    .limit(1)
    .executeTakeFirst();
  return row ? decodeRow('visit', row) : null;
}
