import { sql } from 'kysely';
import type { Patient, Prescription } from '../../api/schema';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { listDueActs } from '../../domain/scheduling/carePeriod';
import { isDailyFee } from '../../domain/scoring/tariffTables';
import { selectValues } from '../bulkStatements';
import { listRecordsByIds } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';
import { findTariffTable } from './tariffs';

export interface UnbilledDailyFee {
  patient: Patient;
  date: LocalDate;
  actCode: string;
}

/** Both dates are inclusive. */
interface FeePeriod {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

async function listFeePrescriptions(
  reader: Reader,
  { firstDate }: FeePeriod,
  feeCodes: string[],
): Promise<Prescription[]> {
  const rows = await reader
    .selectFrom('prescription')
    .selectAll()
    .where('endOn', '>', firstDate)
    .where(
      sql<boolean>`exists (select 1 from json_each(acts) where value ->> 'actCode' in (${sql.join(feeCodes)}))`,
    )
    .execute();
  return decodeRows('prescription', rows);
}

/** Returns the patients' days with validated care, no visit left open and no line that pays a daily fee, latest first. */
function listDaysWithoutFee(
  reader: Reader,
  { firstDate, lastDate }: FeePeriod,
  patientIds: string[],
): Promise<{ patientId: string; date: LocalDate }[]> {
  const careDate = sql<LocalDate>`substr(visit.performedAt, 1, 10)`;
  const validatedVisits = reader
    .selectFrom('visit')
    .where('visit.patientId', 'in', selectValues(patientIds))
    .where('visit.performedAt', '>=', firstDate)
    .where('visit.performedAt', '<', addLocalDays(lastDate, 1))
    .where('visit.validatedAt', 'is not', null);
  const billedDays = sql`
    select billed.patientId || substr(line.value ->> 'performedAt', 1, 10)
    from ${sql.table('invoice')} as billed, json_each(billed.lines) as line
    where billed.id in ${validatedVisits.select('invoiceId')} and line.value ->> 'reason' = 'daily_fee'`;
  const openDays = sql`
    select patientId || substr(coalesce(performedAt, plannedAt), 1, 10)
    from ${sql.table('visit')}
    where status in ('planned', 'done') and plannedAt >= ${firstDate} and plannedAt < ${addLocalDays(lastDate, 1)}`;
  return (
    validatedVisits
      .leftJoin('invoice', 'invoice.id', 'visit.invoiceId')
      .select(['visit.patientId', careDate.as('date')])
      .where(
        sql<boolean>`visit.patientId || ${careDate} not in (${billedDays} union all ${openDays})`,
      )
      .groupBy(['visit.patientId', 'date'])
      // An invoice that has not been pulled may hold the fee.
      .having(sql<boolean>`count(invoice.id) = count(visit.invoiceId)`)
      .orderBy('date', 'desc')
      .execute()
  );
}

/** Returns the daily fees that a prescription plans, on days whose care is over, and that no invoice bills. */
export async function listUnbilledDailyFees(
  reader: Reader,
  period: FeePeriod,
): Promise<UnbilledDailyFee[]> {
  const table = await findTariffTable(reader, period.lastDate);
  const feeCodes = (table?.acts ?? []).filter(isDailyFee).map(act => act.code);
  const prescriptions = await listFeePrescriptions(reader, period, feeCodes);
  if (prescriptions.length === 0) {
    return [];
  }
  const days = await listDaysWithoutFee(
    reader,
    period,
    prescriptions.map(({ patientId }) => patientId),
  );
  const patients = await listRecordsByIds(
    reader,
    'patient',
    days.map(day => day.patientId),
  );
  return days.flatMap(({ patientId, date }) => {
    const patient = patients.find(({ id }) => id === patientId);
    const fee = prescriptions
      .filter(prescription => prescription.patientId === patientId)
      .flatMap(prescription => listDueActs(prescription, date))
      .find(({ actCode }) => feeCodes.includes(actCode));
    return fee && patient?.deletedAt === null
      ? { patient, date, actCode: fee.actCode }
      : [];
  });
}
