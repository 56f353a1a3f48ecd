import { sql } from 'kysely';
import { addLocalDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/dates';
import type { Reader } from '../schema';
import { trackTotalSources } from './trackTotalSources';

const AGE_BANDS = ['upTo30', 'upTo60', 'upTo90', 'over90'] as const;
const DAYS_PER_BAND = 30;

export interface OutstandingBand {
  band: (typeof AGE_BANDS)[number];
  amountCents: number;
}

/** Returns what payers still owe, by days since the care. */
export async function sumOutstandingByAge(
  reader: Reader,
  today: LocalDate,
): Promise<OutstandingBand[]> {
  const [first, second, third] = [1, 2, 3].map(count =>
    addLocalDays(today, -count * DAYS_PER_BAND),
  );
  const rows = await trackTotalSources(reader)
    .selectFrom('unpaidInvoice')
    .select(({ fn }) => [
      sql<number>`(careDate < ${first}) + (careDate < ${second}) + (careDate < ${third})`.as(
        'bandIndex',
      ),
      fn.sum<number>('dueCents').as('amountCents'),
    ])
    .groupBy('bandIndex')
    .execute();
  return AGE_BANDS.map((band, index) => ({
    band,
    amountCents: rows.find(row => row.bandIndex === index)?.amountCents ?? 0,
  }));
}
