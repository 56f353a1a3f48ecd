import type { TariffAct, TariffTable } from '../../api/schema';
import { createLine, toHundredths } from './scoredLines';
import type { ScoredLine } from './scoredLines';
import { getRateCents } from './tariffTables';

export type ActTerms = Pick<ScoredLine, 'reason' | 'percent'> &
  Partial<Pick<ScoredLine, 'rank' | 'letterKey'>>;

/** Returns the unrounded full price of act, in hundredths of a cent. */
export function getActValue(table: TariffTable, act: TariffAct): number {
  return toHundredths(act.coefficient) * getRateCents(table, act.letterKey);
}

/** The result does not depend on the order of acts. */
export function sortByFallingValue(
  table: TariffTable,
  acts: TariffAct[],
): TariffAct[] {
  return [...acts].sort(
    (left, right) =>
      getActValue(table, right) - getActValue(table, left) ||
      table.acts.indexOf(left) - table.acts.indexOf(right),
  );
}

export function createActLine(
  table: TariffTable,
  act: TariffAct,
  terms: ActTerms,
): ScoredLine {
  const { code: actCode, letterKey, coefficient } = act;
  return createLine(table, {
    kind: 'act',
    actCode,
    letterKey,
    coefficient,
    ...terms,
  });
}
