import type { TariffTable } from '../../api/schema';
import { sortByFallingValue } from './actLines';
import { scoreCareSurcharges } from './careSurcharges';
import { rankActs } from './rankActs';
import { scoreDailyFeeActs } from './scoreDailyFeeActs';
import { sumAmountCents } from './scoredLines';
import type { ScoredLine } from './scoredLines';
import type { ScoringInput } from './ScoringInput';
import { getTariffAct, isDailyFee } from './tariffTables';
import { scoreTimeSurcharge } from './timeSurcharge';
import { scoreTravel } from './travel';

export interface VisitScore {
  /** Acts, then surcharges, then travel. Unpaid ones are included, with their reason. */
  lines: ScoredLine[];
  totalCents: number;
}

/** Applies the NGAP to one visit. Throws if an act code is not in tariffTable. */
export function scoreVisit(
  input: ScoringInput,
  tariffTable: TariffTable,
): VisitScore {
  const acts = sortByFallingValue(
    tariffTable,
    input.actCodes.map(actCode => getTariffAct(tariffTable, actCode)),
  );
  if (acts.length === 0) {
    return { lines: [], totalCents: 0 };
  }
  const { isDailyFeeBilled } = input.sameDay;
  const isDailyFeeDay =
    input.sameDay.isDailyFeeDay || isDailyFeeBilled || acts.some(isDailyFee);
  const facts = { ...input, sameDay: { ...input.sameDay, isDailyFeeDay } };
  const actLines = isDailyFeeDay
    ? scoreDailyFeeActs(tariffTable, acts, isDailyFeeBilled)
    : rankActs(tariffTable, acts, input.careLocation);
  const visitLines = [
    ...scoreCareSurcharges(tariffTable, facts, acts),
    ...scoreTimeSurcharge(tariffTable, facts, acts),
    ...scoreTravel(tariffTable, facts, acts),
  ];
  const lines = input.isSupplement ? actLines : [...actLines, ...visitLines];
  return { lines, totalCents: sumAmountCents(lines) };
}
