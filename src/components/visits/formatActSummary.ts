import type { Visit } from '../../api/schema';
import { groupBy } from '../../domain/groupBy';

/** Lists the acts of visit on one line: "Injection SC × 2, Pansement". */
export function formatActSummary(
  visit: Visit,
  getActLabel: (actCode: string) => string,
): string {
  const acts =
    visit.status === 'validated' ? visit.performedActs : visit.plannedActs;
  return [...groupBy(acts, act => act.actCode)]
    .map(([actCode, { length }]) =>
      length === 1
        ? getActLabel(actCode)
        : `${getActLabel(actCode)} × ${length}`,
    )
    .join(' · ');
}
