import type { InvoiceLine } from '../../api/schema';
import { compareText } from '../compareText';
import { groupBy } from '../groupBy';
import type { ScoredLine } from './scoredLines';
import { getFundRatePercent } from './shares';
import type { VisitFacts } from './VisitFacts';

type LineCover = Pick<InvoiceLine, 'prescriptionId' | 'fundRatePercent'>;

/** Returns the cover of each act line. Of two identical acts, the better covered one takes the higher rank. */
function mapActCovers(
  { acts, table, patient }: VisitFacts,
  lines: ScoredLine[],
): Map<ScoredLine, LineCover> {
  const unassignedLines = groupBy(lines, line => line.actCode);
  const actCovers = acts
    .map(({ act, prescription }) => ({
      actCode: act.code,
      prescriptionId: prescription?.id ?? null,
      fundRatePercent: getFundRatePercent(table, patient, prescription),
    }))
    .sort(
      (left, right) =>
        right.fundRatePercent - left.fundRatePercent ||
        compareText(left.prescriptionId ?? '', right.prescriptionId ?? ''),
    );
  const covers = new Map<ScoredLine, LineCover>();
  for (const { actCode, ...cover } of actCovers) {
    const line = unassignedLines.get(actCode)?.shift();
    if (line) {
      covers.set(line, cover);
    }
  }
  return covers;
}

/** Gives each line its prescription and fund rate. Surcharges and travel follow the best-paid act. */
export function buildInvoiceLines(
  facts: VisitFacts,
  lines: ScoredLine[],
): InvoiceLine[] {
  const covers = mapActCovers(facts, lines);
  const [highestAct] = [...covers].sort(
    ([left], [right]) => right.amountCents - left.amountCents,
  );
  if (highestAct === undefined) {
    return [];
  }
  const [, highestActCover] = highestAct;
  return lines.map(line => ({
    visitId: facts.visit.id,
    performedAt: facts.performedAt,
    ...line,
    ...(covers.get(line) ?? highestActCover),
  }));
}
