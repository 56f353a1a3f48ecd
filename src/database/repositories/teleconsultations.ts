import type { Patient, Teleconsultation, Visit } from '../../api/schema';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { getRecord, listRecordsByIds } from '../readRecords';
import type { Reader } from '../schema';
import { listActiveServices } from './serviceActivations';

export interface TeleconsultationEntry extends Teleconsultation {
  visit: Visit;
  patient: Patient;
}

/** `open` is neither validated nor skipped. */
export type TeleconsultationFilter = 'open' | 'closed';

export async function findVisitTeleconsultation(
  reader: Reader,
  visitId: string,
): Promise<Teleconsultation | null> {
  const row = await reader
    .selectFrom('teleconsultation')
    .selectAll()
    .where('visitId', '=', visitId)
    .orderBy('id')
    .executeTakeFirst();
  return row ?? null;
}

/** Returns null while the service is off. */
export async function findActiveTeleconsultation(
  reader: Reader,
  visitId: string,
): Promise<Teleconsultation | null> {
  const teleconsultation = await findVisitTeleconsultation(reader, visitId);
  return teleconsultation &&
    (await listActiveServices(reader)).includes('teleconsultation')
    ? teleconsultation
    : null;
}

export async function getTeleconsultationEntry(
  reader: Reader,
  teleconsultationId: string,
): Promise<TeleconsultationEntry> {
  const teleconsultation = await getRecord(
    reader,
    'teleconsultation',
    teleconsultationId,
  );
  return {
    ...teleconsultation,
    visit: await getRecord(reader, 'visit', teleconsultation.visitId),
    patient: await getRecord(reader, 'patient', teleconsultation.patientId),
  };
}

/** Open ones come soonest first, and closed ones most recent first. */
export async function listTeleconsultations(
  reader: Reader,
  filter: TeleconsultationFilter,
  limit: number,
): Promise<TeleconsultationEntry[]> {
  const rows = await reader
    .selectFrom('teleconsultation')
    // A cross join makes SQLite start from the few teleconsultations, not from the many visits.
    .crossJoin('visit')
    .selectAll('teleconsultation')
    .whereRef('visit.id', '=', 'teleconsultation.visitId')
    .where('visit.status', filter === 'open' ? 'in' : 'not in', [
      'planned',
      'done',
    ])
    .orderBy('visit.plannedAt', filter === 'open' ? 'asc' : 'desc')
    .limit(limit)
    .execute();
  const visits = await listRecordsByIds(
    reader,
    'visit',
    rows.map(row => row.visitId),
  );
  const patients = await listRecordsByIds(
    reader,
    'patient',
    rows.map(row => row.patientId),
  );
  return rows.flatMap(row => {
    const visit = visits.find(({ id }) => id === row.visitId);
    const patient = patients.find(({ id }) => id === row.patientId);
    return visit && patient ? { ...row, visit, patient } : [];
  });
}

/** Returns those of the visits not yet started between two inclusive dates, and none while the service is off. */
export async function listUpcomingTeleconsultations(
  reader: Reader,
  firstDate: LocalDate,
  lastDate: LocalDate,
): Promise<Pick<Visit, 'id' | 'patientId' | 'plannedAt'>[]> {
  if (!(await listActiveServices(reader)).includes('teleconsultation')) {
    return [];
  }
  return reader
    .selectFrom('visit')
    .innerJoin('teleconsultation', 'teleconsultation.visitId', 'visit.id')
    .select(['teleconsultation.id', 'visit.patientId', 'visit.plannedAt'])
    .where('visit.status', '=', 'planned')
    .where('visit.plannedAt', '>=', firstDate)
    .where('visit.plannedAt', '<', addLocalDays(lastDate, 1))
    .execute();
}
