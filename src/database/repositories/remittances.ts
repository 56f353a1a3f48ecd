import type { Remittance } from '../../api/schema';
import type { Reader } from '../schema';

export type RemittanceFilter = 'unreconciled' | 'all';

/** Most recent first. */
export function listRemittances(
  reader: Reader,
  filter: RemittanceFilter,
  limit: number,
): Promise<Remittance[]> {
  return reader
    .selectFrom('remittance')
    .selectAll()
    .$if(filter === 'unreconciled', query =>
      query.where('reconciledOn', 'is', null),
    )
    .orderBy('paidOn', 'desc')
    .orderBy('reference', 'desc')
    .limit(limit)
    .execute();
}

export async function countUnreconciledRemittances(
  reader: Reader,
): Promise<number> {
  const { remittanceCount } = await reader
    .selectFrom('remittance')
    .select(({ fn }) => fn.countAll<number>().as('remittanceCount'))
    .where('reconciledOn', 'is', null)
    .executeTakeFirstOrThrow();
  return remittanceCount;
}
