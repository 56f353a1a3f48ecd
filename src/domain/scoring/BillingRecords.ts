import type {
  Invoice,
  InvoiceLine,
  Patient,
  Prescription,
  TariffTable,
  Visit,
} from '../../api/schema';
import type { LocalDate } from '../dates';
import { groupBy } from '../groupBy';
import { getCareDate } from './performedTime';
import { scoreDay } from './scoreDay';
import type { ScoredVisit } from './scoreDay';
import { resolveVisitFacts } from './VisitFacts';
import type { VisitFacts } from './VisitFacts';

/** Everything that scoring reads for a set of dates. */
export interface BillingRecords {
  /** A date without a tariff has no entry. */
  tablesByDate: Map<LocalDate, TariffTable>;
  /** The visits of these dates that were not skipped. */
  visits: Visit[];
  invoices: Invoice[];
  patientsById: Map<string, Patient>;
  prescriptionsByPatientId: Map<string, Prescription[]>;
}

/** A draft is frozen too when only the complementary insurer rejected it: the fund holds its lines. */
export function hasFrozenLines({
  status,
  rejections,
}: Pick<Invoice, 'status' | 'rejections'>): boolean {
  return (
    status !== 'draft' ||
    (rejections.length > 0 && rejections.every(({ payer }) => payer !== 'fund'))
  );
}

function mapFrozenLines({
  invoices,
  visits,
}: BillingRecords): Map<string, InvoiceLine[]> {
  const lines = invoices
    .filter(hasFrozenLines)
    .flatMap(invoice => invoice.lines);
  const linesByVisitId = groupBy(lines, line => line.visitId);
  for (const { id, status, invoiceId } of visits) {
    const isClosedWithoutClaim = status === 'validated' && invoiceId === null;
    if (isClosedWithoutClaim && !linesByVisitId.has(id)) {
      linesByVisitId.set(id, []);
    }
  }
  return linesByVisitId;
}

function resolveDay(
  records: BillingRecords,
  table: TariffTable,
  visits: Visit[],
): VisitFacts[] {
  return [...groupBy(visits, visit => visit.patientId)].flatMap(
    ([patientId, dayVisits]) => {
      const patient = records.patientsById.get(patientId);
      const prescriptions =
        records.prescriptionsByPatientId.get(patientId) ?? [];
      return patient
        ? dayVisits.map(visit =>
            resolveVisitFacts(
              table,
              { patient, prescriptions, dayVisits },
              visit,
            ),
          )
        : [];
    },
  );
}

/** Scores every visit of records whose billing can still change, and returns them by id. */
export function scoreOpenVisits(
  records: BillingRecords,
): Map<string, ScoredVisit> {
  const frozenLines = mapFrozenLines(records);
  const visitsByDate = groupBy(records.visits, getCareDate);
  const scoredVisits = [...records.tablesByDate].flatMap(([date, table]) => {
    const visits = visitsByDate.get(date) ?? [];
    const dayFrozenLines = new Map(
      visits
        .filter(({ id }) => frozenLines.has(id))
        .map(({ id }) => [id, frozenLines.get(id) ?? []]),
    );
    return scoreDay(resolveDay(records, table, visits), dayFrozenLines);
  });
  return new Map(scoredVisits.map(scored => [scored.visit.id, scored]));
}
