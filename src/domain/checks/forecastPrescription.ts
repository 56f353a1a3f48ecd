import type { Patient, Prescription, TariffTable } from '../../api/schema';
import { compareText } from '../compareText';
import { getAgeInYears, getDatePart, getTimePart } from '../dates';
import type { LocalDate, LocalTime } from '../dates';
import { groupBy } from '../groupBy';
import { createPlannedVisit } from '../scheduling/createPlannedVisit';
import type { Occurrence } from '../scheduling/occurrences';
import { isSundayOrHoliday } from '../scoring/holidays';
import { scoreDay } from '../scoring/scoreDay';
import type { ScoredVisit } from '../scoring/scoreDay';
import { sumAmountCents } from '../scoring/scoredLines';
import { computeShares } from '../scoring/shares';
import { resolveVisitFacts } from '../scoring/VisitFacts';
import { sumBy } from '../sumBy';
import type { PastAct } from './actHistory';
import { EARLY_CHECKS } from './checkDraft';
import { deduplicateFindings } from './Finding';
import type { Finding } from './Finding';
import {
  checkCoverDates,
  checkFundCode,
  checkMemberNumber,
  checkSsnKey,
} from './patientChecks';
import { suggestNightCare } from './suggestions';

// Enough days of care for a weekly or monthly limit to show.
const CHECKED_DAY_COUNT = 14;

// Night care is suggested here only: on Bill review it would show on every early visit of a round.
const FORECAST_CHECKS = [...EARLY_CHECKS, suggestNightCare];

/** A prescription's care, as if it were all given as planned and were the patient's only care. */
export interface SimulatedCare {
  /** One entry per visit. Days that pay alike share their entries. */
  visits: ScoredVisit[];
  acts: PastAct[];
}

export interface VisitForecast {
  time: LocalTime;
  minCents: number;
  maxCents: number;
}

export interface Forecast {
  amountsByTime: VisitForecast[];
  visitCount: number;
  totalCents: number;
  includesTravel: boolean;
  findings: Finding[];
}

function simulateDay(
  table: TariffTable,
  patient: Patient,
  prescription: Prescription,
  occurrences: Occurrence[],
): ScoredVisit[] {
  const dayVisits = [...groupBy(occurrences, ({ slotAt }) => slotAt)].map(
    ([plannedAt, acts]) =>
      createPlannedVisit({
        patientId: patient.id,
        plannedAt,
        plannedActs: acts,
        performedActs: acts,
        status: 'validated',
        careLocation: prescription.careLocation,
        travel: patient.usualTravel,
      }),
  );
  const patientDay = { patient, prescriptions: [prescription], dayVisits };
  return scoreDay(
    dayVisits.map(visit => resolveVisitFacts(table, patientDay, visit)),
    new Map(),
  );
}

/** Two days with the same key pay the same. */
function buildDayKey(
  table: TariffTable,
  patient: Patient,
  date: LocalDate,
  occurrences: Occurrence[],
): string {
  return [
    table.version,
    isSundayOrHoliday(table.holidays, date),
    getAgeInYears(patient.birthDate, date),
    ...occurrences.map(({ actCode, slotAt }) => actCode + getTimePart(slotAt)),
  ].join();
}

/** Scores the first days, the last one and one of each kind, so that a year of care is quick to forecast. */
export function simulateCare(
  tablesByDate: Map<LocalDate, TariffTable>,
  patient: Patient,
  prescription: Prescription,
  occurrences: Occurrence[],
): SimulatedCare {
  const days = [...groupBy(occurrences, ({ slotAt }) => getDatePart(slotAt))];
  const scoredDaysByKey = new Map<string, ScoredVisit[]>();
  const visits = days.flatMap(([date, dayOccurrences], index) => {
    const table = tablesByDate.get(date);
    if (table === undefined) {
      return [];
    }
    const isChecked = index < CHECKED_DAY_COUNT || index === days.length - 1;
    const key = isChecked
      ? date
      : buildDayKey(table, patient, date, dayOccurrences);
    const scoredDay =
      scoredDaysByKey.get(key) ??
      simulateDay(table, patient, prescription, dayOccurrences);
    scoredDaysByKey.set(key, scoredDay);
    return scoredDay;
  });
  const acts = occurrences.map(({ actCode, slotAt }) => ({
    actCode,
    date: getDatePart(slotAt),
  }));
  return { visits, acts };
}

function listAmountsByTime(visits: ScoredVisit[]): VisitForecast[] {
  return [...groupBy(visits, ({ performedAt }) => getTimePart(performedAt))]
    .map(([time, timeVisits]) => {
      const amounts = timeVisits.map(({ lines }) => sumAmountCents(lines));
      return {
        time,
        minCents: Math.min(...amounts),
        maxCents: Math.max(...amounts),
      };
    })
    .sort((left, right) => compareText(left.time, right.time));
}

/** otherActs is the patient's history outside this prescription. */
export function forecastPrescription(
  patient: Patient,
  { visits, acts }: SimulatedCare,
  otherActs: PastAct[],
): Forecast {
  const history = [...otherActs, ...acts];
  const distinctVisits = [...new Set(visits)];
  const lines = visits.flatMap(visit => visit.lines);
  const remainderCents = sumBy(
    visits,
    visit => computeShares(visit.lines, 'patient').patientShareCents,
  );
  return {
    amountsByTime: listAmountsByTime(visits),
    visitCount: visits.length,
    totalCents: sumAmountCents(lines),
    includesTravel: lines.some(line => line.kind === 'travel'),
    findings: deduplicateFindings([
      ...checkSsnKey(patient),
      ...checkFundCode(patient),
      ...checkMemberNumber(patient, remainderCents),
      ...checkCoverDates(patient, lines),
      ...FORECAST_CHECKS.flatMap(check =>
        distinctVisits.flatMap(visit => check(visit, history)),
      ),
    ]),
  };
}
