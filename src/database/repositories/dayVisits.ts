import type { Visit } from '../../api/schema';
import { joinDateAndTime } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import {
  compareByCareTime,
  getCareDate,
} from '../../domain/scoring/performedTime';
import { decodeRows } from '../rowCodec';
import type { Reader } from '../schema';

/** Returns, in time order, the visits performed on date, and those planned on it that have no performed time yet. */
export async function listDayVisits(
  reader: Reader,
  date: LocalDate,
): Promise<Visit[]> {
  const start = joinDateAndTime(date, '00:00');
  const end = joinDateAndTime(date, '23:59');
  const rows = await reader
    .selectFrom('visit')
    .selectAll()
    .where(builder =>
      builder.or([
        builder.between('performedAt', start, end),
        builder.between('plannedAt', start, end),
      ]),
    )
    .execute();
  return decodeRows('visit', rows)
    .filter(visit => getCareDate(visit) === date)
    .sort(compareByCareTime);
}
