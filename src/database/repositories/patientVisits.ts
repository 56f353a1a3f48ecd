import { sql } from 'kysely';
import type { Prescription, Visit } from '../../api/schema';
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

/** Returns a patient's validated and skipped visits, latest first. */
export async function listVisitHistory(
  reader: Reader,
  patientId: string,
  limit: number,
): Promise<Visit[]> {
  const rows = await reader
    .selectFrom('visit')
    .selectAll()
    .where('patientId', '=', patientId)
    .where('status', 'not in', ['planned', 'done'])
    .orderBy('plannedAt', 'desc')
    .limit(limit)
    .execute();
  return decodeRows('visit', rows);
}

/** Tells whether an act of prescription was performed, on fromDate or later if that is given. */
export async function hasRecordedCare(
  reader: Reader,
  {
    id,
    patientId,
    startOn,
  }: Pick<Prescription, 'id' | 'patientId' | 'startOn'>,
  fromDate: LocalDate = '',
): Promise<boolean> {
  const isPerformed = sql<boolean>`${id} in (select value ->> 'prescriptionId' from json_each(performedActs))`;
  // Only the invoice names a prescription that was recorded after the visit.
  const isBilled = sql<boolean>`exists (
    select 1 from json_each(invoice.lines)
    where value ->> 'visitId' = visit.id and value ->> 'prescriptionId' = ${id})`;
  const visit = await reader
    .selectFrom('visit')
    .leftJoin('invoice', join =>
      join
        .onRef('invoice.id', '=', 'visit.invoiceId')
        .on('visit.performedAt', '>=', startOn),
    )
    .select('visit.id')
    .where('visit.patientId', '=', patientId)
    .where('visit.status', '!=', 'skipped')
    .where(builder =>
      builder(builder.fn.coalesce('performedAt', 'plannedAt'), '>=', fromDate),
    )
    .where(builder => builder.or([isPerformed, isBilled]))
    // A current prescription is then found without reading years of earlier visits.
    .orderBy('visit.plannedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return visit !== undefined;
}
