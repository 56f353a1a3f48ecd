import type { NightHours, TariffAct, TariffTable } from '../../api/schema';
import { getDatePart, getIsoWeekday, getTimePart } from '../dates';
import type { LocalDateTime } from '../dates';
import { isSundayOrHoliday, SATURDAY } from './holidays';
import { createLine } from './scoredLines';
import type { ScoredLine } from './scoredLines';
import type { ScoringInput } from './ScoringInput';

function isWithinNightHours(
  { start, end }: NightHours,
  performedAt: LocalDateTime,
): boolean {
  const time = getTimePart(performedAt);
  return time >= start || time < end;
}

function scoreNight(
  table: TariffTable,
  { performedAt, prescription }: ScoringInput,
): ScoredLine[] {
  const { night, deepNight } = table.surcharges;
  const { requiresNightCare, isUrgent } = prescription;
  if (
    !(requiresNightCare || isUrgent) ||
    !isWithinNightHours(night, performedAt)
  ) {
    return [];
  }
  return [
    createLine(table, {
      kind: 'surcharge',
      letterKey: isWithinNightHours(deepNight, performedAt)
        ? 'DEEP_NIGHT'
        : 'NIGHT',
      reason: requiresNightCare ? 'prescribed_night_care' : 'urgent_call',
    }),
  ];
}

function isUrgentSaturdayCall(
  table: TariffTable,
  { performedAt, prescription }: ScoringInput,
): boolean {
  return (
    prescription.isUrgent &&
    getIsoWeekday(getDatePart(performedAt)) === SATURDAY &&
    getTimePart(performedAt) >= table.surcharges.urgentSaturdayFrom
  );
}

function scoreSunday(table: TariffTable, input: ScoringInput): ScoredLine[] {
  const { requiresDailyCare, isUrgent } = input.prescription;
  const fields = { kind: 'surcharge', letterKey: 'SUNDAY' } as const;
  if (
    (requiresDailyCare || isUrgent) &&
    isSundayOrHoliday(table.holidays, getDatePart(input.performedAt))
  ) {
    const reason = requiresDailyCare ? 'prescribed_daily_care' : 'urgent_call';
    return [createLine(table, { ...fields, reason })];
  }
  return isUrgentSaturdayCall(table, input)
    ? [createLine(table, { ...fields, reason: 'urgent_call' })]
    : [];
}

/** NGAP article 14: returns the highest of the night and Sunday surcharges that apply. */
export function scoreTimeSurcharge(
  table: TariffTable,
  input: ScoringInput,
  acts: TariffAct[],
): ScoredLine[] {
  if (acts.every(act => act.limits.hasNoTimeSurcharge)) {
    return [];
  }
  return [...scoreNight(table, input), ...scoreSunday(table, input)]
    .sort((left, right) => right.amountCents - left.amountCents)
    .slice(0, 1);
}
