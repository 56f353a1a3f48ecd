import type { TariffAct, TariffTable } from '../../api/schema';
import { addLocalMonths } from '../dates';
import type { LocalDate } from '../dates';
import { isDailyFee } from '../scoring/tariffTables';
import type { VisitFacts } from '../scoring/VisitFacts';

export const MONTHS_PER_YEAR = 12;

/** One act that the patient has received. */
export interface PastAct {
  actCode: string;
  date: LocalDate;
}

export interface HistoryQuery {
  actCodes: string[];
  fromDate: LocalDate;
  toDate: LocalDate;
}

export function listCategoryCodes(
  table: TariffTable,
  category: TariffAct['category'],
): string[] {
  return table.acts
    .filter(act => act.category === category)
    .map(act => act.code);
}

function listHistoryCodes(table: TariffTable, act: TariffAct): string[] {
  const { maxCounts, maxSeriesDays, priorAgreementAfterMonths } = act.limits;
  if (isDailyFee(act)) {
    return listCategoryCodes(table, 'bsi');
  }
  if (maxCounts?.some(({ period }) => period === 'wound_episode')) {
    return [act.code, ...listCategoryCodes(table, 'wound_care')];
  }
  return maxCounts || maxSeriesDays || priorAgreementAfterMonths
    ? [act.code]
    : [];
}

/** Returns the part of a patient's history that the checks of visits read, or null for none. visits is in time order. */
export function buildHistoryQuery(visits: VisitFacts[]): HistoryQuery | null {
  const actCodes = new Set(
    visits.flatMap(({ table, acts }) =>
      acts.flatMap(({ act }) => listHistoryCodes(table, act)),
    ),
  );
  const first = visits[0];
  const last = visits[visits.length - 1];
  if (!first || !last || actCodes.size === 0) {
    return null;
  }
  const monthCount = Math.max(
    MONTHS_PER_YEAR,
    first.table.checks.bsiValidityMonths,
  );
  return {
    actCodes: [...actCodes],
    fromDate: addLocalMonths(first.date, -monthCount),
    toDate: last.date,
  };
}

/** Returns the first day of the care in actCodes that leads to date with no break of gapMonths or more. */
export function findEpisodeStart(
  history: PastAct[],
  actCodes: string[],
  date: LocalDate,
  gapMonths: number,
): LocalDate {
  const careDates = history
    .filter(act => act.date < date && actCodes.includes(act.actCode))
    .map(act => act.date)
    .sort();
  let start = date;
  for (;;) {
    const breakDate = addLocalMonths(start, -gapMonths);
    const earliestWithinGap = careDates.find(careDate => careDate > breakDate);
    if (earliestWithinGap === undefined || earliestWithinGap >= start) {
      return start;
    }
    start = earliestWithinGap;
  }
}
