import { sql } from 'kysely';
import { buildHistoryQuery } from '../../domain/checks/actHistory';
import type { PastAct } from '../../domain/checks/actHistory';
import { joinDateAndTime } from '../../domain/dates';
import type { VisitFacts } from '../../domain/scoring/VisitFacts';
import type { Reader } from '../schema';

/** Returns the patient's validated acts that the checks of visits read. visits is in time order. */
export async function listActHistory(
  reader: Reader,
  patientId: string,
  visits: VisitFacts[],
): Promise<PastAct[]> {
  const query = buildHistoryQuery(visits);
  if (query === null) {
    return [];
  }
  const actCode = sql<string>`json_extract(act.value, '$.actCode')`;
  return reader
    .selectFrom('visit')
    .crossJoin(sql`json_each(visit.performedActs)`.as('act'))
    .select([
      actCode.as('actCode'),
      sql<string>`substr(visit.performedAt, 1, 10)`.as('date'),
    ])
    .where('visit.patientId', '=', patientId)
    .where('visit.performedAt', '>=', joinDateAndTime(query.fromDate, '00:00'))
    .where('visit.performedAt', '<=', joinDateAndTime(query.toDate, '23:59'))
    .where('visit.validatedAt', 'is not', null)
    .where(actCode, 'in', query.actCodes)
    .execute();
}
