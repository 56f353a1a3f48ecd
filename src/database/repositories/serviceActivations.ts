import type { OptionalService } from '../../api/schema';
import type { Reader } from '../schema';

export async function listActiveServices(
  reader: Reader,
): Promise<OptionalService[]> {
  const rows = await reader
    .selectFrom('serviceActivation')
    .select('service')
    .where('active', '=', 1)
    .orderBy('service')
    .execute();
  return rows.map(row => row.service);
}
