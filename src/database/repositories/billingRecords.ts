import type { Invoice, Prescription, Visit } from '../../api/schema';
import type { LocalDate } from '../../domain/dates';
import { groupBy } from '../../domain/groupBy';
import { scoreOpenVisits } from '../../domain/scoring/BillingRecords';
import type { BillingRecords } from '../../domain/scoring/BillingRecords';
import type { DraftFacts } from '../../domain/scoring/draftInvoices';
import {
  compareByCareTime,
  getCareDate,
} from '../../domain/scoring/performedTime';
import { includesSiteAct } from '../../domain/scoring/VisitFacts';
import { selectValues } from '../bulkStatements';
import { listRecordsByIds } from '../readRecords';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';
import { listDayVisits } from './dayVisits';
import { mapTariffTables } from './tariffs';

/** Returns the patients' prescriptions that end after fromDate, latest first, then the older ones among citedIds. */
async function listBillablePrescriptions(
  reader: Reader,
  patientIds: string[],
  fromDate: LocalDate,
  citedIds: string[],
): Promise<Prescription[]> {
  const rows = await reader
    .selectFrom('prescription')
    .selectAll()
    .where('patientId', 'in', selectValues(patientIds))
    .where('endOn', '>', fromDate)
    .orderBy('startOn', 'desc')
    .orderBy('id')
    .execute();
  const currentIds = new Set(rows.map(({ id }) => id));
  const olderIds = citedIds.filter(id => !currentIds.has(id));
  return [
    ...decodeRows('prescription', rows),
    ...(await listRecordsByIds(reader, 'prescription', olderIds)),
  ];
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
    .where('patient.id', 'in', selectValues(patientIds))
    .execute();
  return [...new Set([...patientIds, ...rows.map(row => row.id)])];
}

/** dates is in ascending order. */
async function loadBillingRecords(
  reader: Reader,
  drafts: Invoice[],
  dates: LocalDate[],
): Promise<BillingRecords> {
  const visits: Visit[] = [];
  for (const date of dates) {
    const dayVisits = await listDayVisits(reader, date);
    visits.push(...dayVisits.filter(({ status }) => status !== 'skipped'));
  }
  const tablesByDate = await mapTariffTables(reader, dates);
  const invoices = await listRecordsByIds(
    reader,
    'invoice',
    visits.flatMap(visit => visit.invoiceId ?? []),
  );
  // Of the other patients, only the lines already queued matter, unless they may share a trip.
  const queuedIds = new Set(
    invoices.filter(({ status }) => status !== 'draft').map(({ id }) => id),
  );
  const openVisits = visits.filter(
    ({ invoiceId }) => invoiceId !== null && !queuedIds.has(invoiceId),
  );
  const siteVisits = visits.filter(visit => {
    const table = tablesByDate.get(getCareDate(visit));
    return table !== undefined && includesSiteAct(table, visit.performedActs);
  });
  const patientIds = await listHouseholdPatientIds(
    reader,
    [...drafts, ...openVisits, ...siteVisits].map(({ patientId }) => patientId),
  );
  const patients = await listRecordsByIds(reader, 'patient', patientIds);
  const citedPrescriptionIds = [
    ...openVisits.flatMap(visit => visit.performedActs),
    ...drafts.flatMap(draft => draft.lines),
  ].flatMap(({ prescriptionId }) => prescriptionId ?? []);
  const prescriptions = await listBillablePrescriptions(
    reader,
    patientIds,
    dates[0] ?? '',
    citedPrescriptionIds,
  );
  return {
    tablesByDate,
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
  if (drafts.length === 0) {
    return [];
  }
  const draftVisits = await listRecordsByIds(
    reader,
    'visit',
    drafts.flatMap(draft => draft.visitIds),
  );
  draftVisits.sort(compareByCareTime);
  const records = await loadBillingRecords(reader, drafts, [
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
