import type {
  Patient,
  Prescription,
  TariffAct,
  TariffTable,
  Visit,
  VisitAct,
} from '../../api/schema';
import { getDatePart } from '../dates';
import type { LocalDate, LocalDateTime } from '../dates';
import { listDueActs } from '../scheduling/carePeriod';
import { getCareTime } from './performedTime';
import { findActPrescription } from './prescriptionCover';
import { findTariffAct, isDailyFee } from './tariffTables';
import { isSiteAct } from './travel';

export interface BilledAct {
  act: TariffAct;
  prescription: Prescription | null;
}

/** One patient's records for one date. */
export interface PatientDay {
  patient: Patient;
  /** Latest first. */
  prescriptions: Prescription[];
  /** The visits of that date that were not skipped. */
  dayVisits: Visit[];
}

/** A visit, resolved against its patient's records and the tariff of its date. */
export interface VisitFacts extends PatientDay {
  visit: Visit;
  table: TariffTable;
  performedAt: LocalDateTime;
  date: LocalDate;
  /** Without the acts that table does not list. */
  acts: BilledAct[];
  isDailyFeeDay: boolean;
}

/** Returns the care that was given, or the planned care while none is entered. */
function listVisitActs(visit: Visit): VisitAct[] {
  return visit.status === 'planned' ? visit.plannedActs : visit.performedActs;
}

export function includesDailyFee(
  table: TariffTable,
  acts: { actCode: string }[],
): boolean {
  return acts.some(({ actCode }) => isDailyFee(findTariffAct(table, actCode)));
}

export function includesSiteAct(table: TariffTable, acts: VisitAct[]): boolean {
  return acts.some(({ actCode }) => isSiteAct(findTariffAct(table, actCode)));
}

function isDailyFeeDay(
  table: TariffTable,
  { prescriptions, dayVisits }: PatientDay,
  date: LocalDate,
): boolean {
  return (
    prescriptions.some(prescription =>
      includesDailyFee(table, listDueActs(prescription, date)),
    ) || dayVisits.some(visit => includesDailyFee(table, listVisitActs(visit)))
  );
}

export function resolveVisitFacts(
  table: TariffTable,
  patientDay: PatientDay,
  visit: Visit,
): VisitFacts {
  const performedAt = getCareTime(visit);
  const date = getDatePart(performedAt);
  const acts = listVisitActs(visit).flatMap(({ actCode, prescriptionId }) => {
    const act = findTariffAct(table, actCode);
    return act
      ? [
          {
            act,
            prescription: findActPrescription(
              act,
              prescriptionId,
              patientDay.prescriptions,
              date,
            ),
          },
        ]
      : [];
  });
  return {
    ...patientDay,
    visit,
    table,
    performedAt,
    date,
    acts,
    isDailyFeeDay: isDailyFeeDay(table, patientDay, date),
  };
}

export function listBilledPrescriptions(acts: BilledAct[]): Prescription[] {
  return [...new Set(acts.flatMap(({ prescription }) => prescription ?? []))];
}
