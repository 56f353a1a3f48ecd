import { sql } from 'kysely';
import type { LocalDate } from '../../domain/dates';
import type { Reader } from '../schema';

export interface UnvalidatedDay {
  date: LocalDate;
  visitCount: number;
}

/** Returns the days before today whose round still has open visits, latest first. */
export function listUnvalidatedDays(
  reader: Reader,
  today: LocalDate,
): Promise<UnvalidatedDay[]> {
  const visitDate = sql<string>`substr(coalesce(performedAt, plannedAt), 1, 10)`;
  return reader
    .selectFrom('visit')
    .innerJoin('patient', 'patient.id', 'visit.patientId')
    .select(({ fn }) => [
      visitDate.as('date'),
      fn.countAll<number>().as('visitCount'),
    ])
    .where('visit.status', 'in', ['planned', 'done'])
    .where('visit.plannedAt', '<', today)
    .where(visitDate, '<', today)
    .where('patient.deletedAt', 'is', null)
    .groupBy('date')
    .orderBy('date', 'desc')
    .execute();
}
