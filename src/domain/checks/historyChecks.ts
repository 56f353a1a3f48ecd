import type { ActCountLimit } from '../../api/schema';
import {
  addLocalDays,
  addLocalMonths,
  countDaysBetween,
  getIsoWeekday,
} from '../dates';
import type { LocalDate } from '../dates';
import type { ScoredVisit } from '../scoring/scoreDay';
import type { BilledAct } from '../scoring/VisitFacts';
import { countActs } from './actChecks';
import {
  findEpisodeStart,
  listCategoryCodes,
  MONTHS_PER_YEAR,
} from './actHistory';
import type { PastAct } from './actHistory';
import {
  createFinding,
  linkToPatient,
  linkToPrescription,
  linkToVisit,
} from './Finding';
import type { Finding } from './Finding';

type Period = ActCountLimit['period'];

function getPeriodStart(
  { date, table }: ScoredVisit,
  history: PastAct[],
  { prescription }: BilledAct,
  period: Exclude<Period, 'visit' | 'day'>,
): LocalDate {
  const yearStart = addLocalDays(addLocalMonths(date, -MONTHS_PER_YEAR), 1);
  switch (period) {
    case 'week':
      return addLocalDays(date, 1 - getIsoWeekday(date));
    case 'month':
      return `${date.slice(0, 7)}-01`;
    case 'year':
      return yearStart;
    case 'prescription':
      return prescription?.startOn ?? date;
    case 'wound_episode': {
      const woundCodes = listCategoryCodes(table, 'wound_care');
      const start = findEpisodeStart(
        history,
        woundCodes,
        date,
        table.checks.woundEpisodeGapMonths,
      );
      // A wound that lasts is counted by the year.
      return start > yearStart ? start : yearStart;
    }
  }
}

/** Returns the dates of the act in period, before the day of the visit, oldest first. */
function listEarlierDates(
  scored: ScoredVisit,
  history: PastAct[],
  billedAct: BilledAct,
  period: Period,
): LocalDate[] {
  if (period === 'visit' || period === 'day') {
    return [];
  }
  const start = getPeriodStart(scored, history, billedAct, period);
  return history
    .filter(
      ({ actCode, date }) =>
        actCode === billedAct.act.code && start <= date && date < scored.date,
    )
    .map(({ date }) => date)
    .sort();
}

export function checkActCounts(
  scored: ScoredVisit,
  history: PastAct[],
): Finding[] {
  const { acts, visit, precedingVisits } = scored;
  const fix = linkToVisit(visit, 'performedActs');
  return acts.flatMap(billedAct => {
    const { code: actCode, limits } = billedAct.act;
    return (limits.maxCounts ?? []).flatMap(({ count: limit, period }) => {
      const visits = period === 'visit' ? [visit] : [...precedingVisits, visit];
      const actCount =
        countActs(visits, actCode) +
        listEarlierDates(scored, history, billedAct, period).length;
      return actCount > limit
        ? createFinding('count_exceeded', { actCode, limit, period }, fix)
        : [];
    });
  });
}

export function checkSeriesLength(
  scored: ScoredVisit,
  history: PastAct[],
): Finding[] {
  const fix = linkToVisit(scored.visit, 'performedActs');
  return scored.acts.flatMap(billedAct => {
    const limit = billedAct.act.limits.maxSeriesDays;
    if (limit === undefined) {
      return [];
    }
    const [firstDate = scored.date] = listEarlierDates(
      scored,
      history,
      billedAct,
      'prescription',
    );
    const values = { actCode: billedAct.act.code, limit };
    return countDaysBetween(firstDate, scored.date) >= limit
      ? createFinding('series_too_long', values, fix)
      : [];
  });
}

// NGAP article 7. A renewed prescription continues the same series.
export function checkPriorAgreement(
  { acts, date }: ScoredVisit,
  history: PastAct[],
): Finding[] {
  return acts.flatMap(({ act, prescription }) => {
    const monthCount = act.limits.priorAgreementAfterMonths;
    if (
      monthCount === undefined ||
      prescription === null ||
      prescription.hasPriorAgreement
    ) {
      return [];
    }
    const seriesStart = findEpisodeStart(
      history,
      [act.code],
      prescription.startOn,
      monthCount,
    );
    const neededFrom = addLocalMonths(seriesStart, monthCount);
    const fix = linkToPrescription(prescription, 'hasPriorAgreement');
    const values = { actCode: act.code, date: neededFrom };
    return date >= neededFrom
      ? createFinding('prior_agreement_needed', values, fix)
      : [];
  });
}

// NGAP title XVI, chapter I, article 12.
export function checkBsi(
  { lines, table, patient, date }: ScoredVisit,
  history: PastAct[],
): Finding[] {
  if (!lines.some(line => line.reason === 'daily_fee')) {
    return [];
  }
  const limit = table.checks.bsiValidityMonths;
  const oldestValidDate = addLocalMonths(date, -limit);
  const bsiCodes = listCategoryCodes(table, 'bsi');
  const bsiDates = history
    .filter(act => bsiCodes.includes(act.actCode))
    .map(act => act.date);
  const hasValidBsi = [patient.lastBsiOn, ...bsiDates].some(
    bsiDate =>
      bsiDate !== null && oldestValidDate <= bsiDate && bsiDate <= date,
  );
  return hasValidBsi
    ? []
    : [createFinding('bsi_missing', { limit }, linkToPatient('lastBsiOn'))];
}
