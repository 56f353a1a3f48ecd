/** A year, YYYY, or a month, YYYY-MM. */
export type AccountingPeriod = string;

const MONTHS_PER_YEAR = 12;

export function isYear(period: AccountingPeriod): boolean {
  return !period.includes('-');
}

/** Returns inclusive bounds between which every month and date of period sorts as text. */
export function getPeriodBounds(period: AccountingPeriod): [string, string] {
  return [period, isYear(period) ? `${period}-12-31` : `${period}-31`];
}

function joinYearAndMonth(year: number, monthIndex: number): AccountingPeriod {
  return `${year}-${String(monthIndex + 1).padStart(2, '0')}`;
}

export function listMonths(year: AccountingPeriod): AccountingPeriod[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    joinYearAndMonth(Number(year), index),
  );
}

/** Adds years to a year, and months to a month. */
export function shiftPeriod(
  period: AccountingPeriod,
  count: number,
): AccountingPeriod {
  if (isYear(period)) {
    return String(Number(period) + count);
  }
  const monthIndex =
    Number(period.slice(0, 4)) * MONTHS_PER_YEAR +
    Number(period.slice(5)) -
    1 +
    count;
  return joinYearAndMonth(
    Math.floor(monthIndex / MONTHS_PER_YEAR),
    monthIndex % MONTHS_PER_YEAR,
  );
}
