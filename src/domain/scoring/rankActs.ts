import type { CareLocation, TariffAct, TariffTable } from '../../api/schema';
import { groupBy } from '../groupBy';
import { sumBy } from '../sumBy';
import { createActLine, getActValue } from './actLines';
import type { ActTerms } from './actLines';
import { FULL_PERCENT, sumAmountCents } from './scoredLines';
import type { ScoredLine } from './scoredLines';

const PAID_RANK_COUNT = 2;

/** One act, or several that take one rank together. */
interface RankUnit {
  acts: TariffAct[];
  value: number;
  isExempt: boolean;
}

// NGAP article 11B.4.
function isUnranked(act: TariffAct, careLocation: CareLocation): boolean {
  return (
    act.cumulation === 'unranked' ||
    (act.cumulation === 'unranked_at_home' && careLocation === 'home')
  );
}

/** Returns the index of the act whose rank act shares, or -1. acts is sorted by falling value. */
function findLeadIndex(act: TariffAct, acts: TariffAct[]): number {
  if (act.cumulation === 'group') {
    return acts.findIndex(other => other.group === act.group);
  }
  if (act.cumulation === 'with_dressing') {
    return acts.findIndex(
      other => other.article === act.article && other.cumulation === 'ranked',
    );
  }
  return -1;
}

function buildRankUnits(table: TariffTable, acts: TariffAct[]): RankUnit[] {
  const entries = acts.map((act, index) => {
    const leadIndex = findLeadIndex(act, acts);
    return { act, unitIndex: leadIndex === -1 ? index : leadIndex };
  });
  return [...groupBy(entries, entry => entry.unitIndex).values()]
    .map(members => ({
      acts: members.map(({ act }) => act),
      value: sumBy(members, ({ act }) => getActValue(table, act)),
      isExempt: members.some(({ act }) => act.cumulation === 'exempt'),
    }))
    .sort((left, right) => right.value - left.value);
}

// NGAP article 11B.1, and the blood draw's exemption from it.
function getRankTerms(
  table: TariffTable,
  unit: RankUnit,
  rank: number,
  order: RankUnit[],
): ActTerms {
  const isGroup = unit.acts.length > 1;
  if (rank === 1) {
    const reason = order.length === 1 ? 'only_act' : 'first_act';
    return { percent: FULL_PERCENT, reason: isGroup ? 'first_group' : reason };
  }
  if (unit.isExempt) {
    return { percent: FULL_PERCENT, reason: 'exempt_act' };
  }
  if (rank > 2) {
    return { percent: 0, reason: 'later_act' };
  }
  if (order[0]?.isExempt) {
    return { percent: FULL_PERCENT, reason: 'after_exempt_act' };
  }
  return {
    percent: table.secondActPercent,
    reason: isGroup ? 'second_group' : 'second_act',
  };
}

function scoreOrder(table: TariffTable, order: RankUnit[]): ScoredLine[] {
  return order.flatMap((unit, index) => {
    const rank = index + 1;
    const terms = getRankTerms(table, unit, rank, order);
    return unit.acts.map(act => createActLine(table, act, { ...terms, rank }));
  });
}

/** Returns the units of the highest value, without those that would pay like an earlier one at every rank. */
function listTiedUnits(units: RankUnit[]): RankUnit[] {
  const tiedUnits = units.filter(unit => unit.value === units[0]?.value);
  const unitsByPricing = groupBy(tiedUnits, ({ isExempt, acts }) =>
    [isExempt, ...acts.map(act => act.coefficient)].join(),
  );
  return [...unitsByPricing.values()].flatMap(equivalentUnits =>
    equivalentUnits.slice(0, 1),
  );
}

/** Returns each way to fill the first rankCount ranks when values tie. units is sorted by falling value. */
function listTiedOrders(units: RankUnit[], rankCount: number): RankUnit[][] {
  if (rankCount === 0 || units.length === 0) {
    return [units];
  }
  return listTiedUnits(units).flatMap(first => {
    const others = units.filter(unit => unit !== first);
    return listTiedOrders(others, rankCount - 1).map(order => [
      first,
      ...order,
    ]);
  });
}

/** Applies NGAP article 11B to acts sorted by falling value. A tie goes the way that pays more. */
export function rankActs(
  table: TariffTable,
  acts: TariffAct[],
  careLocation: CareLocation,
): ScoredLine[] {
  const unrankedLines = acts
    .filter(act => isUnranked(act, careLocation))
    .map(act =>
      createActLine(table, act, {
        percent: FULL_PERCENT,
        reason: acts.length === 1 ? 'only_act' : 'unranked_act',
      }),
    );
  const units = buildRankUnits(
    table,
    acts.filter(act => !isUnranked(act, careLocation)),
  );
  const rankedLines = listTiedOrders(units, PAID_RANK_COUNT)
    .map(order => scoreOrder(table, order))
    .reduce((best, lines) =>
      sumAmountCents(lines) > sumAmountCents(best) ? lines : best,
    );
  return [...unrankedLines, ...rankedLines];
}
