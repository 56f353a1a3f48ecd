import type { VisitAct } from '../../api/schema';
import type { Reader } from '../schema';

const RECENT_VISIT_COUNT = 500;

/**
 * Returns the codes of the acts of the nurse's recent visits, most used first. An act counts
 * once per patient, so that one patient's daily care does not outweigh the rest.
 */
export async function listMostUsedActCodes(reader: Reader): Promise<string[]> {
  const rows = await reader
    .selectFrom('visit')
    .select(['patientId', 'performedActs'])
    .where('status', '=', 'validated')
    .orderBy('plannedAt', 'desc')
    .limit(RECENT_VISIT_COUNT)
    .execute();
  const patientIdsByActCode = new Map<string, Set<string>>();
  for (const { patientId, performedActs } of rows) {
    for (const { actCode } of JSON.parse(performedActs) as VisitAct[]) {
      const patientIds = patientIdsByActCode.get(actCode) ?? new Set();
      patientIdsByActCode.set(actCode, patientIds.add(patientId));
    }
  }
  return [...patientIdsByActCode]
    .sort(([, left], [, right]) => right.size - left.size)
    .map(([actCode]) => actCode);
}
