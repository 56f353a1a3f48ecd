import { sql } from 'kysely';
import type {
  Invoice,
  InvoiceLine,
  InvoiceStatus,
  Patient,
  Prescription,
  Treatment,
  Visit,
} from '../../api/schema';
import { addLocalDays, getDatePart } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { listDueTreatments } from '../../domain/visits/listDueTreatments';
import {
  canUndoValidation,
  isVisitFrozen,
} from '../../domain/visits/visitState';
import { findRecord, getRecord, listRecordsByIds } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';
import { listDayVisits } from './dayVisits';

/** A visit with what Today and Visit show about it. */
export interface RoundEntry {
  visit: Visit;
  patient: Patient;
  dueTreatments: Treatment[];
  /** Null when the visit has no invoice on this phone. */
  invoiceStatus: InvoiceStatus | null;
  /** The visit's part of its invoice. */
  lines: InvoiceLine[];
  isFrozen: boolean;
  canUndoValidation: boolean;
}

/** Returns the visits planned on date, in time order, optionally for one patient. */
export async function listVisitsPlannedOn(
  reader: Reader,
  date: LocalDate,
  patientId?: string,
): Promise<Visit[]> {
  let query = reader
    .selectFrom('visit')
    .selectAll()
    .where('plannedAt', '>=', date)
    .where('plannedAt', '<', addLocalDays(date, 1))
    .orderBy('plannedAt');
  if (patientId !== undefined) {
    query = query.where('patientId', '=', patientId);
  }
  return decodeRows('visit', await query.execute());
}

/** A treatment has its own end date, which may be after that of the prescribed care. */
async function listPrescriptionsWithTreatments(
  reader: Reader,
  patientIds: string[],
  date: LocalDate,
): Promise<Prescription[]> {
  const rows = await reader
    .selectFrom('prescription')
    .selectAll()
    .where('patientId', 'in', patientIds)
    .where(
      sql<boolean>`exists (select 1 from json_each(treatments) where json_extract(value, '$.endOn') >= ${date})`,
    )
    .execute();
  return decodeRows('prescription', rows);
}

function createEntry(
  visit: Visit,
  patient: Patient,
  invoice: Invoice | null,
  day: { visits: Visit[]; prescriptions: Prescription[] },
): RoundEntry {
  const isOfPatient = (record: { patientId: string }): boolean =>
    record.patientId === patient.id;
  return {
    visit,
    patient,
    dueTreatments: listDueTreatments(
      visit,
      day.visits.filter(isOfPatient),
      day.prescriptions.filter(isOfPatient),
    ),
    invoiceStatus: invoice?.status ?? null,
    lines: invoice?.lines.filter(line => line.visitId === visit.id) ?? [],
    isFrozen: isVisitFrozen(visit, invoice),
    canUndoValidation: canUndoValidation(visit, invoice),
  };
}

/**
 * Returns the visits of date in time order. It omits a visit whose patient has not been
 * pulled yet, and the unbilled visits of a deleted patient.
 */
export async function listRound(
  reader: Reader,
  date: LocalDate,
): Promise<RoundEntry[]> {
  const visits = await listDayVisits(reader, date);
  const patientIds = [...new Set(visits.map(visit => visit.patientId))];
  const invoiceIds = visits.flatMap(visit => visit.invoiceId ?? []);
  const patients = await listRecordsByIds(reader, 'patient', patientIds);
  const invoices = await listRecordsByIds(reader, 'invoice', invoiceIds);
  const day = {
    visits: await listVisitsPlannedOn(reader, date),
    prescriptions: await listPrescriptionsWithTreatments(
      reader,
      patientIds,
      date,
    ),
  };

  return visits.flatMap(visit => {
    const patient = patients.find(({ id }) => id === visit.patientId);
    const invoice = invoices.find(({ id }) => id === visit.invoiceId) ?? null;
    return patient &&
      (patient.deletedAt === null || visit.status === 'validated')
      ? createEntry(visit, patient, invoice, day)
      : [];
  });
}

export async function getRoundEntry(
  reader: Reader,
  visitId: string,
): Promise<RoundEntry> {
  const visit = await getRecord(reader, 'visit', visitId);
  const { patientId, invoiceId } = visit;
  const date = getDatePart(visit.plannedAt);
  return createEntry(
    visit,
    await getRecord(reader, 'patient', patientId),
    invoiceId === null ? null : await findRecord(reader, 'invoice', invoiceId),
    {
      visits: await listVisitsPlannedOn(reader, date, patientId),
      prescriptions: await listPrescriptionsWithTreatments(
        reader,
        [patientId],
        date,
      ),
    },
  );
}
