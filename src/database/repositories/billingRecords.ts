import { sql } from 'kysely';
import type { Invoice, Prescription, Visit } from '../../api/schema';
import { compareText } from '../../domain/compareText';
import { joinDateAndTime } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import { groupBy } from '../../domain/groupBy';
import { scoreOpenVisits } from '../../domain/scoring/BillingRecords';
import type { BillingRecords } from '../../domain/scoring/BillingRecords';
import type { DraftFacts } from '../../domain/scoring/draftInvoices';
import { getCareDate, getCareTime } from '../../domain/scoring/performedTime';
import { listRecordsByIds } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';
import { mapTariffTables } from './tariffs';

/** Returns the visits performed on date, and those planned on it that have no performed time yet. */
async function listDayVisits(
  reader: Reader,
  date: LocalDate,
): Promise<Visit[]> {
  const start = joinDateAndTime(date, '00:00');
  const end = joinDateAndTime(date, '23:59');
  const rows = await reader
    .selectFrom('visit')
    .selectAll()
    .where(builder =>
      builder.or([
        builder.between('performedAt', start, end),
        builder.between('plannedAt', start, end),
      ]),
    )
    .execute();
  return decodeRows('visit', rows).filter(
    visit => visit.status !== 'skipped' && getCareDate(visit) === date,
  );
}

async function listPrescriptionsOfPatients(
  reader: Reader,
  patientIds: string[],
): Promise<Prescription[]> {
  const rows = await reader
    .selectFrom('prescription')
    .selectAll()
    .where(
      'patientId',
      'in',
      sql<string>`(select value from json_each(${JSON.stringify(patientIds)}))`,
    )
    .orderBy('startOn', 'desc')
    .orderBy('id')
    .execute();
  return decodeRows('prescription', rows);
}

/** Returns patientIds, and the ids of the other patients of their households. */
export async function listHouseholdPatientIds(
  reader: Reader,
  patientIds: string[],
): Promise<string[]> {
  const rows = await reader
    .selectFrom('patient')
    .innerJoin('patient as member', 'member.householdId', 'patient.householdId')
    .select('member.id')
    .where(
      'patient.id',
      'in',
      sql<string>`(select value from json_each(${JSON.stringify(patientIds)}))`,
    )
    .execute();
  return [...new Set([...patientIds, ...rows.map(row => row.id)])];
}

async function loadBillingRecords(
  reader: Reader,
  dates: LocalDate[],
): Promise<BillingRecords> {
  const visits: Visit[] = [];
  for (const date of dates) {
    visits.push(...(await listDayVisits(reader, date)));
  }
  const invoices = await listRecordsByIds(
    reader,
    'invoice',
    visits.flatMap(visit => visit.invoiceId ?? []),
  );
  // Of the other patients, only the lines already queued matter.
  const queuedIds = new Set(
    invoices.filter(({ status }) => status !== 'draft').map(({ id }) => id),
  );
  const openVisits = visits.filter(
    ({ invoiceId }) => invoiceId !== null && !queuedIds.has(invoiceId),
  );
  const patientIds = await listHouseholdPatientIds(
    reader,
    openVisits.map(visit => visit.patientId),
  );
  const patients = await listRecordsByIds(reader, 'patient', patientIds);
  const prescriptions = await listPrescriptionsOfPatients(reader, patientIds);
  return {
    tablesByDate: await mapTariffTables(reader, dates),
    visits,
    invoices,
    patientsById: new Map(patients.map(patient => [patient.id, patient])),
    prescriptionsByPatientId: groupBy(
      prescriptions,
      ({ patientId }) => patientId,
    ),
  };
}

/** Scores drafts against the current records. A draft whose patient or visits have not been pulled is left out. */
export async function loadDraftFacts(
  reader: Reader,
  drafts: Invoice[],
): Promise<DraftFacts[]> {
  const draftVisits = await listRecordsByIds(
    reader,
    'visit',
    drafts.flatMap(draft => draft.visitIds),
  );
  draftVisits.sort(
    (left, right) =>
      compareText(getCareTime(left), getCareTime(right)) ||
      compareText(left.id, right.id),
  );
  const records = await loadBillingRecords(reader, [
    ...new Set(draftVisits.map(getCareDate)),
  ]);
  const scoredById = scoreOpenVisits(records);
  const knownVisitIds = new Set(draftVisits.map(({ id }) => id));
  const visitsByInvoiceId = groupBy(draftVisits, visit => visit.invoiceId);

  return drafts.flatMap(invoice => {
    const patient = records.patientsById.get(invoice.patientId);
    if (!patient || !invoice.visitIds.every(id => knownVisitIds.has(id))) {
      return [];
    }
    const visits = (visitsByInvoiceId.get(invoice.id) ?? []).filter(({ id }) =>
      invoice.visitIds.includes(id),
    );
    return {
      invoice,
      patient,
      prescriptions: records.prescriptionsByPatientId.get(patient.id) ?? [],
      visits,
      scoredVisits: visits.flatMap(({ id }) => scoredById.get(id) ?? []),
    };
  });
}
